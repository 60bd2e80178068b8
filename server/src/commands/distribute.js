import { sql } from 'kysely';
import { withData } from './data.js';

// Keyed by store, but read and written with the catalogue.
const CATALOGUE_TABLES = ['storePrices'];
// Folded about once a second, which would be slow on every node at once.
const COORDINATOR_TABLES = ['totalChunks', 'totalKeys'];

/** Each of our tables as `{name, byStore}`. Those with the store in their key are spread, and the rest are copied. */
export async function planDistribution(db) {
  const { rows } = await sql`
    select relname as name, bool_or(attname = 'storeId') as "hasStoreKey"
    from pg_index
    join pg_class on pg_class.oid = indrelid
    join pg_attribute on attrelid = indrelid and attnum = any(indkey)
    where indisprimary and relname not like 'kysely%'
      and relnamespace = (select oid from pg_namespace where nspname = current_schema())
    group by relname order by relname`.execute(db);
  return rows
    .filter(({ name }) => !COORDINATOR_TABLES.includes(name))
    .map(({ name, hasStoreKey }) => ({ name, byStore: hasStoreKey && !CATALOGUE_TABLES.includes(name) }));
}

const finds = async (db, query) => (await query.execute(db)).rows.length > 0;

async function distributeTable(db, { name, byStore }) {
  const table = sql`quote_ident(${name})::regclass`;
  if (await finds(db, sql`select 1 from pg_dist_partition where logicalrelid = ${table}`))
    return `${name}: already done`;
  // Citus puts tables with the same type of key together, so one store's rows share a node.
  const convert = byStore ? sql`create_distributed_table(${table}, 'storeId')` : sql`create_reference_table(${table})`;
  await sql`select ${convert}`.execute(db);
  await sql`select truncate_local_data_after_distributing_table(${table})`.execute(db);
  return `${name}: ${byStore ? 'spread by store' : 'copied to every node'}`;
}

/** Safe to repeat, which also takes in the tables that a later release adds. */
export async function distribute(config) {
  if (!config.databaseUrl) throw new Error("Set DATABASE_URL to the Citus cluster's coordinator.");
  return withData(config, async ({ db }) => {
    if (!(await finds(db, sql`select 1 from pg_extension where extname = 'citus'`)))
      throw new Error('The database at DATABASE_URL has no Citus. Set the cluster up first.');
    const lines = [];
    for (const table of await planDistribution(db)) lines.push(await distributeTable(db, table));
    return lines;
  });
}
