import { isOpen, NOTHING_PENDING, PENDING_KINDS, pendingOf, STATUS_OF_STAGE, storesOf } from '@pos/domain/instructions';
import { notFound } from '@pos/domain/refusal';
import { mapValues } from 'es-toolkit';
import { sql } from 'kysely';
import { forKeys, upsertRows } from '../../database/bulk.js';
import { storeTopics } from '../live/topics.js';
import { levelKey } from '../stock/moves.js';

export const fromRow = ({ doc }) => JSON.parse(doc);

export const findInstructions = async (db, ids) => {
  const rows = await forKeys(ids, (some) =>
    db.selectFrom('instructions').select('doc').where('id', 'in', some).whereRef('storeId', '=', 'toStoreId'),
  );
  return rows.map(fromRow);
};

export async function requireInstruction(db, actor, id) {
  const [instruction] = await findInstructions(db, [id]);
  if (!instruction) throw notFound('instruction');
  const storeIds = storesOf(instruction);
  actor.scope(storeIds.find((storeId) => actor.reaches(storeId)) ?? storeIds[0]);
  return instruction;
}

async function addToPending(trx, changes) {
  const sums = new Map();
  for (const { storeId, productId, kind, qty } of changes) {
    const key = levelKey({ storeId, productId });
    if (!sums.has(key)) sums.set(key, { storeId, productId, ...NOTHING_PENDING });
    sums.get(key)[kind] += qty;
  }
  const merges = mapValues(NOTHING_PENDING, () => 'add');
  await upsertRows(trx, 'stockPending', [...sums.values()], ['storeId', 'productId'], merges);
  await forKeys(
    changes.filter((change) => change.qty < 0).map((change) => change.storeId),
    (storeIds) =>
      PENDING_KINDS.reduce(
        (query, kind) => query.where(kind, '=', sql.lit(0)),
        trx.deleteFrom('stockPending').where('storeId', 'in', storeIds),
      ),
  );
}

/**
 * Stores instructions in each of their stores, and returns the topics to publish. Each keeps what it has added to
 * `stockPending`, so that exactly that is taken away again, even after its products have been merged.
 */
export async function saveInstructions(trx, locks, instructions, products) {
  const saved = instructions.map((instruction) => ({ ...instruction, pending: pendingOf(instruction, products) }));
  const rows = saved.flatMap((instruction) => {
    const { id, slipNo, type, toStoreId, stage, at } = instruction;
    const state = {
      status: STATUS_OF_STAGE[stage],
      open: Number(isOpen(instruction)),
      doc: JSON.stringify(instruction),
    };
    const shared = { id, slipNo, type, toStoreId, at: Date.parse(at), ...state };
    return storesOf(instruction).map((storeId) => ({ storeId, seq: locks.get(storeId).seq, ...shared }));
  });
  await upsertRows(trx, 'instructions', rows, ['storeId', 'id'], {
    status: 'replace',
    open: 'replace',
    doc: 'replace',
    seq: 'replace',
  });
  await addToPending(trx, [
    ...instructions.flatMap(({ pending = [] }) => pending.map((line) => ({ ...line, qty: -line.qty }))),
    ...saved.flatMap(({ pending }) => pending),
  ]);
  return storeTopics(
    [...locks.keys()],
    [...products.values()].map((product) => product.id),
  );
}
