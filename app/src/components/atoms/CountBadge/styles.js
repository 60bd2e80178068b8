import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';

export default StyleSheet.create({
  badge: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colors.pending,
  },
});
