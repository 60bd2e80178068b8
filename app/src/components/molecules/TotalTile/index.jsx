import { View } from 'react-native';
import { formatYen } from '../../../locales/format';
import { tones } from '../../../theme';
import Icon from '../../atoms/Icon';
import Row from '../../atoms/Row';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import styles from './styles';

/** Longer figures step down a size so that they stay on one line in half a phone's width. */
const variantFor = (text) =>
  text.length <= 6 ? 'total' : text.length <= 9 ? 'title' : text.length <= 11 ? 'heading' : 'strong';

export default function TotalTile({ label, amount, value = formatYen(amount), caption, icon, tone = 'info', onPress }) {
  const { color, ground, stripe } = tones[tone];
  const Tile = onPress ? Touchable : View;
  return (
    <Tile
      style={[styles.tile, { backgroundColor: ground, borderTopColor: stripe }]}
      {...(onPress ? { onPress } : { role: 'group', 'aria-label': label })}
    >
      <Row gap="xs">
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text testID="title" variant="label" color="caption">
          {label}
        </Text>
      </Row>
      <View style={styles.figure}>
        <Text variant={variantFor(String(value))} style={{ color }}>
          {value}
        </Text>
      </View>
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
    </Tile>
  );
}
