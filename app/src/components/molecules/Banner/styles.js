import { StyleSheet } from 'react-native';
import { radius, space } from '../../../theme';

export default StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: space.sm },
});
