import { nearestFirst } from '@pos/domain/storeOrder';
import { keyBy } from 'es-toolkit';
import { useEffect } from 'react';
import { client, useApiQuery, useLocalQuery, useMasters, useOnline } from '../../../stores';

/**
 * One product in each store, nearest to `storeId` first. This store's row comes from the device, so it includes unsent
 * records. The others are live, or else as last known, with an `asOf`.
 */
export function useProductStock(productId, storeId) {
  const { store: home, stores } = useMasters();
  const isOnline = useOnline();
  const local = useLocalQuery([`productStock ${productId}`, isOnline], () => client.stock.lookUp(productId), {
    feeds: ['stock', 'products', 'instructions'],
    journal: true,
  });
  const id = local.data?.product.id ?? productId;
  const remote = useApiQuery(`/stock/products/${id}`, null, {
    topics: [`product:${id}`, `store:${storeId}`],
    enabled: isOnline,
    // Nothing is published when a store merely syncs, so its time needs asking for.
    refetchInterval: 60_000,
  });
  const live = isOnline && !remote.error ? remote.data : undefined;
  useEffect(() => void (live && client.stock.others.remember(live)), [live]);

  const product = live?.product ?? local.data?.product;
  if (!product) return remote.error || !isOnline ? { ...local, error: remote.error } : { ...remote, data: undefined };
  const levels = keyBy(live?.stores ?? local.data.others, (level) => level.storeId);
  if (local.data) levels[home.id] = { ...local.data.own, isMine: true };
  const focus = stores.find((store) => store.id === storeId) ?? home;
  const rows = nearestFirst(stores, focus).flatMap((store) => (levels[store.id] ? { ...levels[store.id], store } : []));
  return { data: { product, rows, isLive: Boolean(live), isSettled: !isOnline || !remote.isPending } };
}
