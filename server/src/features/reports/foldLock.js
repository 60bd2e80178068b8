import { sql } from 'kysely';
import { isPostgres } from '../../database/open.js';

const LOCK_ID = sql.lit(7_402_001);

/**
 * Runs reads that no fold lands in the middle of. SQLite's transaction is a snapshot. PostgreSQL takes a lock that
 * only folds wait for, because a snapshot would not span the nodes of a Citus cluster.
 */
export const betweenFolds = (db, read) =>
  db.transaction().execute(async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock_shared(${LOCK_ID})`.execute(trx);
    return read(trx);
  });

export const whileNobodyReads = (db, write) =>
  db.transaction().execute(async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${LOCK_ID})`.execute(trx);
    return write(trx);
  });

export async function foldCount(db) {
  const row = await db.selectFrom('counters').select('seq').where('name', '=', 'totals').executeTakeFirst();
  return row?.seq ?? 0;
}
