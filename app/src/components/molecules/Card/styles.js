import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../../theme';

export default StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.white, ...shadow },
  grow: { flex: 1, minHeight: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 44, paddingHorizontal: space.lg },
});
