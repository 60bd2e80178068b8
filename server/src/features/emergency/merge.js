import { LIMITS } from '@pos/domain/limits';
import { conflict, overLimit } from '@pos/domain/refusal';
import { groupBy, sumBy } from 'es-toolkit';
import { withinStores } from '../../access/actor.js';
import { lockStores } from '../../database/counters.js';
import { writeAudit } from '../audit/trail.js';
import { storeTopics } from '../live/topics.js';
import { requireProduct } from '../products/find.js';
import { changeCatalogue, productAuditEntry, putProduct, requireVersion } from '../products/write.js';
import { applyMoves } from '../stock/moves.js';
import { oneProduct, tradeByStore } from './trade.js';

/** Moves one product's stock to another in these stores, by a pair of moves, and returns the topics to publish. */
export async function carryStockOver(trx, { now }, { employeeId }, storeIds, fromId, intoId) {
  const locks = await lockStores(trx, storeIds);
  const levels = await trx
    .selectFrom('stockLevels')
    .select(['storeId', 'qty'])
    .where('productId', '=', fromId)
    .where('storeId', 'in', storeIds)
    .where('qty', '!=', 0)
    .execute();
  const moves = levels.flatMap(({ storeId, qty }) => [
    { storeId, productId: fromId, delta: -qty, reason: 'merge', refId: intoId, at: now(), employeeId },
    { storeId, productId: intoId, delta: qty, reason: 'merge', refId: fromId, at: now(), employeeId },
  ]);
  await applyMoves(trx, locks, moves, now());
  return storeTopics(
    levels.map((level) => level.storeId),
    [fromId, intoId],
  );
}

/** The two products of a merge, or `{into}` alone when it has already been done. */
async function pairToMerge(db, id, { intoId, version }) {
  const [from, into] = [await requireProduct(db, id), await requireProduct(db, intoId)];
  const isMergedAway = from.id !== id;
  if (isMergedAway && from.id === into.id) return { into };
  if (from.id === into.id) {
    throw conflict('same_product', 'A product cannot be merged into itself.', { field: 'intoId' });
  }
  // A second merge of one product must not carry off the product that the first one chose.
  if (isMergedAway && from.status !== 'provisional') {
    throw conflict('changed_meanwhile', 'This product has already been merged into another.');
  }
  requireVersion(isMergedAway ? { version: null } : from, version);
  if (from.codes.length + into.codes.length > LIMITS.codesPerProduct) {
    throw overLimit('codes a product', LIMITS.codesPerProduct);
  }
  return { from, into };
}

/** What a merge would do, in the stores in reach: the codes, each store's stock, and the sales that would follow. */
export async function previewMerge({ db }, actor, id, intoId) {
  const { from, into } = await pairToMerge(db, id, { intoId });
  if (!from) throw conflict('changed_meanwhile', 'These two have already been merged.');
  const levels = db
    .selectFrom('stockLevels')
    .select(['storeId', 'productId', 'qty'])
    .where('productId', 'in', [from.id, into.id]);
  const byStore = groupBy(await withinStores(levels, actor.storeIds('stock.others')).execute(), (row) => row.storeId);
  const stock = Object.entries(byStore).flatMap(([storeId, rows]) => {
    const [moved, before] = [from, into].map((product) => rows.find((row) => row.productId === product.id)?.qty ?? 0);
    return moved === 0 ? [] : { storeId, before, moved, after: before + moved };
  });
  const trade = await tradeByStore(db, oneProduct(db, from.id), actor.storeIds('reports.all')).execute();
  const [units, takings] = ['units', 'takings'].map((figure) => sumBy(trade, (row) => row[figure]));
  return { from, into, codes: [...into.codes, ...from.codes], stock, units, takings };
}

/** Gives a product's codes, stock and sales to another. No receipt changes. */
export async function mergeProduct(services, actor, id, request) {
  const { product, topics } = await changeCatalogue(services, async (trx, seq) => {
    const { from, into } = await pairToMerge(trx, id, request);
    if (!from) return { product: into, topics: [] };

    const merged = await putProduct(trx, seq, {
      ...from,
      codes: [],
      status: 'merged',
      mergedInto: into.id,
      version: from.version + 1,
    });
    const survivor = await putProduct(trx, seq, {
      ...into,
      codes: [...into.codes, ...from.codes],
      version: into.version + 1,
    });
    await trx.updateTable('products').set({ mergedInto: into.id, seq }).where('mergedInto', '=', from.id).execute();
    await trx.updateTable('proposals').set({ productId: into.id }).where('productId', '=', from.id).execute();
    await writeAudit(trx, services, actor, [productAuditEntry(from, merged), productAuditEntry(into, survivor)]);
    // Every store is locked, so that no sale in flight leaves stock behind on the merged product.
    const storeIds = services.directory.all('stores').map((store) => store.id);
    return { product: survivor, topics: await carryStockOver(trx, services, actor, storeIds, from.id, into.id) };
  });
  services.live.publish(topics);
  return product;
}
