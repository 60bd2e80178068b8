import { MINUTE_MS } from '@pos/domain/days';
import { sharesArea } from '@pos/domain/storeOrder';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, StatusBadge } from '../../../components';
import { hasBadges, PendingBadges, Quantity } from '../../../features/stock';
import { formatAgo, formatDateTime } from '../../../locales';
import { client, useCan, useOnline } from '../../../stores';
import { draftInstruction, openLedger } from './links';

// A register reports every minute, so a store silent for this long may have sales that nobody has seen.
const STALE_MS = 15 * MINUTE_MS;

function freshnessOf({ asOf, syncedAt }, t) {
  if (asOf) return t('common.lastUpdated', { when: formatDateTime(asOf) });
  if (syncedAt === null) return t('stock.neverSynced');
  return syncedAt && t('stock.synced', { when: formatAgo(syncedAt) });
}

export default function OtherStoreRow({ product, level, focus }) {
  const { t } = useTranslation();
  const { store, storeId, qty, asOf, syncedAt, isMine } = level;
  const isOnline = useOnline();
  const canTransfer = useCan('instructions.issue') && isMine && focus.isMine;
  const isStale = Boolean(asOf) || syncedAt === null || client.now() - Date.parse(syncedAt) > STALE_MS;
  const isNear = sharesArea(store, focus.store);
  // Goods go from the store that has some to the one in focus, and otherwise the other way.
  const route =
    qty > 0 ? { fromStoreId: storeId, toStoreId: focus.storeId } : { fromStoreId: focus.storeId, toStoreId: storeId };

  return (
    <ListRow
      title={store.name}
      subtitle={[!isNear && store.area, freshnessOf(level, t)].filter(Boolean).join(' · ')}
      stripe={qty < 0 || isStale ? 'pending' : undefined}
      badges={
        (isNear || hasBadges(level)) && (
          <>
            {isNear && <StatusBadge tone="success" icon="location" label={store.area} />}
            <PendingBadges level={level} />
          </>
        )
      }
      trailing={<Quantity value={qty} color={qty === 0 ? 'caption' : 'title'} />}
      onPress={isMine && isOnline ? () => openLedger(product, storeId) : undefined}
      actions={
        canTransfer && (
          <IconButton
            variant="soft"
            icon="swap-horizontal"
            label={t(qty > 0 ? 'stock.transferFrom' : 'stock.transferTo', { name: store.name })}
            disabled={!isOnline}
            onPress={() => draftInstruction('transfer', product, route)}
          />
        )
      }
    />
  );
}
