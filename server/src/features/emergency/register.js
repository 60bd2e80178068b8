import { requireMaster } from '../masters/references.js';
import { findByCode, findProduct } from '../products/find.js';
import { blankProduct } from '../products/rows.js';
import { changeCatalogue, putProduct } from '../products/write.js';
import { carryStockOver } from './merge.js';

/**
 * Registers an emergency code, and returns `{outcome, product}`. The outcome is `created`, `repeat`, `exists` (nothing
 * is stored), or `joined`: an offline store registered a code that is already on file, and its id now names that product.
 */
export async function registerEmergencyCode(
  services,
  actor,
  { id, code, name, price, deptId, approvedBy = null, offline, at },
) {
  const { directory, now } = services;
  requireMaster(directory, 'departments', deptId, 'deptId');
  const { topics = [], ...result } = await changeCatalogue(services, async (trx, seq) => {
    const known = await findProduct(trx, id);
    if (known) return { outcome: 'repeat', product: known };
    const holder = await findByCode(trx, code);
    if (holder && !offline) return { outcome: 'exists', product: holder };

    const { storeId, deviceId, employeeId } = actor;
    const atMs = at ? Math.min(Date.parse(at), now()) : now();
    const entered = { ...blankProduct(id, actor, atMs), name, price, deptId };
    const proposal = {
      id,
      productId: holder?.id ?? id,
      storeId,
      deviceId,
      employeeId,
      approvedBy,
      code,
      name,
      price,
      deptId,
      at: atMs,
      seq,
    };
    await trx.insertInto('proposals').values(proposal).execute();
    if (!holder)
      return {
        outcome: 'created',
        product: await putProduct(trx, seq, { ...entered, status: 'provisional', codes: [code] }),
      };

    await putProduct(trx, seq, { ...entered, status: 'merged', mergedInto: holder.id });
    await trx.updateTable('products').set({ seq }).where('id', '=', holder.id).execute();
    // A sale can overtake its product's registration, if that was held back for review.
    return {
      outcome: 'joined',
      product: holder,
      topics: await carryStockOver(trx, services, actor, [storeId], id, holder.id),
    };
  });
  services.live.publish(topics);
  return result;
}
