import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 56, paddingHorizontal: space.xs },
  target: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.onGradient,
  },
  warning: { backgroundColor: colors.pendingSoft },
});
