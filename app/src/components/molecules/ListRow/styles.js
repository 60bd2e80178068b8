import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.white,
  },
  flat: { borderBottomWidth: 1, borderColor: colors.divider },
  selected: { borderColor: colors.action, backgroundColor: colors.actionSoft },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  line: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  below: { gap: space.sm, paddingLeft: space.lg, paddingRight: space.md, paddingBottom: space.md },
});
