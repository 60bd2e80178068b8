import { View } from 'react-native';
import { tones } from '../../../theme';
import Column from '../../atoms/Column';
import Icon from '../../atoms/Icon';
import IconTile from '../../atoms/IconTile';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import styles from './styles';

/** A row card. `trailing` is part of what is pressed; `actions` and children may hold controls of their own. */
export default function ListRow({
  title,
  subtitle,
  badges,
  icon,
  stripe,
  trailing,
  actions,
  onPress,
  label,
  selected,
  flat,
  children,
}) {
  const Main = onPress ? Touchable : View;
  return (
    <View role="group" aria-label={title} style={[flat ? styles.flat : styles.card, selected && styles.selected]}>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].stripe }]} />}
      <View style={styles.line}>
        <Main style={styles.main} {...(onPress && { onPress, label })}>
          {icon && <IconTile name={icon} tone={stripe || undefined} />}
          <Column grow gap="xs">
            <Text testID="title" variant="strong" numberOfLines={3}>
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
            {Boolean(badges) && <View style={styles.badges}>{badges}</View>}
          </Column>
          {trailing}
          {onPress && !actions && <Icon name="chevron-forward" size={20} color="border" />}
        </Main>
        {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
      </View>
      {Boolean(children) && <View style={styles.below}>{children}</View>}
    </View>
  );
}
