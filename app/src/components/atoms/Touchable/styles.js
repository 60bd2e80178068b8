import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';

export default StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
