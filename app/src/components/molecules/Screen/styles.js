import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';

export default StyleSheet.create({
  screen: { backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center', gap: space.md },
  scrolling: { flexGrow: 1 },
  fixed: { flex: 1, minHeight: 0 },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.white },
  footerColumn: { gap: space.sm, paddingVertical: space.md },
});
