import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../../../theme';

export default StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.white,
    ...shadow,
  },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
  welcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.white,
    ...shadow,
  },
  greeting: { flexGrow: 20, flexShrink: 1, flexBasis: 260, gap: 2 },
});
