import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderColor: colors.action,
    borderRadius: radius.input,
    backgroundColor: colors.white,
  },
  outcome: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.success,
    borderRadius: radius.card,
    backgroundColor: colors.successSoft,
  },
});
