// A concern is a present state, such as a silent register, so it goes when its cause does. It has the shape of an
// alert, and clearing it stores one, already cleared, under its id.
import { MOST_NEGATIVES_COUNTED, registerConcerns } from '@pos/domain/board';
import { sql } from 'kysely';
import { withinStores } from '../../access/actor.js';
import { forKeys } from '../../database/bulk.js';

function negativeCounts(db, storeIds) {
  const count = sql`(select count(*) from (select 1 from "stockLevels"
    where "stockLevels"."storeId" = "storeCounters"."storeId" and qty < 0 limit ${MOST_NEGATIVES_COUNTED}) as negatives)`;
  return withinStores(db.selectFrom('storeCounters').select(['storeId', count.as('count')]), storeIds).execute();
}

const provisionalCounts = (db) =>
  db
    .selectFrom('products')
    .select(['createdStoreId as storeId', db.fn.countAll().as('count'), db.fn.max('createdAt').as('at')])
    .where('status', '=', 'provisional')
    .groupBy('createdStoreId')
    .execute();

/** The concerns in reach that nobody has cleared. `registers` comes from `readRegisters`. */
export async function readConcerns(db, { nowMs, scope, stores }, registers) {
  const todayIn = new Map(stores.filter((store) => store.open).map(({ id, date }) => [id, date]));
  const ofRegisters = registers.flatMap((register) => {
    const { storeId, prefix, deviceId, lastSeenAt } = register;
    return registerConcerns(register, { today: todayIn.get(storeId), nowMs }).map(({ kind, episode, detail }) => ({
      storeId,
      id: `${kind}:${prefix}:${episode}`,
      kind,
      at: lastSeenAt,
      detail: { deviceId, prefix, ...detail },
    }));
  });
  const ofStores = (kind, counts) =>
    counts
      .filter(({ storeId, count }) => count > 0 && todayIn.has(storeId))
      .map(({ storeId, count, at }) => ({
        storeId,
        id: `${kind}:${storeId}:${at ?? todayIn.get(storeId)}`,
        kind,
        at: at ?? nowMs,
        detail: { count },
      }));
  const concerns = [
    ...ofRegisters,
    ...ofStores('negative', await negativeCounts(db, scope.storeIds)),
    ...ofStores('provisional', await provisionalCounts(db)),
  ];
  const cleared = await forKeys(
    concerns.map(({ id }) => id),
    (ids) => db.selectFrom('alerts').select('id').where('id', 'in', ids),
  );
  const clearedIds = new Set(cleared.map(({ id }) => id));
  return concerns.filter(({ id }) => !clearedIds.has(id));
}
