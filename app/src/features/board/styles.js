import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';

export default StyleSheet.create({
  chip: { minHeight: sizes.touch, justifyContent: 'center', paddingRight: space.sm },
  panes: { flex: 1, minHeight: 0, flexDirection: 'row', gap: space.md },
  side: { width: 340, flexGrow: 0 },
  sideContent: { gap: space.md },
});
