import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export default StyleSheet.create({
  list: { flex: 1, minHeight: 0 },
  gap: { height: space.sm },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
});
