// A counter row is both a lock and a change cursor. Taking it first makes commit order equal number order,
// which a sequence does not. To avoid deadlock, take named counters before stores, and each group in one call.
import { sql } from 'kysely';

async function advance(trx, table, key, values) {
  if (values.length === 0) return new Map();
  const rows = await trx
    .insertInto(table)
    .values([...new Set(values)].sort().map((value) => ({ [key]: value, seq: 1 })))
    .onConflict((conflict) => conflict.column(key).doUpdateSet({ seq: sql`${sql.ref(`${table}.seq`)} + 1` }))
    .returningAll()
    .execute();
  return new Map(rows.map((row) => [row[key], row]));
}

/** Locks `catalogue`, `customers` or `masters` (in that order, if several) and returns the change's number. */
export const lockCounter = async (trx, name) => (await advance(trx, 'counters', 'name', [name])).get(name).seq;

/** Locks the stores, and returns a map from each id to `{seq, countedAt}`. */
export const lockStores = (trx, storeIds) => advance(trx, 'storeCounters', 'storeId', storeIds);

/** The latest committed numbers by counter name, with this store's under `store`. */
export async function readCounters(db, storeId) {
  const rows = await db
    .selectFrom('counters')
    .select(['name', 'seq'])
    .unionAll(
      db
        .selectFrom('storeCounters')
        .select([sql.lit('store').as('name'), 'seq'])
        .where('storeId', '=', storeId),
    )
    .execute();
  return Object.fromEntries(rows.map(({ name, seq }) => [name, seq]));
}

/** True the first time that a request's id is seen in a store. Call it with the store locked. */
export async function isFirstTime(trx, storeId, id) {
  const insert = trx.insertInto('handledRequests').values({ storeId, id });
  const { numInsertedOrUpdatedRows } = await insert.onConflict((conflict) => conflict.doNothing()).executeTakeFirst();
  return numInsertedOrUpdatedRows > 0n;
}
