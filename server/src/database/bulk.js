import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

// Well inside both engines' limits on bound values.
const ROWS_PER_INSERT = 500;
const KEYS_PER_QUERY = 5000;

/** Inserts any number of rows. `finish` can add an `onConflict`; then no key may appear twice. */
export async function insertRows(db, table, rows, finish = (insert) => insert) {
  for (const part of chunk(rows, ROWS_PER_INSERT)) await finish(db.insertInto(table).values(part)).execute();
}

/** Runs `queryFor(someKeys)` over any number of keys, each key once, and joins the rows. */
export async function forKeys(keys, queryFor) {
  const pages = [];
  for (const part of chunk([...new Set(keys)], KEYS_PER_QUERY)) pages.push(await queryFor(part).execute());
  return pages.flat();
}

const MERGES = {
  replace: (stored, sent) => sent,
  add: (stored, sent) => sql`coalesce(${stored}, 0) + ${sent}`,
  greatest: (stored, sent) => sql`case when ${stored} is null or ${sent} > ${stored} then ${sent} else ${stored} end`,
};

/** Inserts rows, or merges each into the row with its key. `merges` maps a column to `replace`, `add` or `greatest`. */
export function upsertRows(db, table, rows, keyColumns, merges) {
  const updates = Object.entries(merges).map(([column, how]) => [
    column,
    MERGES[how](sql.ref(`${table}.${column}`), sql.ref(`excluded.${column}`)),
  ]);
  return insertRows(db, table, rows, (insert) =>
    insert.onConflict((conflict) => conflict.columns(keyColumns).doUpdateSet(Object.fromEntries(updates))),
  );
}
