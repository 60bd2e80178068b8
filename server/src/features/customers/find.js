import { customerPatterns } from '@pos/domain/customers';
import { notFound } from '@pos/domain/refusal';
import { sql } from 'kysely';
import { forKeys } from '../../database/bulk.js';
import { readPage } from '../../database/paging.js';
import { fromRow } from './rows.js';

export const findRow = (db, id) => db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst();

export async function requireRow(db, id) {
  const row = await findRow(db, id);
  if (!row) throw notFound('customer');
  return row;
}

export async function listCustomers(db, { q = '', ...page }) {
  const words = customerPatterns(q).map((pattern) => sql`search like ${pattern} escape '!'`);
  // Only the index is read until the page is known. Selecting whole rows would look up each one that is passed over.
  const matches = db
    .selectFrom('customers')
    .select(['sortKey', 'id'])
    .where('erased', '=', 0)
    .where((eb) => eb.and(words));
  const { items, next } = await readPage(matches, ['sortKey', 'id'], page);
  const ids = items.map(({ id }) => id);
  const rows = await forKeys(ids, (some) =>
    db.selectFrom('customers').selectAll().where('id', 'in', some).orderBy('sortKey').orderBy('id'),
  );
  return { items: rows.map(fromRow), next };
}
