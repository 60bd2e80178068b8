import { Pressable } from 'react-native';
import styles from './styles';

/** The base of every control: a role, a name, a thumb-sized target and a pressed state. */
export default function Touchable({ role = 'button', label, disabled, onPress, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}
