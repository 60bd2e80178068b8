import { setTimeout } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { forKeys, insertRows } from '../../database/bulk.js';
import { lockCounter } from '../../database/counters.js';
import { foldCount, whileNobodyReads } from './foldLock.js';
import { chunksFrom } from './foldPlan.js';

const PLANNER = new URL('./foldPlan.js', import.meta.url).href;
const PAUSE_MS = 1000;
const STORES_PER_DELETE = 100;

async function deleteDeltas(trx, folded) {
  for (const some of chunk(folded, STORES_PER_DELETE)) {
    const ranges = some.map(([storeId, seq]) => sql`("storeId" = ${storeId} and seq <= ${seq})`);
    await trx
      .deleteFrom('totalDeltas')
      .where(sql.join(ranges, sql` or `))
      .execute();
  }
}

/** False when another process folded first, and so the plan is out of date. */
async function applyFold(trx, { foldsBefore, folded, newKeys, places, chunks }) {
  if ((await foldCount(trx)) !== foldsBefore) return false;
  await lockCounter(trx, 'totals');
  await deleteDeltas(trx, folded);
  await insertRows(trx, 'totalKeys', newKeys);
  for (const [depth, cells] of places)
    await forKeys(cells, (some) => chunksFrom(trx.deleteFrom('totalChunks'), depth, some));
  await insertRows(trx, 'totalChunks', chunks);
  return true;
}

async function foldOnce({ db, read }) {
  const plan = await read(PLANNER, 'planFold');
  if (!plan) return 'done';
  if (!(await whileNobodyReads(db, (trx) => applyFold(trx, plan)))) return 'overtaken';
  return plan.isLast ? 'done' : 'more';
}

/** Folds every waiting delta into the cells. Reports are exact without it: it only keeps them quick. */
export async function foldTotals(services) {
  while ((await foldOnce(services)) !== 'done');
}

/** Folds about once a second, and without a pause while there is a backlog. Returns the function that stops it. */
export function keepFolding(services, onError) {
  const stopping = new AbortController();
  const pause = () => setTimeout(PAUSE_MS, null, { signal: stopping.signal, ref: false }).catch(() => {});
  const loop = (async () => {
    await pause();
    while (!stopping.signal.aborted) if ((await foldOnce(services).catch(onError)) !== 'more') await pause();
  })();
  return () => {
    stopping.abort();
    return loop;
  };
}
