import { normaliseCode } from '@pos/domain/codes';
import { PENDING_KINDS } from '@pos/domain/instructions';
import { likePatterns } from '@pos/domain/searchText';
import { groupBy, keyBy } from 'es-toolkit';
import { sql } from 'kysely';
import { forKeys } from '../../database/bulk.js';
import { sumPending } from './lookUp.js';
import { aliasesOf } from './products.js';

/** A search covers the whole catalogue. Without one, only what the store has held or expects is listed. */
function matchingProducts(db, { storeId, q, only }) {
  const held = db.selectFrom('stockLevels').select('productId').where('storeId', '=', storeId);
  const pending = db
    .selectFrom('stockPending')
    .innerJoin('products as named', 'named.id', 'productId')
    .select((eb) => eb.fn.coalesce('named.mergedInto', 'named.id').as('productId'))
    .where('storeId', '=', storeId);
  const among = { negative: held.where(sql`qty < 0`), pending }[only] ?? (!q && held.unionAll(pending));
  let query = db.selectFrom('products').select(['id', 'name', 'codes']).where('status', '!=', 'merged');
  if (among) query = query.where('id', 'in', among);
  if (!q) return query;
  const words = likePatterns(q).map((pattern) => sql`search like ${pattern} escape '!'`);
  const coded = db.selectFrom('productCodes').select('productId').where('code', '=', normaliseCode(q));
  return query.where((eb) => eb.or([eb.and(words), eb('id', 'in', coded)]));
}

/** Runs through `services.read`, since it may sort or search the whole catalogue. */
export async function readStorePage(db, query) {
  const { cursor, limit } = query;
  const found = await matchingProducts(db, query)
    .orderBy('search')
    .orderBy('id')
    .limit(limit + 1)
    .offset(cursor)
    .execute();
  const items = found.slice(0, limit);
  const aliases = await aliasesOf(
    db,
    items.map((product) => product.id),
  );
  const rowsOf = (table, columns) =>
    forKeys([...aliases.keys()], (some) =>
      db
        .selectFrom(table)
        .select(['productId', ...columns])
        .where('storeId', '=', query.storeId)
        .where('productId', 'in', some),
    );
  const levels = keyBy(await rowsOf('stockLevels', ['qty']), (row) => row.productId);
  const pending = groupBy(await rowsOf('stockPending', PENDING_KINDS), (row) => aliases.get(row.productId));
  const describe = ({ id, name, codes }) => ({
    productId: id,
    name,
    code: JSON.parse(codes)[0] ?? null,
    qty: levels[id]?.qty ?? 0,
    ...sumPending(pending[id]),
  });
  return { items: items.map(describe), next: found.length > limit ? String(cursor + limit) : null };
}
