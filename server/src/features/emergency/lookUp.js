import catalogueFeed from '../products/feed.js';

/** The product with a code, as the catalogue feed would give it to this store: with its own price and proposal. */
export async function lookUpForStore(db, storeId, code) {
  const row = await catalogueFeed
    .changes(db, storeId, { seq: 0 })
    .clearOrderBy()
    .where('products.id', '=', db.selectFrom('productCodes').select('productId').where('code', '=', code))
    .executeTakeFirst();
  return row ? catalogueFeed.present(row) : null;
}
