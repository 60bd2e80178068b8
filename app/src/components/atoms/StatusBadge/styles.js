import { StyleSheet } from 'react-native';
import { radius, space } from '../../../theme';

export default StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
