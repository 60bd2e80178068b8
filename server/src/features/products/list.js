import { normaliseCode } from '@pos/domain/codes';
import * as field from '@pos/domain/fields';
import { likePatterns } from '@pos/domain/searchText';
import { sql } from 'kysely';
import { z } from 'zod';
import { readPage } from '../../database/paging.js';
import { fromRow } from './rows.js';

// The cursor holds a name, which normalising and encoding make many times longer.
const CURSOR_LENGTH = 12_000;

export const listQuery = field.page.extend({
  cursor: field.text(CURSOR_LENGTH).optional(),
  code: field.productCode.optional(),
  status: z.enum(['active', 'provisional', 'retired']).optional(),
  deptId: field.id.optional(),
  q: field.text().optional(),
});

/** In name order. */
export async function listProducts(db, { code, status, deptId, q, ...page }) {
  const holderOf = (wanted) => db.selectFrom('productCodes').select('productId').where('code', '=', wanted);
  let query = db
    .selectFrom('products')
    .selectAll()
    .where('status', status ? '=' : '!=', status ?? 'merged');
  if (code) query = query.where('id', '=', holderOf(code));
  if (deptId) query = query.where('deptId', '=', deptId);
  if (q) {
    const words = likePatterns(q).map((pattern) => sql`search like ${pattern} escape '!'`);
    query = query.where((eb) => eb.or([eb.and(words), eb('id', '=', holderOf(normaliseCode(q)))]));
  }
  const { items, next } = await readPage(query, ['search', 'id'], page);
  return { items: items.map(fromRow), next };
}
