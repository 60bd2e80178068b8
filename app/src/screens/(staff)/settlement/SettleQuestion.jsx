import { priceCart } from '@pos/domain/cart';
import { useTranslation } from 'react-i18next';
import { Banner, KeyValue, Text } from '../../../components';
import { formatTime } from '../../../locales';
import { client, useMasters, useStore } from '../../../stores';

export default function SettleQuestion({ expected, counted }) {
  const { t } = useTranslation();
  const held = useStore(client.holds.store, (holds) => holds.carts);
  const taxMode = useMasters((masters) => masters.store.taxMode);
  return (
    <>
      <KeyValue label={t('cash.expected')} amount={expected} />
      <KeyValue label={t('cash.counted')} amount={counted} />
      <KeyValue label={t('cash.variance')} amount={counted - expected} signed variant="total" />
      {held.length > 0 && (
        <Banner tone="pending" title={t('cash.heldDiscarded', { count: held.length })}>
          {held.map(({ id, at, cart }) => (
            <KeyValue
              key={id}
              label={`${formatTime(at)}  ${cart.lines[0].name}${cart.lines.length > 1 ? '…' : ''}`}
              amount={priceCart(cart, taxMode).total}
            />
          ))}
        </Banner>
      )}
      <Text color="caption">{t('cash.settleWarning')}</Text>
    </>
  );
}
