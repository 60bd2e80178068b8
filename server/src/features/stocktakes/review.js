import { reviewCount, totalOfCounts } from '@pos/domain/stocktakes';
import { groupBy, maxBy, sumBy } from 'es-toolkit';
import { forKeys } from '../../database/bulk.js';
import { aliasesOf, describeProducts } from '../stock/products.js';

const rowsOf = (db, table, { storeId, id }) =>
  db.selectFrom(table).where('storeId', '=', storeId).where('stocktakeId', '=', id);

export const REVIEW_MODULE = import.meta.url;

const namedBy = (product) => ({ productId: product.id, name: product.name, code: product.code });

/** Each counted product, or those `among` some ids, against the book. Products that have been merged are one product. */
export async function compareWithBook(db, stocktake, among) {
  const allCounts = rowsOf(db, 'stocktakeCounts', stocktake)
    .select(['productId', 'qty', 'recount', 'at'])
    .where('position', '<=', stocktake.version)
    .orderBy('position');
  const counts = await (among ? allCounts.where('productId', 'in', among) : allCounts).execute();
  const products = await describeProducts(
    db,
    counts.map((count) => count.productId),
  );
  const countsByProduct = groupBy(counts, (count) => products.get(count.productId).id);
  const aliases = await aliasesOf(db, Object.keys(countsByProduct));
  const readByProduct = async (table, narrow) => {
    const rows = await forKeys(aliases.keys(), (some) =>
      narrow(db.selectFrom(table).where('storeId', '=', stocktake.storeId).where('productId', 'in', some)),
    );
    return groupBy(rows, (row) => aliases.get(row.productId));
  };
  // What was stored before the stocktake opened cannot have happened after a count, unless the count is backdated.
  const fromSeq = counts.every((count) => count.at >= stocktake.at) ? stocktake.openedSeq : 0;
  const levels = await readByProduct('stockLevels', (query) => query.select(['productId', 'qty', 'countedAt']));
  const moves = await readByProduct('stockMoves', (query) =>
    query.select(['productId', 'delta', 'at']).where('seq', '>=', fromSeq),
  );

  return Object.entries(countsByProduct).map(([productId, own]) => {
    const held = levels[productId] ?? [];
    const level = {
      qty: sumBy(held, (row) => row.qty),
      lastCountedAt: maxBy(held, (row) => row.countedAt ?? 0)?.countedAt,
    };
    return {
      ...namedBy(products.get(own[0].productId)),
      ...reviewCount(totalOfCounts(own), level, moves[productId] ?? []),
    };
  });
}

async function confirmedLines(db, stocktake) {
  const { lines } = await rowsOf(db, 'stocktakeReviews', stocktake).select('lines').executeTakeFirstOrThrow();
  return JSON.parse(lines);
}

/** Runs through `services.read`. The largest differences come first. */
export async function readReview(db, stocktake) {
  const lines = await (stocktake.status === 'confirmed' ? confirmedLines : compareWithBook)(db, stocktake);
  return lines.sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference) || b.countedAt - a.countedAt);
}
