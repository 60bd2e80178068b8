import { View } from 'react-native';
import { Text } from '../../components';
import styles from './styles';

/** What a keypad has typed so far. While `isBlank`, the text is only a placeholder. */
export default function AmountDisplay({ label, text, isBlank }) {
  return (
    <View role="group" aria-label={label} style={styles.display}>
      <Text variant="label">{label}</Text>
      <Text grow variant="total" align="right" color={isBlank ? 'placeholder' : 'text'}>
        {text}
      </Text>
    </View>
  );
}
