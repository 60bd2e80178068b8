import { CountBadge, IconTile, Text, Touchable } from '../../../../components';
import { openDestination } from '../../../../navigation/moves';
import styles from './styles';

export default function Tile({ route, icon, label, tone, badge }) {
  return (
    <Touchable label={badge ? `${label} ${badge}` : label} onPress={() => openDestination(route)} style={styles.tile}>
      <IconTile name={icon} tone={tone} size={48} />
      <Text variant="strong" color="title" align="center">
        {label}
      </Text>
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}
