import { View } from 'react-native';
import { Icon, Money, Text } from '../../components';
import styles from './styles';

/** The one figure that matters once a sale or a return is done, large enough for the customer to read too. */
export default function Outcome({ label, amount }) {
  return (
    <View role="status" aria-label={label} style={styles.outcome}>
      <Icon name="checkmark-circle" size={40} color="success" />
      <Text variant="heading" color="text" align="center">
        {label}
      </Text>
      <Money variant="display" color="success" amount={amount} />
    </View>
  );
}
