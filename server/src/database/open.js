import { PostgresAdapter } from 'kysely';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

export const openDatabase = ({ databaseUrl, databaseFile }) =>
  databaseUrl ? openPostgres(databaseUrl) : openSqlite(databaseFile);

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;
