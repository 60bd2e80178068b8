import { CountBadge, Icon, Text, Touchable } from '../../components';
import styles from './styles';

export default function MenuItem({ icon, label, badge, isCurrent, onPress }) {
  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} color={isCurrent ? 'action' : 'title'} />
      <Text testID="title" grow bold={isCurrent} color={isCurrent ? 'action' : 'text'}>
        {label}
      </Text>
      <CountBadge count={badge} />
    </Touchable>
  );
}
