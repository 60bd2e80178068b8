import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Money, Text } from '../../../../components';
import { useLayout } from '../../../../theme';
import { useHasLines, usePricedCart } from './cart';
import styles from './styles';
import Tools from './Tools';

function Total() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <View
      role="group"
      aria-label={t('common.total')}
      aria-live="polite"
      style={[styles.total, isWide && styles.wideTotal]}
    >
      <Text variant={isWide ? 'heading' : 'label'}>{t('common.total')}</Text>
      <Money variant={isWide ? 'display' : 'total'} amount={usePricedCart().total} />
    </View>
  );
}

export default function Footer({ onPay }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const hasLines = useHasLines();
  return (
    <>
      {!isWide && <Tools />}
      <View style={styles.payRow}>
        {isWide && <Tools />}
        <Total />
        <Button
          size="large"
          variant="success"
          icon="wallet"
          label={t('pay.title')}
          disabled={!hasLines}
          style={isWide ? styles.widePay : styles.pay}
          onPress={onPay}
        />
      </View>
    </>
  );
}
