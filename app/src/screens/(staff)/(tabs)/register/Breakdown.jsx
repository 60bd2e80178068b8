import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Money, Text } from '../../../../components';
import { useMasters } from '../../../../stores';
import { useLayout } from '../../../../theme';
import { usePricedCart } from './cart';
import styles from './styles';

function Figure({ label, amount }) {
  const { isWide } = useLayout();
  return (
    <View role="group" aria-label={label} style={!isWide && styles.inlineFigure}>
      <Text variant="caption">{label}</Text>
      <Money variant={isWide ? 'heading' : 'label'} color={amount < 0 ? 'success' : 'text'} amount={amount} />
    </View>
  );
}

/** The subtotal, its discount, and the tax at each rate. */
export default function Breakdown() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const taxMode = useMasters((masters) => masters.store.taxMode);
  const { subtotal, subtotalDiscount, taxes } = usePricedCart();
  return (
    <View style={[styles.breakdown, isWide && styles.wideBreakdown]}>
      <Figure label={t('register.subtotal')} amount={subtotal} />
      {subtotalDiscount > 0 && <Figure label={t('register.discount')} amount={-subtotalDiscount} />}
      {taxes
        .filter(({ ratePct }) => ratePct > 0)
        .map(({ ratePct, tax }) => (
          <Figure key={ratePct} label={t(`register.tax.${taxMode}`, { ratePct })} amount={tax} />
        ))}
    </View>
  );
}
