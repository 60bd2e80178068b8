import { keyBy, sortBy } from 'es-toolkit';
import { forKeys, insertRows, upsertRows } from '../../database/bulk.js';
import { aliasesOf } from './products.js';

const SEEN_BY_A_COUNT = new Set(['sale', 'return', 'in', 'out']);

export const levelKey = ({ storeId, productId }) => `${storeId} ${productId}`;

/** A move that happened before a confirmed count is already in that count, so when it arrives late it is offset. */
async function offsetsForCounts(trx, locks, moves) {
  const late = moves.filter(
    (move) => SEEN_BY_A_COUNT.has(move.reason) && move.at <= (locks.get(move.storeId).countedAt ?? -Infinity),
  );
  const aliases = await aliasesOf(
    trx,
    late.map((move) => move.productId),
  );
  const levels = await forKeys([...aliases.keys()], (productIds) =>
    trx
      .selectFrom('stockLevels')
      .select(['storeId', 'productId', 'countedAt', 'stocktakeId'])
      .where('storeId', 'in', [...new Set(late.map((move) => move.storeId))])
      .where('productId', 'in', productIds)
      .where('countedAt', 'is not', null),
  );
  const latestCounts = keyBy(sortBy(levels, ['countedAt']), ({ storeId, productId }) =>
    levelKey({ storeId, productId: aliases.get(productId) }),
  );
  return late.flatMap(({ storeId, productId, delta, at }) => {
    const count = latestCounts[levelKey({ storeId, productId })];
    return at <= count?.countedAt
      ? [{ storeId, productId, delta: -delta, reason: 'stocktake', refId: count.stocktakeId, at: count.countedAt }]
      : [];
  });
}

/**
 * The only way that stock changes, so a level always equals the sum of its moves. `locks` comes from `lockStores`.
 * A move is `{storeId, productId, delta, reason, refId, at}`, with an optional `employeeId` and `note`. Its reason is
 * `sale`, `return`, `in`, `out`, `adjust`, `stocktake` or `merge`, and `refId` names the cause.
 */
export async function applyMoves(trx, locks, moves, nowMs) {
  const levels = new Map();
  const rows = [...moves, ...(await offsetsForCounts(trx, locks, moves))].map((move) => {
    const { storeId, productId, delta, reason, refId, at } = move;
    const { employeeId = null, note = null, unitPrice = null, rateBp = null, amount = null } = move;
    const lock = locks.get(storeId);
    const key = levelKey(move);
    if (!levels.has(key)) levels.set(key, { storeId, productId, qty: 0, updatedAt: nowMs, seq: lock.seq });
    levels.get(key).qty += delta;
    lock.movesMade = (lock.movesMade ?? 0) + 1;
    const { seq, movesMade: position } = lock;
    return { storeId, productId, seq, position, delta, reason, refId, at, employeeId, note, unitPrice, rateBp, amount };
  });
  await insertRows(trx, 'stockMoves', rows);
  await upsertRows(trx, 'stockLevels', [...levels.values()], ['storeId', 'productId'], {
    qty: 'add',
    updatedAt: 'replace',
    seq: 'replace',
  });
}

/** When queued work happened. A clock that runs ahead cannot date it in the future. */
export const happenedAt = (instant, nowMs) => (instant ? Math.min(Date.parse(instant), nowMs) : nowMs);
