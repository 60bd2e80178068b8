import { groupBy, sumBy } from 'es-toolkit';
import { insertRows } from '../../database/bulk.js';
import { packFact } from './facts.js';

/** Notes what sales and returns add to the totals, in their own transaction and under their own store's key. */
export function appendTotals(trx, locks, facts) {
  const rows = Object.entries(groupBy(facts, (fact) => fact.storeId)).map(([storeId, own]) => ({
    storeId,
    seq: locks.get(storeId).seq,
    lineCount: sumBy(own, (fact) => fact.lines.length),
    facts: JSON.stringify(own.map(packFact)),
  }));
  return insertRows(trx, 'totalDeltas', rows);
}
