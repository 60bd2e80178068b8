import { useMemo } from 'react';
import { useMasters } from '../../stores';

/** Gives the function from a store's id to its name. */
export function useStoreName() {
  const stores = useMasters((masters) => masters.stores);
  return useMemo(() => {
    const names = new Map(stores.map(({ id, name }) => [id, name]));
    return (storeId) => names.get(storeId) ?? '';
  }, [stores]);
}
