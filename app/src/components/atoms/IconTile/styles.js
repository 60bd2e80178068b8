import { StyleSheet } from 'react-native';
import { radius } from '../../../theme';

export default StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
});
