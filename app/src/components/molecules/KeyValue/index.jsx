import { View } from 'react-native';
import Money from '../../atoms/Money';
import Text from '../../atoms/Text';
import styles from './styles';

/** A label with a `value`, a yen `amount`, or children. `variant` is the value's text variant. */
export default function KeyValue({ label, value, amount, signed, variant = 'body', color, children }) {
  const isPlain = variant === 'body' || variant === 'caption';
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant={isPlain ? variant : 'strong'} color={isPlain ? 'caption' : 'text'} style={styles.label}>
        {label}
      </Text>
      {amount !== undefined && <Money {...{ amount, signed, variant, color }} />}
      {value !== undefined && (
        <Text variant={variant} color={color} align="right">
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}
