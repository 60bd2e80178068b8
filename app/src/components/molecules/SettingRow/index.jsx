import { View } from 'react-native';
import Column from '../../atoms/Column';
import Icon from '../../atoms/Icon';
import IconTile from '../../atoms/IconTile';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import styles from './styles';

/** For a flush Card. Its child is the control, which drops below the words when they need the width. */
export default function SettingRow({ icon, tone, title, description, onPress, children }) {
  const Line = onPress ? Touchable : View;
  return (
    <Line style={styles.row} {...(onPress && { onPress })}>
      <View style={styles.words}>
        {icon && <IconTile name={icon} tone={tone} />}
        <Column grow gap="none">
          <Text testID="title" variant="strong">
            {title}
          </Text>
          {Boolean(description) && <Text variant="caption">{description}</Text>}
        </Column>
        {onPress && children}
        {onPress && <Icon name="chevron-forward" size={20} color="border" />}
      </View>
      {!onPress && Boolean(children) && <View style={styles.control}>{children}</View>}
    </Line>
  );
}
