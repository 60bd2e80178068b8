import { insertRows } from '../database/bulk.js';
import { setDatabaseAside, whileLocked, withChain, withData } from './data.js';

const ROWS_PER_STEP = 2000;

async function countRows(db, table) {
  const { count } = await db.selectFrom(table).select(db.fn.countAll().as('count')).executeTakeFirstOrThrow();
  return count;
}

async function copyTable(source, trx, table) {
  await trx.deleteFrom(table).execute();
  const rows = [];
  for await (const row of source.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_PER_STEP) await insertRows(trx, table, rows.splice(0));
  }
  await insertRows(trx, table, rows);
  const [sent, stored] = [await countRows(source, table), await countRows(trx, table)];
  if (sent !== stored) throw new Error(`${table} has ${sent} rows, but ${stored} arrived. Nothing was moved.`);
  return `${table}: ${stored.toLocaleString('en')} rows`;
}

/** Both are at this release's format, so they have the same tables. One transaction moves them all, or none. */
async function copyChain(source, target) {
  if (target.directory.organisation) throw new Error('The database at DATABASE_URL already holds an organisation.');
  const tables = await source.db.introspection.getTables();
  return target.db.transaction().execute(async (trx) => {
    const lines = [];
    for (const { name } of tables) lines.push(await copyTable(source.db, trx, name));
    return lines;
  });
}

export async function moveToPostgres(config) {
  if (!config.databaseUrl) throw new Error('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  return whileLocked(config, async () => {
    const counts = await withChain({ ...config, databaseUrl: undefined }, (source) =>
      withData(config, (target) => copyChain(source, target)),
    );
    // Or a server started without DATABASE_URL would take sales into the old copy.
    const kept = setDatabaseAside(config, 'moved');
    return [...counts, `Moved. Start the server with DATABASE_URL set. The SQLite database is kept as ${kept}`];
  });
}
