import { normaliseCode } from '@pos/domain/codes';
import * as field from '@pos/domain/fields';
import { likePatterns } from '@pos/domain/searchText';
import { sql } from 'kysely';
import { z } from 'zod';
import { readPage } from '../../database/paging.js';
import { fromRow } from './rows.js';

export const listQuery = field.page.extend({
  code: field.productCode.optional(),
  status: z.enum(['active', 'provisional', 'retired']).optional(),
  deptId: field.id.optional(),
  q: field.text().optional(),
});

export async function listProducts(db, { code, status, deptId, q, ...page }) {
  const holderOf = (wanted) => db.selectFrom('productCodes').select('productId').where('code', '=', wanted);
  let query = db
    .selectFrom('products')
    .selectAll()
    .where('status', status ? '=' : '!=', status ?? 'merged');
  if (code) query = query.where('id', 'in', holderOf(code));
  if (deptId) query = query.where('deptId', '=', deptId);
  if (q) {
    const words = likePatterns(q).map((pattern) => sql`search like ${pattern} escape '!'`);
    query = query.where((eb) => eb.or([eb.and(words), eb('id', 'in', holderOf(normaliseCode(q)))]));
  }
  const { items, next } = await readPage(query, ['id'], page);
  return { items: items.map(fromRow), next };
}
