import { uniqBy } from 'es-toolkit';
import { readCounters } from '../../database/counters.js';
import { aliasesOf } from '../stock/products.js';
import { compareWithBook, REVIEW_MODULE } from './review.js';

const MOST_RECHECKED = 1000;

/**
 * Compares a stocktake with the book while sales carry on. Gives `finish(trx, stocktake)`, to call with the store locked,
 * which compares again only what has moved since, or everything after a new count or a merge.
 */
export async function prepareReview({ db, read }, prepared) {
  const { storeId } = prepared;
  const seen = await readCounters(db, storeId);
  const lines = await read(REVIEW_MODULE, 'readReview', prepared);

  return async function finish(trx, stocktake) {
    const moved = await trx
      .selectFrom('stockLevels')
      .select('productId')
      .where('storeId', '=', storeId)
      .where('seq', '>', seen.store)
      .execute();
    const merged = await trx
      .selectFrom('products')
      .select('id')
      .where('seq', '>', seen.catalogue ?? 0)
      .where('status', '=', 'merged')
      .limit(1)
      .execute();
    if (stocktake.version !== prepared.version || merged.length > 0 || moved.length > MOST_RECHECKED)
      return compareWithBook(trx, stocktake);
    if (moved.length === 0) return lines;
    const aliases = await aliasesOf(
      trx,
      moved.map((level) => level.productId),
    );
    return uniqBy(
      [...(await compareWithBook(trx, stocktake, [...aliases.keys()])), ...lines],
      (line) => line.productId,
    );
  };
}
