import { StyleSheet } from 'react-native';
import { radius, shadow, space } from '../../../theme';

export default StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: space.md, borderTopWidth: 3, borderRadius: radius.card, ...shadow },
  figure: { minHeight: 36, justifyContent: 'center' },
});
