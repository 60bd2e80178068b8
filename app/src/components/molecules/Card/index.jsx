import { View } from 'react-native';
import Column from '../../atoms/Column';
import Gradient from '../../atoms/Gradient';
import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import styles from './styles';

/** `flush` drops the padding, for rows and tables. `grow` fills the free height, for a list. */
export default function Card({ title, icon, trailing, flush, grow, gap = flush ? 'none' : 'md', style, children }) {
  return (
    <View role={title ? 'group' : undefined} aria-label={title} style={[styles.card, grow && styles.grow, style]}>
      {Boolean(title) && (
        <Gradient style={styles.heading}>
          {icon && <Icon name={icon} size={20} color="white" />}
          <Text role="heading" aria-level={2} variant="strong" color="white" grow>
            {title}
          </Text>
          {typeof trailing === 'string' ? (
            <Text variant="label" color="white">
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </Gradient>
      )}
      <Column gap={gap} padding={flush ? 'none' : 'lg'} grow={grow}>
        {children}
      </Column>
    </View>
  );
}
