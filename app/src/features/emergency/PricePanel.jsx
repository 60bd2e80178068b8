import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Text } from '../../components';
import { formatYen } from '../../locales';
import styles from './styles';

/** The code, and the price as a till's display shows it. It is outlined while the keypad edits it. */
export default function PricePanel({ code, value, error, isEntering }) {
  const { t } = useTranslation();
  const isBlank = value === null;
  return (
    <Field error={error && isBlank ? t('emergency.priceNeeded') : error}>
      <View style={[styles.panel, isEntering && styles.entering, error && styles.invalid]}>
        <View role="group" aria-label={t('emergency.code')} style={styles.code}>
          <Text variant="caption">{t('emergency.code')}</Text>
          <Text variant="strong">{code}</Text>
        </View>
        <View role="group" aria-label={t('common.price')} aria-live="polite" style={styles.price}>
          <Text variant="caption">{t('common.price')}</Text>
          <Text variant="total" color={isBlank ? 'caption' : 'text'}>
            {isBlank ? '¥ —' : formatYen(value)}
          </Text>
        </View>
      </View>
    </Field>
  );
}
