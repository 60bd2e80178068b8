import { forKeys } from '../../database/bulk.js';
import feed from './feed.js';

const ROWS_PER_PULL = 5000;

/**
 * What has changed in each store since its cursor, in the order asked, until one pull is full. The stores that it did
 * not get to are left out. Levels are `[productId, qty]`.
 */
export async function changesInStores({ db }, cursors) {
  const counters = await forKeys(
    cursors.map((cursor) => cursor.storeId),
    (storeIds) => db.selectFrom('storeCounters').select(['storeId', 'seq']).where('storeId', 'in', storeIds),
  );
  const latestSeqs = new Map(counters.map(({ storeId, seq }) => [storeId, seq]));
  const stores = [];
  let room = ROWS_PER_PULL;
  for (const { storeId, ...cursor } of cursors) {
    const seq = latestSeqs.get(storeId) ?? 0;
    const rows = !cursor.id && cursor.seq === seq ? [] : await feed.changes(db, storeId, cursor).limit(room).execute();
    room -= rows.length;
    const more = room === 0;
    stores.push({
      storeId,
      levels: rows.map(({ id, qty }) => [id, qty]),
      cursor: more ? { seq: rows.at(-1).seq, id: rows.at(-1).id } : { seq },
      more,
    });
    if (more) break;
  }
  return { stores };
}
