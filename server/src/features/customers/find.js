import { customerPatterns } from '@pos/domain/customers';
import { notFound } from '@pos/domain/refusal';
import { sql } from 'kysely';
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
  const query = db
    .selectFrom('customers')
    .selectAll()
    .where('erased', '=', 0)
    .where((eb) => eb.and(words));
  const { items, next } = await readPage(query, ['sortKey', 'id'], page);
  return { items: items.map(fromRow), next };
}
