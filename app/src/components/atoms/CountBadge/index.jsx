import { View } from 'react-native';
import Text from '../Text';
import styles from './styles';

const MOST_SHOWN = 999;

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" color="white">
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
