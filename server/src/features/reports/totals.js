import { addUnder } from '@pos/domain/reportFigures';
import { includesDate } from '@pos/domain/reportPeriods';
import { withinStores } from '../../access/actor.js';
import { forKeys } from '../../database/bulk.js';
import { cellsCovering, yearsWithSales } from './cells.js';
import { factsIn, spread } from './facts.js';
import { betweenFolds } from './foldLock.js';
import { readKeys } from './keys.js';
import { createTally } from './tally.js';

/** The stores that a reading covers, from the result of `actor.scope`. */
export function storesOf(directory, scope) {
  if (!scope) return { storeIds: null };
  const own = new Set(scope);
  return { storeIds: [...own], otherStoreIds: directory.all('stores').flatMap(({ id }) => (own.has(id) ? [] : id)) };
}

async function fetchStored(trx, stores, readings) {
  const years = await yearsWithSales(trx);
  const found = [];
  for (const { dimension, period } of readings) {
    const signs = cellsCovering(period, stores, years);
    const chunks = await forKeys(signs.keys(), (cells) =>
      trx
        .selectFrom('totalChunks')
        .select(['cell', `${dimension} as packed`])
        .where('cell', 'in', cells),
    );
    found.push(chunks.map(({ cell, packed }) => ({ packed, sign: signs.get(cell) })));
  }
  const deltas = await withinStores(trx.selectFrom('totalDeltas').selectAll(), stores.storeIds).execute();
  return { found, deltas };
}

/**
 * For each reading `{dimension, period}`, a map from key to sums. It adds the deltas that are not folded yet to the
 * cells, so every acknowledged sale counts, and it writes nothing.
 */
export async function readTotals(db, stores, readings) {
  const { found, deltas } = await betweenFolds(db, (trx) => fetchStored(trx, stores, readings));
  const { keys } = await readKeys(db);
  const tally = createTally(keys.length - 1);
  const facts = deltas.flatMap(factsIn);
  return readings.map(({ dimension, period }, index) => {
    for (const { packed, sign } of found[index]) tally.addPacked(dimension, packed, sign);
    const sumsByKey = tally.take(dimension, keys);
    const add = (key, sums) => addUnder(sumsByKey, key, sums);
    for (const fact of facts) if (includesDate(period, fact.day)) spread(fact, dimension, add);
    return sumsByKey;
  });
}
