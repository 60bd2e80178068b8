import Column from '../Column';
import styles from './styles';

export default function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }) {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}
