import { ActivityIndicator } from 'react-native';
import { colors } from '../../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

const INK = {
  primary: 'white',
  success: 'white',
  danger: 'white',
  secondary: 'action',
  ghost: 'action',
  dangerOutline: 'danger',
};

export default function Button({ label, icon, variant = 'primary', size, loading, disabled, grow, style, ...rest }) {
  const ink = INK[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], isLarge && styles.large, grow && styles.grow, style]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={isLarge ? 24 : 20} />
      )}
      <Text variant={isLarge ? 'heading' : 'strong'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
