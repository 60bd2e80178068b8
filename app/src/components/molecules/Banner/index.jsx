import { View } from 'react-native';
import { tones } from '../../../theme';
import Button from '../../atoms/Button';
import Column from '../../atoms/Column';
import Icon from '../../atoms/Icon';
import { TONE_ICONS } from '../../atoms/StatusBadge';
import Text from '../../atoms/Text';
import styles from './styles';

export default function Banner({ tone = 'info', icon = TONE_ICONS[tone], title, message, action, children }) {
  const { color, ground, stripe } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: ground, borderColor: stripe }]}
    >
      <View style={styles.words}>
        <Icon name={icon} size={24} color={color} />
        <Column grow gap="xs">
          {Boolean(title) && (
            <Text variant="strong" style={{ color }}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text>{message}</Text>}
          {children}
        </Column>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
