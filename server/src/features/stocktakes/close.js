import { conflict } from '@pos/domain/refusal';
import { maxBy, sumBy } from 'es-toolkit';
import { upsertRows } from '../../database/bulk.js';
import { writeAudit } from '../audit/trail.js';
import { applyMoves } from '../stock/moves.js';
import { changeStocktake, requireOpen, requireStocktake } from './count.js';
import { prepareReview } from './prepareReview.js';

/** Tells `applyMoves` when each product was counted, so that it can offset the moves that arrive late. */
async function markCounted(trx, locks, { storeId, id: stocktakeId }, lines, nowMs) {
  if (lines.length === 0) return;
  const lock = locks.get(storeId);
  const blank = { storeId, stocktakeId, qty: 0, updatedAt: nowMs, seq: lock.seq };
  const levels = lines.map(({ productId, countedAt }) => ({ ...blank, productId, countedAt }));
  await upsertRows(trx, 'stockLevels', levels, ['storeId', 'productId'], {
    seq: 'replace',
    countedAt: 'replace',
    stocktakeId: 'replace',
  });
  const countedAt = Math.max(lock.countedAt ?? 0, maxBy(lines, (line) => line.countedAt).countedAt);
  await trx.updateTable('storeCounters').set({ countedAt }).where('storeId', '=', storeId).execute();
}

async function correctStock(trx, services, actor, locks, stocktake, lines) {
  const { storeId, id, name } = stocktake;

  const moves = lines
    .filter((line) => line.difference !== 0)
    .map(({ productId, difference, countedAt }) => ({
      storeId,
      productId,
      delta: difference,
      reason: 'stocktake',
      refId: id,
      at: countedAt,
      employeeId: actor.employeeId,
    }));
  const current = lines.filter((line) => !line.superseded);
  await applyMoves(trx, locks, moves, services.now());
  await markCounted(trx, locks, stocktake, current, services.now());
  await trx
    .insertInto('stocktakeReviews')
    .values({ storeId, stocktakeId: id, lines: JSON.stringify(lines) })
    .execute();
  const changes = { counted: [null, lines.length], delta: [null, sumBy(moves, (move) => move.delta)] };
  await writeAudit(trx, services, actor, [{ subject: 'stocktake', subjectId: id, label: name, storeId, changes }]);
  return moves.map((move) => move.productId);
}

/** Ends a stocktake as `confirmed` or `cancelled`, once. With `version`, only if no count has come since that review. */
export async function closeStocktake(services, actor, id, status, { version } = {}) {
  const finishReview =
    status === 'confirmed' && (await prepareReview(services, await requireStocktake(services.db, actor, id)));
  return changeStocktake(services, actor, id, async (trx, locks, stocktake) => {
    if (stocktake.status === status) return null;
    requireOpen(stocktake);
    if ((version ?? stocktake.version) !== stocktake.version)
      throw conflict('counts_changed', 'More counts have arrived. Review them first.');
    const productIds = finishReview
      ? await correctStock(trx, services, actor, locks, stocktake, await finishReview(trx, stocktake))
      : [];
    return { fields: { status, closedAt: services.now(), closedBy: actor.employeeId }, productIds };
  });
}
