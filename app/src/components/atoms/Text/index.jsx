import { Text as NativeText } from 'react-native';
import { colors, useTypeStyle } from '../../../theme';
import styles from './styles';

/** `color` names a theme colour. `grow` takes the free width of a Row. */
export default function Text({ variant = 'body', color, bold, align, grow, style, ...rest }) {
  const type = useTypeStyle(variant, bold);
  const look = { color: colors[color ?? type.color], textAlign: align };
  return <NativeText style={[styles.text, type.font, look, grow && styles.grow, style]} {...rest} />;
}
