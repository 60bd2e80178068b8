// A merged product stays as a row whose `mergedInto` names the survivor directly, so its id keeps working.
import { notFound } from '@pos/domain/refusal';
import { forKeys } from '../../database/bulk.js';
import { fromRow } from './rows.js';

const survivors = (db) =>
  db
    .selectFrom('products as named')
    .innerJoin('products as survivor', (join) =>
      join.on((eb) => eb('survivor.id', '=', eb.fn.coalesce('named.mergedInto', 'named.id'))),
    );

export async function findProduct(db, id) {
  const row = await survivors(db).selectAll('survivor').where('named.id', '=', id).executeTakeFirst();
  return row && fromRow(row);
}

export async function requireProduct(db, id) {
  const product = await findProduct(db, id);
  if (!product) throw notFound('product');
  return product;
}

export const survivorId = async (db, id) => (await findProduct(db, id))?.id ?? id;

/** A map from each known id to its survivor's `{id, cost, status}`. Call it after locking the stores, which a merge also locks. */
export async function resolveProducts(db, ids) {
  const rows = await forKeys(ids, (some) =>
    survivors(db)
      .select(['named.id as namedId', 'survivor.id', 'survivor.cost', 'survivor.status'])
      .where('named.id', 'in', some),
  );
  return new Map(rows.map((row) => [row.namedId, row]));
}

export async function findByCode(db, code) {
  const row = await db
    .selectFrom('productCodes')
    .innerJoin('products', 'id', 'productId')
    .selectAll('products')
    .where('code', '=', code)
    .executeTakeFirst();
  return row && fromRow(row);
}
