import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';

export default StyleSheet.create({
  track: {
    height: 10,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: radius.round },
});
