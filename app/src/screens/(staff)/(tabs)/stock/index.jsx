import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, List, ListRow, Pills, Screen, Text } from '../../../../components';
import { explainScan } from '../../../../features/emergency';
import { hasBadges, openSlip, PendingBadges, Quantity } from '../../../../features/stock';
import StorePicker from '../../../../features/stores/StorePicker';
import { formatAgo, formatDateTime } from '../../../../locales';
import { toast } from '../../../../platform';
import { ScanBar, useScans } from '../../../../scanning';
import { client, useCan, useDebounced, useOnline, useSession } from '../../../../stores';
import { useStoreStock } from './queries';

const FILTERS = ['all', 'negative', 'pending'];

const openProduct = (id, storeId) => router.push({ pathname: `/stock/${id}`, params: { storeId } });

function Freshness({ stock: { asOf, syncedAt }, isOwn }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (asOf) return <Banner tone="pending" message={t('stock.lastKnown', { when: formatDateTime(asOf) })} />;
  if (isOwn && !isOnline) return <Banner tone="pending" message={t('stock.ownOffline')} />;
  return syncedAt ? <Text variant="caption">{t('stock.synced', { when: formatAgo(syncedAt) })}</Text> : null;
}

/** One store across all products. The route's `storeId`, `negative` and `productId` let other screens link here. */
export default function Stock() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { store, employee } = useSession();
  const seesOthers = useCan('stock.others');
  const storeId = (seesOthers && params.storeId) || store.id;
  const filter = FILTERS.find((name) => Number(params[name]) === 1) ?? 'all';
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const stock = useStoreStock(storeId, { q, only: filter === 'all' ? undefined : filter });

  useEffect(() => client.stock.others.refreshIfDue(), [employee.id]);
  useEffect(() => {
    if (!params.productId) return;
    router.setParams({ productId: '' });
    openProduct(params.productId, storeId);
  }, [params.productId, storeId]);

  async function open(spelt, { isTyped } = {}) {
    const scan = await client.catalogue.identify(spelt);
    if (scan.product) return openProduct(scan.product.id, storeId);
    if (scan.kind === 'slip') return openSlip(scan.code);
    if (isTyped) return undefined;
    const isCode = ['product', 'priced', 'misread'].includes(scan.kind);
    return isCode ? toast.warning(t('common.productNotFound', scan)) : explainScan(scan);
  }
  useScans((spelt) => open(spelt));

  const emptyKey = stock.isUnknown ? 'stock.notCopied' : q ? 'common.nothingFound' : `stock.empty.${filter}`;
  return (
    <Screen title={t('stock.title')} scroll={false}>
      <ScanBar value={text} onChange={setText} onSubmit={(typed) => open(typed, { isTyped: true })} />
      {seesOthers && (
        <StorePicker anyStore hideLabel value={storeId} onChange={(id) => router.setParams({ storeId: id })} />
      )}
      <Pills
        filter
        label={t('common.status')}
        value={filter}
        onChange={(name) => router.setParams({ negative: '', pending: '', ...(name !== 'all' && { [name]: '1' }) })}
        options={FILTERS.map((value) => ({ value, label: t(`stock.filters.${value}`) }))}
      />
      <Freshness stock={stock} isOwn={storeId === store.id} />
      <List
        query={stock}
        keyOf={(level) => level.productId}
        renderItem={(level) => (
          <ListRow
            title={level.name}
            subtitle={level.code}
            stripe={level.qty < 0 ? 'pending' : undefined}
            badges={hasBadges(level) && <PendingBadges level={level} />}
            trailing={<Quantity value={level.qty} />}
            onPress={() => openProduct(level.productId, storeId)}
          />
        )}
        empty={{ icon: 'cube-outline', message: t(emptyKey) }}
      />
    </Screen>
  );
}
