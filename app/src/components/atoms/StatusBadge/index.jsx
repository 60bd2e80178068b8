import { View } from 'react-native';
import { tones } from '../../../theme';
import Icon from '../Icon';
import Text from '../Text';
import styles from './styles';

export const TONE_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  pending: 'time',
  danger: 'alert-circle',
  neutral: 'remove-circle',
};

export default function StatusBadge({ label, tone = 'neutral', icon = TONE_ICONS[tone] }) {
  const { color, ground } = tones[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: ground }]}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" style={{ color }}>
          {label}
        </Text>
      </View>
    </View>
  );
}
