import { View } from 'react-native';
import { space } from '../../../theme';
import styles from './styles';

/** `gap` and `padding` name steps of the spacing scale. `grow` is true, or a share of the free space. */
export default function Column({ gap = 'md', padding, align, justify, grow, style, ...rest }) {
  const layout = { gap: space[gap], padding: space[padding], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && [styles.grow, { flex: Number(grow) }], style]} {...rest} />;
}
