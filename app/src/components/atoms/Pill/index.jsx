import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './styles';

export default function Pill({ label, icon, count, selected = false, role = 'checkbox', ...rest }) {
  const ink = selected ? 'white' : 'title';
  return (
    <Touchable
      role={role}

      aria-checked={selected}
      style={[styles.pill, selected && styles.selected]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text testID="title" bold={selected} color={ink}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" color={ink}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}
