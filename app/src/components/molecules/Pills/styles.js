import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
