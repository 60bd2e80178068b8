import { View } from 'react-native';
import { tones } from '../../../theme';
import Icon from '../Icon';
import styles from './styles';

export default function IconTile({ name, tone = 'info', size = 40 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].ground }]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={tones[tone].color} />
    </View>
  );
}
