import { client, useApiList, useApiQuery, useLocalQuery, useOnline } from '../../../stores';

const LIVE = { topics: ['catalogue'] };

/** The server's list, or offline a search of the device's own copy. Give it to a List. */
export function useProducts(filters) {
  const isOnline = useOnline();
  const listed = useApiList('/products', filters, { ...LIVE, enabled: isOnline });
  const copied = useLocalQuery(['productSearch', filters.q], () => client.catalogue.search(filters.q), {
    feeds: ['products'],
    enabled: !isOnline,
  });
  return isOnline ? listed : { ...copied, items: copied.data ?? [] };
}

/** Offline, the device's copy stands in. It has no cost or version, so it is for reading only. */
export function useProduct(id) {
  const isOnline = useOnline();
  const fetched = useApiQuery(`/products/${id}`, {}, { ...LIVE, enabled: isOnline });
  const copied = useLocalQuery(['product', id], () => client.catalogue.byId(id), {
    feeds: ['products'],
    enabled: !isOnline,
  });
  return isOnline ? fetched : copied;
}

export const usePrices = (id) => useApiQuery(`/products/${id}/prices`, {}, LIVE);
