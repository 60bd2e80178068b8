import { View } from 'react-native';
import Text from '../Text';
import styles from './styles';

/** The label above a control, and its error or hint below. */
export default function Field({ label, hideLabel, hint, error, grow, style, children }) {
  return (
    <View style={[styles.field, grow && styles.grow, style]}>
      {Boolean(label) && !hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
