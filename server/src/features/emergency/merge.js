import { conflict } from '@pos/domain/refusal';
import { lockStores } from '../../database/counters.js';
import { writeAudit } from '../audit/trail.js';
import { storeTopics } from '../live/topics.js';
import { requireProduct } from '../products/find.js';
import { changeCatalogue, productAuditEntry, putProduct, requireVersion } from '../products/write.js';
import { applyMoves } from '../stock/moves.js';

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

/** Gives a product's codes, stock and sales to another. No receipt changes. */
export async function mergeProduct(services, actor, id, { intoId, version }) {
  const { product, topics } = await changeCatalogue(services, async (trx, seq) => {
    const [from, into] = [await requireProduct(trx, id), await requireProduct(trx, intoId)];
    if (from.id !== id && from.id === into.id) return { product: into, topics: [] };
    if (from.id === into.id)
      throw conflict('same_product', 'A product cannot be merged into itself.', { field: 'intoId' });
    requireVersion(from.id === id ? from : { version: null }, version);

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
