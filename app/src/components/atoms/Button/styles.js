import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  large: { minHeight: 58, paddingHorizontal: space.lg },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.action },
  success: { backgroundColor: colors.success },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.white, borderColor: colors.action },
  dangerOutline: { backgroundColor: colors.white, borderColor: colors.danger },
  ghost: { paddingHorizontal: space.sm },
});
