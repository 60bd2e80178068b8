import { StyleSheet } from 'react-native';
import { colors, shadow, space } from '../../../theme';

export default StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.divider,
    ...shadow,
  },
  title: { marginVertical: space.sm },
  pair: { flexDirection: 'row', gap: space.sm },
  right: { flexShrink: 0, maxWidth: '75%' },
  box: {
    alignSelf: 'flex-end',
    width: 96,
    minHeight: 80,
    marginTop: space.sm,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.text,
  },
  rule: { marginVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
  cut: { marginVertical: space.lg, marginHorizontal: -space.md, borderStyle: 'dashed' },
  space: { height: space.md },
});
