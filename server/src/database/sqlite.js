import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';

const MOST_CACHED_STATEMENTS = 500;

// SQLite can roll a migration back, but Kysely wraps one in a transaction only when the adapter says so.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new TransactionalAdapter();
  }
}

/** Kysely prepares every query afresh, which costs more than running most of ours. */
function withStatementCache(connection) {
  const statements = new Map();
  return {
    close: () => connection.close(),
    prepare(text) {
      if (statements.size >= MOST_CACHED_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      return statements.get(text);
    },
  };
}

export function openSqlite(file, { readonly = false } = {}) {
  const connection = new Database(file, { readonly });
  if (!readonly) connection.pragma('journal_mode = WAL');
  // NORMAL, the usual choice with WAL, loses acknowledged sales in a power cut.
  connection.pragma('synchronous = FULL');
  // One batch of sales passes the default of 1,000 pages, and would be written twice at every commit.
  connection.pragma('wal_autocheckpoint = 16000');
  connection.pragma('cache_size = -65536');
  return new Kysely({ dialect: new Dialect({ database: withStatementCache(connection) }) });
}
