import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  pad: { width: '100%', maxWidth: 380, alignSelf: 'center', gap: space.md },
  shield: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.md, paddingVertical: space.xs },
  dot: { width: 18, height: 18, borderWidth: 2, borderColor: colors.border, borderRadius: radius.round },
  filled: { borderColor: colors.action, backgroundColor: colors.action },
});
