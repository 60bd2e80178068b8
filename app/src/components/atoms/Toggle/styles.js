import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 52,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.white },
});
