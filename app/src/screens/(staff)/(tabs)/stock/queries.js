import { useState } from 'react';
import { client, useApiList, useLocalQuery, useOnline, useSession } from '../../../../stores';

const PAGE_SIZE = 100;

/** One store's products: this store's from the device, and another's from the server while it can be reached. */
export function useStoreStock(storeId, filter) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isOnline = useOnline();
  const isRemote = useSession().store.id !== storeId && isOnline;
  const remote = useApiList(`/stock/stores/${storeId}`, filter, { topics: [`store:${storeId}`], enabled: isRemote });
  const local = useLocalQuery(
    [`storeStock ${storeId}`, filter, limit],
    () => client.stock.inStore(storeId, { ...filter, limit }),
    { feeds: ['stock', 'products', 'instructions'], journal: true, enabled: !isRemote },
  );
  if (isRemote) return { ...remote, syncedAt: remote.firstPage?.syncedAt };
  return {
    ...local,
    ...local.data,
    hasNextPage: local.data?.items.length === limit,
    fetchNextPage: () => setLimit(limit + PAGE_SIZE),
  };
}
