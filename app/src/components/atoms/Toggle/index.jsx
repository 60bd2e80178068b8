import { View } from 'react-native';
import Field from '../Field';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

/** The whole row is the switch, which makes a larger target than the platform's own. */
export default function Toggle({ label, hideLabel, value, onChange, disabled, hint, error }) {
  return (
    <Field hint={hint} error={error}>
      <Touchable
        role="switch"
        label={label}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {!hideLabel && <Text grow>{label}</Text>}
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Field>
  );
}
