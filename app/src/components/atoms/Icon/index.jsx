import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../../theme';

/** Decorative: the control or text beside it carries the name. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}
