import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../theme';

export default StyleSheet.create({
  gate: {
    gap: space.xs,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderLeftWidth: 4,
    borderColor: tones.info.stripe,
    backgroundColor: tones.info.ground,
  },
});
