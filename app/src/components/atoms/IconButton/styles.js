import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';

export default StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  soft: { backgroundColor: colors.actionSoft, borderRadius: radius.button },
  primary: { backgroundColor: colors.action, borderRadius: radius.button },
  danger: { backgroundColor: colors.dangerSoft },
});
