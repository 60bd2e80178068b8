import { View } from 'react-native';
import { tones } from '../../../theme';
import styles from './styles';

/** `value` runs from 0 to 1. */
export default function ProgressBar({ value, label, tone = 'info' }) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].stripe }]} />
    </View>
  );
}
