import { isFirstTime, lockStores } from '../../database/counters.js';
import { writeAudit } from '../audit/trail.js';
import { storeTopics } from '../live/topics.js';
import { requireMaster } from '../masters/references.js';
import { requireProduct } from '../products/find.js';
import { applyMoves } from './moves.js';

export async function adjust(services, actor, { id, storeId, productId, delta, note = null }) {
  const { db, directory, live, now } = services;
  actor.scope(requireMaster(directory, 'stores', storeId, 'storeId').id);
  const moved = await db.transaction().execute(async (trx) => {
    const locks = await lockStores(trx, [storeId]);
    const product = await requireProduct(trx, productId);
    const move = {
      storeId,
      productId: product.id,
      delta,
      reason: 'adjust',
      refId: id,
      at: now(),
      employeeId: actor.employeeId,
      note,
    };
    if (!(await isFirstTime(trx, storeId, id))) return { move, isNew: false };
    await applyMoves(trx, locks, [move], now());
    await writeAudit(trx, services, actor, [
      {
        subject: 'stock',
        subjectId: product.id,
        label: product.name,
        storeId,
        changes: { delta: [null, delta], note: [null, note] },
      },
    ]);
    return { move, isNew: true };
  });
  live.publish(storeTopics([storeId], [moved.move.productId]));
  return moved;
}
