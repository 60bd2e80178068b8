import { formatYen } from '../../../locales/format';
import Text from '../Text';
import styles from './styles';

/** Negative amounts are red unless a colour is given. `signed` also marks positive ones. */
export default function Money({ amount, signed, color, variant = 'strong', style, ...rest }) {
  return (
    <Text
      variant={variant}
      color={color ?? (amount < 0 ? 'danger' : undefined)}
      style={[styles.amount, style]}
      {...rest}
    >
      {formatYen(amount, { signed })}
    </Text>
  );
}
