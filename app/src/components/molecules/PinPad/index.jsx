import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSwallowScans } from '../../../scanning/useScans';
import { useLayout } from '../../../theme';
import Button from '../../atoms/Button';
import Gradient from '../../atoms/Gradient';
import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import Keypad from '../Keypad';
import styles from './styles';

const SHORTEST = 4;
const LONGEST = 6;

/** Takes a PIN and empties itself once `onSubmit(pin)` has settled. The sixth digit submits. */
export default function PinPad({ prompt, error, submitLabel, onSubmit, disabled }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const [pin, setPin] = useState('');
  const [isChecking, setChecking] = useState(false);
  useSwallowScans();

  async function submit(entered) {
    if (entered.length < SHORTEST) return;
    setChecking(true);
    try {
      await onSubmit(entered);
    } finally {
      setPin('');
      setChecking(false);
    }
  }

  function change(next) {
    setPin(next);
    if (next.length === LONGEST && pin.length < LONGEST) submit(next);
  }

  return (
    <View style={styles.pad}>
      {!isShort && (
        <Gradient style={styles.shield}>
          <Icon name="shield-checkmark" size={30} color="white" />
        </Gradient>
      )}
      <Text role={error ? 'alert' : undefined} color={error ? 'danger' : 'text'} bold={Boolean(error)} align="center">
        {error || prompt}
      </Text>
      <View role="img" aria-label={t('common.pinDigits', { digits: pin.length })} style={styles.dots}>
        {Array.from({ length: LONGEST }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filled]} />
        ))}
      </View>
      <Keypad value={pin} onChange={change} onSubmit={submit} maxLength={LONGEST} disabled={disabled || isChecking} />
      <Button
        size="large"
        label={submitLabel ?? t('common.ok')}
        loading={isChecking}
        disabled={disabled || pin.length < SHORTEST}
        onPress={() => submit(pin)}
      />
    </View>
  );
}
