import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// Instants and sums are bigint or numeric here, and all of ours fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString) {
  const pool = new pg.Pool({ connectionString, types, max: 12, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (connection) => connection.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
