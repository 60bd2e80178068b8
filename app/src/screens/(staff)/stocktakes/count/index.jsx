import { unitsIn } from '@pos/domain/instructions';
import { noop } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, KeyValue, List, Screen } from '../../../../components';
import { GoodsLine, GoodsScanBar, useTally } from '../../../../features/stock';
import { formatNumber } from '../../../../locales';
import { goBack } from '../../../../navigation/moves';
import { client, useApiMutation, useLocalQuery } from '../../../../stores';

/** Counting shows no book quantities, so that they cannot sway the count. It works from the device alone. */
export default function Count() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { stocktakes } = client;
  const { data: stocktake } = useLocalQuery([`stocktake ${id}`], () => stocktakes.byId(id), { feeds: ['stocktakes'] });
  const { lines, set, remove } = useTally(stocktakes.tallies, id);
  const isClosed = Boolean(stocktake) && stocktake.status !== 'open';
  const send = useApiMutation(() => stocktakes.send(id), { onSuccess: goBack });

  // Leaving sends the counts too. If that fails they stay on the device, and the review says so.
  useEffect(() => () => void stocktakes.send(id).catch(noop), [stocktakes, id]);

  const footer = (
    <>
      <KeyValue
        variant="strong"
        label={t('stock.products', { count: lines.length })}
        value={formatNumber(unitsIn(lines))}
      />
      <Button
        size="large"
        icon="cloud-upload"
        label={t('stocktake.send')}
        disabled={isClosed || lines.length === 0}
        loading={send.isPending}
        onPress={send.mutate}
      />
    </>
  );
  return (
    <Screen title={stocktake?.name || t('stocktake.title')} scroll={false} footer={footer}>
      {isClosed ? (
        <Banner tone="danger" message={t('errors.stocktake_closed')} />
      ) : (
        <GoodsScanBar paused={send.isPending} onProduct={(product) => stocktakes.countOne(id, product.id)} />
      )}
      <List
        items={lines}
        keyOf={(line) => line.productId}
        renderItem={({ productId, name, code, qty }) => (
          <GoodsLine
            name={name}
            subtitle={code}
            qty={qty}
            onChange={(next) => set(productId, next)}
            onRemove={() => remove(productId)}
          />
        )}
        empty={{ icon: 'barcode-outline', message: t('stocktake.scanHelp') }}
      />
    </Screen>
  );
}
