import { CountBadge, IconTile, Text, Touchable } from '../../../../components';
import { openDestination } from '../../../../navigation/moves';
import styles from './styles';

export default function Tile({ route, icon, label, tone, badge }) {
  return (
    <Touchable onPress={() => openDestination(route)} style={styles.tile}>
      <IconTile name={icon} tone={tone} size={48} />
      <Text testID="title" variant="strong" color="title" align="center">
        {label}
      </Text>
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}
