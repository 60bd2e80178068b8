import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.actionSoft,
    borderRadius: radius.card,
    backgroundColor: colors.actionSoft,
  },
  entering: { borderColor: colors.action },
  invalid: { borderColor: colors.danger },
  code: { flexShrink: 1 },
  price: { flexGrow: 1, alignItems: 'flex-end' },
});
