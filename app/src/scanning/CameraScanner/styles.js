import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  frame: { height: 160, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.divider },
  camera: { flex: 1 },
  aim: {
    position: 'absolute',
    top: space.xl,
    bottom: space.xl,
    left: '15%',
    right: '15%',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.input,
  },
});
