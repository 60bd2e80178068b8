import { randomBytes } from 'node:crypto';
import { toInstant } from '@pos/domain/days';
import { productIdsOf, storesOf } from '@pos/domain/instructions';
import { readableCode } from '@pos/domain/receiptNumbers';
import { conflict } from '@pos/domain/refusal';
import { forKeys } from '../../database/bulk.js';
import { lockStores } from '../../database/counters.js';
import { newId } from '../../ids.js';
import { requireMaster } from '../masters/references.js';
import { describeProducts, requireKnown } from '../stock/products.js';
import { findInstructions, saveInstructions } from './rows.js';

const SLIP_RANDOM_BYTES = 6;

async function unusedSlipNumbers(trx, count) {
  const numbers = new Set();
  while (numbers.size < count) {
    while (numbers.size < count) numbers.add(`SLIP-${readableCode(randomBytes(SLIP_RANDOM_BYTES))}`);
    const taken = await forKeys(numbers, (some) =>
      trx.selectFrom('instructions').select('slipNo').where('slipNo', 'in', some),
    );
    for (const { slipNo } of taken) numbers.delete(slipNo);
  }
  return [...numbers];
}

/** A closed store may still send its goods away. */
function checkStores(directory, actor, { fromStoreId, toStoreId }) {
  if (fromStoreId) actor.scope(requireMaster(directory, 'stores', fromStoreId, 'fromStoreId').id);
  const destination = requireMaster(directory, 'stores', toStoreId, 'toStoreId');
  actor.scope(toStoreId);
  if (!destination.open) throw conflict('destination_closed', `${destination.name} is closed.`, { field: 'toStoreId' });
}

/** Issues all of the drafts or none. Sending the same ids again gives what they made before. */
async function issueAll({ db, directory, live, now }, actor, drafts) {
  for (const draft of drafts) checkStores(directory, actor, draft);
  const { topics = [], ...result } = await db.transaction().execute(async (trx) => {
    const locks = await lockStores(trx, drafts.flatMap(storesOf));
    const earlier = await findInstructions(
      trx,
      drafts.map((draft) => draft.id),
    );
    if (earlier.length > 0) return { instructions: requireRepeat(earlier, drafts), isNew: false };

    const slipNumbers = await unusedSlipNumbers(trx, drafts.length);
    const start = { stage: 'issued', steps: [], createdBy: actor.employeeId, at: toInstant(now()) };
    const instructions = drafts.map((draft, index) => ({ ...draft, ...start, slipNo: slipNumbers[index] }));
    const products = await describeProducts(trx, instructions.flatMap(productIdsOf));
    for (const { lines } of drafts) requireKnown(products, lines);
    return { instructions, isNew: true, topics: await saveInstructions(trx, locks, instructions, products) };
  });
  live.publish(topics);
  return result;
}

function requireRepeat(earlier, drafts) {
  const gist = ({ id, fromStoreId, toStoreId, lines }) => JSON.stringify([id, fromStoreId, toStoreId, lines]);
  const byGist = new Map(earlier.map((instruction) => [gist(instruction), instruction]));
  const repeated = drafts.map((draft) => byGist.get(gist(draft)));
  if (repeated.includes(undefined)) throw conflict('already_issued', 'That id has issued something else.');
  return repeated;
}

export function issueOne(services, actor, { id = newId(), type, fromStoreId, toStoreId, supplier, note, lines }) {
  const source = type === 'order' ? { fromStoreId: null, supplier: supplier || null } : { fromStoreId, supplier: null };
  return issueAll(services, actor, [{ id, type, ...source, toStoreId, note: note || null, lines }]);
}

export function distribute(services, actor, { id = newId(), fromStoreId, note, targets }) {
  const shared = { type: 'transfer', fromStoreId, supplier: null, note: note || null };
  const drafts = targets.map((target, index) => ({ id: `${id}-${index + 1}`, ...shared, ...target }));
  return issueAll(services, actor, drafts);
}
