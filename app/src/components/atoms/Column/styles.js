import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  grow: { minWidth: 0, minHeight: 0 },
});
