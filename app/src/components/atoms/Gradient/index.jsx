import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../../../theme';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export default function Gradient({ kind = 'heading', ...rest }) {
  return <LinearGradient colors={gradients[kind]} start={LEFT} end={RIGHT} {...rest} />;
}
