import { StyleSheet } from 'react-native';
import { sizes, space } from '../../../theme';

export default StyleSheet.create({
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  message: { maxWidth: sizes.narrow },
});
