import { toInstant } from '@pos/domain/days';
import * as field from '@pos/domain/fields';
import { LIMITS } from '@pos/domain/limits';
import { SEE_STOCK } from '@pos/domain/permissions';
import { z } from 'zod';
import { withinStores } from '../../access/actor.js';
import { staff } from '../../access/rules.js';
import { isFirstTime, lockStores } from '../../database/counters.js';
import { readPage } from '../../database/paging.js';
import { writeAudit } from '../audit/trail.js';
import { storeTopics } from '../live/topics.js';
import { requireMaster } from '../masters/references.js';
import { requireProduct, survivorId } from '../products/find.js';
import { applyMoves } from './moves.js';

const levelsQuery = field.page.extend({ storeId: field.id.optional(), productId: field.id.optional() });
const adjustment = z.object({
  id: field.id,
  storeId: field.id,
  productId: field.id,
  delta: z.int().min(-LIMITS.yen).max(LIMITS.yen),
  reason: z.literal('adjust'),
  note: field.text().nullish(),
});

async function adjust(services, actor, { id, storeId, productId, delta, note = null }) {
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

export default async function stockRoutes(api, { services }) {
  const { db } = services;

  api.get(
    '/stock',
    { config: staff(SEE_STOCK), schema: { summary: 'Stock levels', querystring: levelsQuery } },
    async ({ actor, query }) => {
      let levels = db.selectFrom('stockLevels').select(['storeId', 'productId', 'qty', 'updatedAt']);
      if (query.productId) levels = levels.where('productId', '=', await survivorId(db, query.productId));
      const { items, next } = await readPage(
        withinStores(levels, actor.scope(query.storeId, 'stock.others')),
        ['storeId', 'productId'],
        query,
      );
      return { items: items.map((level) => ({ ...level, updatedAt: toInstant(level.updatedAt) })), next };
    },
  );

  api.post(
    '/stock/moves',
    { config: staff('stock.adjust'), schema: { summary: 'Adjust stock, once for each id', body: adjustment } },
    async ({ actor, body }, reply) => {
      const { move, isNew } = await adjust(services, actor, body);
      return reply.status(isNew ? 201 : 200).send({ id: body.id, ...move, at: toInstant(move.at) });
    },
  );
}
