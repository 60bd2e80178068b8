import { conflict } from '@pos/domain/refusal';
import { maxBy, sumBy } from 'es-toolkit';
import { insertRows, upsertRows } from '../../database/bulk.js';
import { writeAudit } from '../audit/trail.js';
import { applyMoves } from '../stock/moves.js';
import { changeStocktake, requireOpen } from './count.js';
import { compareWithBook } from './review.js';

/** Tells `applyMoves` when each product was counted, so that it can offset the moves that arrive late. */
async function markCounted(trx, locks, { storeId, id: stocktakeId }, lines, nowMs) {
  if (lines.length === 0) return;
  const lock = locks.get(storeId);
  const blank = { storeId, stocktakeId, qty: 0, updatedAt: nowMs, seq: lock.seq };
  const levels = lines.map(({ productId, countedAt }) => ({ ...blank, productId, countedAt }));
  await upsertRows(trx, 'stockLevels', levels, ['storeId', 'productId'], {
    countedAt: 'replace',
    stocktakeId: 'replace',
  });
  const countedAt = Math.max(lock.countedAt ?? 0, maxBy(lines, (line) => line.countedAt).countedAt);
  await trx.updateTable('storeCounters').set({ countedAt }).where('storeId', '=', storeId).execute();
}

async function correctStock(trx, services, actor, locks, stocktake) {
  const { storeId, id, name } = stocktake;
  const lines = await compareWithBook(trx, stocktake);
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
  await insertRows(
    trx,
    'stocktakeLines',
    lines.map(({ name, code, ...line }) => ({
      ...line,
      storeId,
      stocktakeId: id,
      superseded: Number(line.superseded),
    })),
  );
  const changes = { counted: [null, lines.length], delta: [null, sumBy(moves, (move) => move.delta)] };
  await writeAudit(trx, services, actor, [{ subject: 'stocktake', subjectId: id, label: name, storeId, changes }]);
  return moves.map((move) => move.productId);
}

/** Ends a stocktake as `confirmed` or `cancelled`, once. With `version`, only if no count has come since that review. */
export const closeStocktake = (services, actor, id, status, { version } = {}) =>
  changeStocktake(services, actor, id, async (trx, locks, stocktake) => {
    if (stocktake.status === status) return null;
    requireOpen(stocktake);
    if ((version ?? stocktake.version) !== stocktake.version)
      throw conflict('counts_changed', 'More counts have arrived. Review them first.');
    const productIds = status === 'confirmed' ? await correctStock(trx, services, actor, locks, stocktake) : [];
    return { fields: { status, closedAt: services.now(), closedBy: actor.employeeId }, productIds };
  });
