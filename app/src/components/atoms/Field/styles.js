import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../../theme';

export default StyleSheet.create({
  field: { gap: 6 },
  grow: { flex: 1, minWidth: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch + 2,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger },
  locked: { backgroundColor: colors.background },
});
