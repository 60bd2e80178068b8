import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 52,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.white,
  },
  selected: {
    borderColor: colors.action,
    backgroundColor: colors.actionSoft,
    boxShadow: `inset 0 0 0 1px ${colors.action}`,
  },
});
