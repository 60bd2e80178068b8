import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../../theme';

export default StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: sizes.touch, height: sizes.touch, padding: 0, textAlign: 'center', color: colors.text },
});
