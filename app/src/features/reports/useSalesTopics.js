import { useCan, useSession } from '../../stores';

// A socket takes 200 topics, and other screens need a few.
const MOST_STORE_TOPICS = 180;

/** The live topics that tell of sales in one store, or in every store that the employee may see. */
export function useSalesTopics(storeId) {
  const { employee } = useSession();
  const hearsChain = useCan(['reports.all', 'stores.all']) || employee.allStores;
  if (!storeId && hearsChain) return ['chain'];
  return (storeId ? [storeId] : employee.storeIds).slice(0, MOST_STORE_TOPICS).map((id) => `store:${id}`);
}
