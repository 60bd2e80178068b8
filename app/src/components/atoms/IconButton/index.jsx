import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './styles';

const INK = { plain: 'action', soft: 'action', primary: 'white', danger: 'danger', onGradient: 'white' };

export default function IconButton({ icon, variant = 'plain', style, ...rest }) {
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...rest}>
      <Icon name={icon} size={24} color={INK[variant]} />
    </Touchable>
  );
}
