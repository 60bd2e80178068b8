import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Tests run on PostgreSQL when this names a server on which they may create databases. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(connectionString, statement) {
  const connection = new pg.Client({ connectionString });
  await connection.connect();
  await connection.query(statement).finally(() => connection.end());
}

/** An empty database, as `{config, drop}`. */
export async function freshDatabase(postgresUrl = POSTGRES_URL) {
  if (!postgresUrl) return { config: { databaseFile: ':memory:' }, drop: async () => {} };
  const name = `pos_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name });
  return {
    config: { databaseUrl: url.href },
    drop: () => administer(postgresUrl, `drop database ${name} with (force)`),
  };
}
