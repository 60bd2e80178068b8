import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../../theme';

export default StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.narrow,
    borderRadius: radius.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
    pointerEvents: 'none',
  },
});
