import { groupBy } from 'es-toolkit';
import { insertRows } from '../../database/bulk.js';

/** Notes what sales and returns add to the totals, in their own transaction and under their own store's key. */
export function appendTotals(trx, locks, facts) {
  const byStore = Object.entries(groupBy(facts, (fact) => fact.storeId));
  return insertRows(
    trx,
    'totalDeltas',
    byStore.map(([storeId, own]) => ({ storeId, seq: locks.get(storeId).seq, facts: JSON.stringify(own) })),
  );
}
