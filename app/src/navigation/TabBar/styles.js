import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../theme';

export default StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.white },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -1,
    paddingVertical: 3,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  wide: { flexDirection: 'row', gap: space.sm },
  current: { borderTopColor: colors.action },
});
