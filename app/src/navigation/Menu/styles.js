import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  menu: { flex: 1 },
  top: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.md },
  items: { padding: space.sm },
  group: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  current: { backgroundColor: colors.actionSoft },
  bottom: { padding: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
