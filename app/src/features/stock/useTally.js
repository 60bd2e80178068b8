import { useStore } from 'zustand';
import { toast } from '../../platform';
import { client, useLocalQuery } from '../../stores';

const NO_LINES = [];

/** The lines scanned so far under `key`, with their products' names, and the ways to correct them. */
export function useTally(tallies, key) {
  const scanned = useStore(tallies.store, (all) => all[key] ?? NO_LINES);
  const ids = scanned.map((line) => line.productId).sort();
  const { data: products } = useLocalQuery(['tallyProducts', ids], () => client.catalogue.byIds(ids), {
    feeds: ['products'],
  });
  return {
    lines: scanned.map((line) => {
      const { id = line.productId, name = '', code } = products?.get(line.productId) ?? {};
      return { ...line, survivorId: id, name, code };
    }),
    set: (productId, qty) => tallies.set(key, productId, qty).catch(toast.error),
    remove: (productId) => tallies.remove(key, productId).catch(toast.error),
    replace: (lines) => tallies.replace(key, lines).catch(toast.error),
  };
}
