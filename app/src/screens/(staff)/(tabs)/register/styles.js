import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../../../theme';

const KEYS_PANE_WIDTH = 360;
const row = { flexDirection: 'row', alignItems: 'center' };

export default StyleSheet.create({
  hidden: { display: 'none' },
  centred: { flexGrow: 1 },

  keysPane: { minWidth: KEYS_PANE_WIDTH, maxWidth: KEYS_PANE_WIDTH },
  keysContent: { gap: space.sm, padding: space.md },
  departmentKey: { gap: 0, paddingVertical: space.xs },

  headingEnd: { marginVertical: -2, marginRight: -space.md, marginLeft: -space.xs },
  pillTarget: { marginVertical: -2, flexShrink: 1, justifyContent: 'center', maxWidth: '58%' },
  pill: {
    ...row,
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onGradient,
  },

  lines: { flex: 1 },
  line: {
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    borderLeftWidth: 4,
    borderLeftColor: colors.white,
  },
  newestLine: { borderLeftColor: colors.action, backgroundColor: colors.surface },
  lineRow: { ...row, gap: space.sm },
  lineControls: { ...row, paddingTop: space.xs },
  goods: { flex: 1, minWidth: 0, gap: 2 },
  marks: { ...row, flexWrap: 'wrap', gap: space.xs },
  lineAmount: { minWidth: 96 },

  breakdown: {
    ...row,
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  wideBreakdown: { columnGap: space.xxl },
  inlineFigure: { ...row, gap: space.xs },

  tools: { flexDirection: 'row', gap: space.sm },
  wideTools: { flex: 1, maxWidth: 380 },
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.actionSoft,
  },
  toolCount: { position: 'absolute', top: -6, right: -2 },

  payRow: { ...row, gap: space.lg },
  total: { flex: 1, minWidth: 0 },
  wideTotal: { ...row, justifyContent: 'flex-end', gap: space.lg },
  pay: { flex: 1 },
  widePay: { width: KEYS_PANE_WIDTH },

  flatTile: { flexDirection: 'row', gap: space.sm, minHeight: sizes.touch },
  cashKey: { minHeight: sizes.touch },
});
