import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
