import { StyleSheet } from 'react-native';
import { colors } from '../../../theme';

export default StyleSheet.create({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: colors.divider },
});
