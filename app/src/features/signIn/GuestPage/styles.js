import { StyleSheet } from 'react-native';
import { colors, radius, shadow, sizes, space } from '../../../theme';

export default StyleSheet.create({
  page: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.narrow,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.xs },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.onGradient,
  },
  card: { gap: space.lg, padding: 20, borderRadius: radius.pill, backgroundColor: colors.white, ...shadow },
});
