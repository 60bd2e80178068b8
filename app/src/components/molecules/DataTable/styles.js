import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../../theme';

export default StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.white,
  },
  fill: { flex: 1, minHeight: 200 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch },
  heading: { backgroundColor: colors.actionSoft },
  shaded: { backgroundColor: colors.surface },
  total: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.actionSoft },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
