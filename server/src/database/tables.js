import { sql } from 'kysely';
import { isPostgres } from './open.js';

/**
 * For migrations. `columns` maps a name to `text` or `bigint`, with `?` after it where null is allowed.
 * Flags are 0 or 1, instants are epoch ms, and dates and JSON are text.
 */
export async function createTable(db, name, primaryKey, columns, { largeRows = false } = {}) {
  // Byte order on both engines, so that cursors and ranges mean the same on each.
  const types = { text: isPostgres(db) ? sql`text collate "C"` : 'text', bigint: 'bigint' };
  let table = db.schema.createTable(name);
  for (const [column, type] of Object.entries(columns)) {
    table = table.addColumn(column, types[type.replace('?', '')], (it) => (type.endsWith('?') ? it : it.notNull()));
  }
  table = table.addPrimaryKeyConstraint(`${name}_key`, primaryKey);
  await (isPostgres(db) || largeRows ? table : table.modifyEnd(sql`without rowid`)).execute();
}

/** A query must repeat a partial index's `where` with literal values, or SQLite will not use the index. */
export function createIndex(db, table, columns, where) {
  const index = db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns);
  return (where ? index.where(where) : index).execute();
}
