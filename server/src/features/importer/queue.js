// One transaction over a whole file would stop every sale on SQLite, and hold the stores' locks on PostgreSQL. So a
// checked file is saved in batches, accepted by one small write, and then applied a batch at a time. Before that write
// nothing has changed. After it every batch is applied, if need be after a restart.
import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@pos/domain/days';
import { chunk } from 'es-toolkit';
import { insertRows } from '../../database/bulk.js';
import { newId } from '../../ids.js';
import { IMPORT_KINDS } from './kinds.js';

const BATCHES_PER_WRITE = 10;

export async function acceptImport({ db, now }, { employeeId, storeId }, { batches, ...details }) {
  const id = newId();
  const rows = batches.map((items, position) => ({ importId: id, position, at: now(), items }));
  for (const some of chunk(rows, BATCHES_PER_WRITE)) {
    await insertRows(db, 'importBatches', some);
    await setImmediate();
  }
  await insertRows(db, 'imports', [{ id, ...details, employeeId, storeId, at: now(), doneCount: 0 }]);
}

async function nextBatch(db) {
  const open = await db
    .selectFrom('imports')
    .selectAll()
    .whereRef('doneCount', '<', 'rowCount')
    .orderBy('at')
    .orderBy('id')
    .executeTakeFirst();
  if (!open) return null;
  const ofImport = db.selectFrom('importBatches').select(['position', 'items']).where('importId', '=', open.id);
  const batch = await ofImport.orderBy('position').limit(1).executeTakeFirst();
  // Another API process has just applied its last batch.
  return batch ? { ...open, ...batch, items: JSON.parse(batch.items) } : nextBatch(db);
}

/** False if another API process applied the batch first. */
async function claim(trx, { id, position, items }) {
  const removal = trx.deleteFrom('importBatches').where('importId', '=', id).where('position', '=', position);
  if ((await removal.executeTakeFirst()).numDeletedRows === 0n) return false;
  await trx
    .updateTable('imports')
    .set((eb) => ({ doneCount: eb('doneCount', '+', items.length) }))
    .where('id', '=', id)
    .execute();
  return true;
}

/** `drain` resolves once every accepted import is applied, oldest first. */
export function createApplier(services) {
  const { db, directory, now } = services;
  let turn = Promise.resolve();
  let isClosed = false;

  async function applyBatches(live) {
    for (let batch; !isClosed && (batch = await nextBatch(db));) {
      const { id: importId, kind, employeeId, storeId, items } = batch;
      await directory.catchUp(db);
      const actor = { employeeId, storeId };
      await IMPORT_KINDS[kind].apply(
        { ...services, live },
        { importId, actor, items, claim: (trx) => claim(trx, batch) },
      );
      await setImmediate();
    }
  }

  /** Hints wait for the end, or every register in the chain would sync after each batch. */
  async function applyAccepted() {
    const topics = new Set();
    try {
      await applyBatches({ publish: (more) => more.forEach((topic) => topics.add(topic)) });
    } finally {
      if (topics.size > 0) services.live.publish([...topics]);
    }
  }

  const dropAbandoned = () =>
    db
      .deleteFrom('importBatches')
      .where('at', '<', now() - DAY_MS)
      .where('importId', 'not in', db.selectFrom('imports').select('id'))
      .execute();

  const inTurn = (work) => (turn = turn.then(work, work));

  return {
    drain: () => inTurn(applyAccepted),
    resume: () => inTurn(() => applyAccepted().then(dropAbandoned)),
    async close() {
      isClosed = true;
      await Promise.allSettled([turn]);
    },
  };
}
