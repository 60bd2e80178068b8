import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { omitBy, throttle } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { toast } from '../platform/toast';
import { client } from './client';
import { queryClient } from './queryClient';

/** A busy chain sends hints far faster than anyone reads. */
const LIVE_REFETCH_MS = 1000;

const withoutBlanks = (params) => omitBy(params ?? {}, (value) => (value ?? '') === '');

/** While a filter changes, the last answer of the same read stays on screen. */
const keepingWhile = (name) => (data, previous) => (previous?.queryKey[1] === name ? data : undefined);

/** Cancelling a read in flight could starve a slow one, and a hint during it needs one more. */
async function refetchAfterCurrent(queryKey) {
  const filter = { queryKey, exact: true };
  if (queryClient.isFetching(filter)) await queryClient.refetchQueries(filter, { cancelRefetch: false });
  await queryClient.invalidateQueries(filter, { cancelRefetch: false });
}

/** The options that every server read shares. Only a screen that is showing listens and refetches. */
function useServerRead(kind, path, params, { topics = [], ...options } = {}) {
  const isFocused = useIsFocused();
  const queryKey = [kind, path, withoutBlanks(params)];
  const watched =
    isFocused && options.enabled !== false && topics.length > 0 ? JSON.stringify({ queryKey, topics }) : null;

  useEffect(() => {
    if (!watched) return undefined;
    const watch = JSON.parse(watched);
    const refetch = throttle(() => refetchAfterCurrent(watch.queryKey), LIVE_REFETCH_MS);
    const stop = client.live.watch(watch.topics, refetch);
    return () => {
      stop();
      refetch.cancel();
    };
  }, [watched]);

  return { queryKey, subscribed: isFocused, placeholderData: keepingWhile(path), ...options };
}

export function useApiQuery(path, params, options) {
  return useQuery({
    queryFn: ({ queryKey }) => client.api.get(path, queryKey[2]),
    ...useServerRead('one', path, params, options),
  });
}

const flatten = ({ pages }) => ({ items: pages.flatMap((page) => page.items), firstPage: pages[0] });

export function useApiList(path, params, options) {
  const query = useInfiniteQuery({
    queryFn: ({ queryKey, pageParam }) => client.api.get(path, { ...queryKey[2], cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: flatten,
    ...useServerRead('pages', path, params, options),
  });
  return { ...query, items: [], ...query.data };
}

/** Reads the device's own data. `key` is an array that starts with a name. */
export function useLocalQuery(key, read, { feeds = [], journal = false, ...options } = {}) {
  const revisions = useStore(client.copy.store, (copy) => feeds.map((feed) => copy[feed]?.revision).join());
  const head = useStore(client.journal.head, (state) => journal && state);
  const review = useStore(client.journal.review, (state) => journal && state);
  return useQuery({
    queryKey: ['local', ...key, revisions, head, review],
    queryFn: async () => (await read()) ?? null,
    gcTime: 0,
    subscribed: useIsFocused(),
    placeholderData: keepingWhile(key[0]),
    ...options,
  });
}

/** A write. Once it succeeds, every read and the device's masters are refreshed. */
export function useApiMutation(write, { success, silent, onSuccess } = {}) {
  return useMutation({
    mutationFn: (input) => write(input),
    onError: (error) => !silent && toast.error(error),
    onSuccess(answer, input) {
      queryClient.invalidateQueries();
      client.sync.soon();
      if (success) toast.success(success);
      return onSuccess?.(answer, input);
    },
  });
}
