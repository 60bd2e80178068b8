import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { client, useLocalQuery, useOnline, useStore } from '../../stores';

/** A paged search for a List. `isLocal` says that it covers only this register. */
export function useSalesSearch(filter) {
  const isOnline = useOnline();
  // A queue that is draining changes at every batch, so only its filling and emptying ask again.
  const isDrained = useStore(client.sync.store, ({ unsent }) => unsent === 0);
  const query = useInfiniteQuery({
    queryKey: ['sales', filter, isOnline, isDrained],
    queryFn: ({ pageParam }) => client.sales.search(filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    subscribed: useIsFocused(),
    placeholderData: (previous) => previous,
  });
  const pages = query.data?.pages ?? [];
  return { ...query, items: pages.flatMap((page) => page.items), isLocal: Boolean(pages[0]?.isLocal) };
}

export const useSale = (id) =>
  useLocalQuery([`sale/${id}`, useOnline()], () => client.sales.byId(id), { journal: true });
