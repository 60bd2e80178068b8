import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../../theme';

export default StyleSheet.create({
  pad: { gap: space.sm, alignSelf: 'stretch' },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    ...shadow,
  },
  tall: { minHeight: 60 },
  editing: { backgroundColor: colors.actionSoft },
});
