import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1, minHeight: 0 },
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  backdrop: { ...StyleSheet.absoluteFillObject, cursor: 'auto' },
  dialog: {
    width: '100%',
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  tallDialog: { height: 760 },
  panelArea: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: colors.white,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  fitted: { flexGrow: 0 },
  content: { gap: space.md, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
