import { conflict, notFound } from '@pos/domain/refusal';
import { insertRows } from '../../database/bulk.js';
import { isFirstTime, lockStores } from '../../database/counters.js';
import { newId } from '../../ids.js';
import { storeTopics } from '../live/topics.js';
import { requireMaster } from '../masters/references.js';
import { resolveProducts } from '../products/find.js';
import { happenedAt } from '../stock/moves.js';
import { requireKnown } from '../stock/products.js';

const findStocktake = (db, id) => db.selectFrom('stocktakes').selectAll().where('id', '=', id).executeTakeFirst();

export async function requireStocktake(db, actor, id) {
  const stocktake = await findStocktake(db, id);
  if (!stocktake) throw notFound('stocktake');
  actor.scope(stocktake.storeId);
  return stocktake;
}

export function requireOpen({ status }) {
  if (status !== 'open') throw conflict('stocktake_closed', `This stocktake has been ${status}.`);
}

/** Runs `change(trx, locks, stocktake)` with the store locked. It gives `{fields, productIds}`, or nothing to do. */
export async function changeStocktake({ db, live }, actor, id, change) {
  const { storeId } = await requireStocktake(db, actor, id);
  const { stocktake, productIds } = await db.transaction().execute(async (trx) => {
    const locks = await lockStores(trx, [storeId]);
    const before = await findStocktake(trx, id);
    const changed = await change(trx, locks, before);
    const fields = { ...changed?.fields, seq: locks.get(storeId).seq };
    await trx.updateTable('stocktakes').set(fields).where('storeId', '=', storeId).where('id', '=', id).execute();
    return { stocktake: { ...before, ...fields }, productIds: changed?.productIds };
  });
  live.publish(storeTopics([storeId], productIds));
  return stocktake;
}

/** Every count that has arrived. Those beyond a closed stocktake's `version` came too late. */
export async function countsReceived(db, { storeId, id }) {
  const { last } = await db
    .selectFrom('stocktakeCounts')
    .select(db.fn.max('position').as('last'))
    .where('storeId', '=', storeId)
    .where('stocktakeId', '=', id)
    .executeTakeFirst();
  return last ?? 0;
}

/** Gives the number of counts that the stocktake now has. */
async function appendCounts(trx, { storeId, id }, { deviceId, employeeId }, lines) {
  const productIds = lines.map((line) => line.productId);
  requireKnown(await resolveProducts(trx, productIds), lines);
  const received = await countsReceived(trx, { storeId, id });
  const rows = lines.map(({ productId, qty, at, recount = false }, index) => ({
    storeId,
    stocktakeId: id,
    position: received + index + 1,
    productId,
    qty,
    recount: Number(recount),
    at,
    deviceId,
    employeeId,
  }));
  await insertRows(trx, 'stocktakeCounts', rows);
  return received + rows.length;
}

export async function openStocktake({ db, directory, live, now }, actor, body) {
  const { id = newId(), storeId = actor.storeId, name, counts } = body;
  actor.scope(requireMaster(directory, 'stores', storeId, 'storeId').id);
  const opened = await db.transaction().execute(async (trx) => {
    const { seq } = (await lockStores(trx, [storeId])).get(storeId);
    if (await findStocktake(trx, id)) return { stocktake: await requireStocktake(trx, actor, id), isNew: false };
    const at = now();
    const countedAt = happenedAt(body.at, at);
    const lines = Object.entries(counts).map(([productId, qty]) => ({ productId, qty, at: countedAt }));
    const version = await appendCounts(trx, { storeId, id }, actor, lines);
    const stocktake = {
      storeId,
      id,
      name,
      status: 'open',
      version,
      at,
      openedSeq: seq,
      createdBy: actor.employeeId,
      seq,
    };
    await trx.insertInto('stocktakes').values(stocktake).execute();
    return { stocktake, isNew: true };
  });
  live.publish(storeTopics([storeId]));
  return opened;
}

export const addCounts = (services, actor, id, body) =>
  changeStocktake(services, actor, id, async (trx, locks, stocktake) => {
    if (!(await isFirstTime(trx, stocktake.storeId, `${id}:${body.id}`))) return null;
    // A queued count is kept even when it is too late, since a refusal would stay on its register for good.
    if (actor.tokenKind !== 'register') requireOpen(stocktake);
    const nowMs = services.now();
    const lines = body.lines.map((line) => ({ ...line, at: happenedAt(line.at ?? body.at, nowMs) }));
    const version = await appendCounts(trx, stocktake, actor, lines);
    return stocktake.status === 'open' ? { fields: { version } } : null;
  });
