import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import styles from './styles';

/** An outlined tile for a payment method, a department key or a quick amount. With `selected` it is a radio. */
export default function ChoiceTile({ label, caption, icon, selected, style, ...rest }) {
  const choice = selected !== undefined && { role: 'radio', 'aria-checked': selected };
  return (
    <Touchable
      label={caption ? undefined : label}
      style={[styles.tile, selected && styles.selected, style]}
      {...choice}
      {...rest}
    >
      {icon && <Icon name={icon} size={26} color="action" />}
      <Text testID="title" variant="strong" color={selected ? 'action' : 'title'} align="center" numberOfLines={2}>
        {label}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" align="center">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}
