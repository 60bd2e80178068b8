import { malformed } from '@pos/domain/refusal';
import { sql } from 'kysely';

const isKeyValue = (value) => Number.isSafeInteger(value) || (typeof value === 'string' && !value.includes('\0'));

function decodeCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === length && values.every(isKeyValue)) return values;
  } catch {
    // Refused below.
  }
  throw malformed('invalid', 'cursor: pass the `next` of the previous page.', { field: 'cursor' });
}

function toPage(rows, limit, keyOf) {
  const items = rows.slice(0, limit);
  const next = rows.length > limit ? Buffer.from(JSON.stringify(keyOf(items.at(-1)))).toString('base64url') : null;
  return { items, next };
}

/** The rows that sort after `values` in `columns`. */
export const after = (columns, values, direction = 'asc') =>
  sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(values)})`;

/** One page of a query, as `{items, next}`. `columns` must be selected, never null, and together unique. */
export async function readPage(query, columns, { cursor, limit }, direction = 'asc') {
  const rest = cursor ? query.where(after(columns, decodeCursor(cursor, columns.length), direction)) : query;
  const ordered = columns.reduce((soFar, column) => soFar.orderBy(column, direction), rest);
  const rows = await ordered.limit(limit + 1).execute();
  return toPage(rows, limit, (row) => columns.map((column) => row[column.split('.').at(-1)]));
}

/** One page of an array that is already in order. */
export function slicePage(items, { cursor, limit }) {
  const start = cursor ? Number(decodeCursor(cursor, 1)[0]) : 0;
  return toPage(items.slice(start, start + limit + 1), limit, () => [start + limit]);
}
