// Works out a fold without writing, so that on SQLite it runs in a worker. A cell is a short stack of chunks: new sums
// go on top, and absorb the chunks of about their own size. So a sale never rewrites a whole month of products.
import { setImmediate } from 'node:timers/promises';
import { groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { forKeys } from '../../database/bulk.js';
import { cellsHolding } from './cells.js';
import { DIMENSIONS, factsIn, spread } from './facts.js';
import { foldCount } from './foldLock.js';
import { numberKeys } from './keys.js';
import { createTally } from './tally.js';

const MOST_DELTAS = 10_000;
const MOST_LINES = 100_000;
const GROWTH = 3;
const ALWAYS_ABSORBED_SIZE = 1000;
const CHUNKS_BETWEEN_PAUSES = 200;

async function oldestDeltas(db) {
  const inOrder = db.selectFrom('totalDeltas').orderBy('storeId').orderBy('seq').limit(MOST_DELTAS);
  const sizes = await inOrder.select(['storeId', 'seq', 'lineCount']).execute();
  let lines = 0;
  const last = sizes.find(({ lineCount }) => (lines += lineCount) >= MOST_LINES) ?? sizes.at(-1);
  if (!last) return { deltas: [], isLast: true };
  const upToLast = inOrder.selectAll().where(sql`("storeId", seq) <= (${last.storeId}, ${last.seq})`);
  return { deltas: await upToLast.execute(), isLast: lines < MOST_LINES && sizes.length < MOST_DELTAS };
}

function keysIn(facts) {
  const keys = new Set();
  for (const dimension of DIMENSIONS) for (const fact of facts) spread(fact, dimension, (key) => keys.add(key));
  return keys;
}

function chunkOf(tally, fill) {
  const chunk = { size: 0 };
  for (const dimension of DIMENSIONS) {
    fill(dimension);
    chunk[dimension] = tally.pack(dimension);
    chunk.size += chunk[dimension].length;
  }
  return chunk;
}

/** A map from each cell to its new chunks: one for each store and day in it. */
function chunksByCell(facts, numberOf, tally) {
  const add = (key, sums) => tally.add(numberOf(key), sums);
  const byCell = new Map();
  for (const own of Object.values(groupBy(facts, (fact) => fact.store + fact.day))) {
    const chunk = chunkOf(tally, (dimension) => own.forEach((fact) => spread(fact, dimension, add)));
    for (const cell of cellsHolding(own[0].store, own[0].day))
      (byCell.get(cell) ?? byCell.set(cell, []).get(cell)).push(chunk);
  }
  return byCell;
}

function depthFor(stack, addedSize) {
  let depth = stack.length;
  for (let size = addedSize; depth > 0; depth -= 1) {
    const below = stack[depth - 1].size;
    if (below > Math.max(GROWTH * size, ALWAYS_ABSORBED_SIZE)) break;
    size += below;
  }
  return depth;
}

/** Where each cell's new chunk goes, as `[depth, cells]` pairs. It replaces whatever lies at that depth and above. */
async function placeChunks(db, byCell) {
  const stored = await forKeys(byCell.keys(), (cells) =>
    db.selectFrom('totalChunks').select(['cell', 'size']).where('cell', 'in', cells).orderBy('cell').orderBy('depth'),
  );
  const stacks = groupBy(stored, (chunk) => chunk.cell);
  const depthOf = (cell) =>
    depthFor(
      stacks[cell] ?? [],
      sumBy(byCell.get(cell), (chunk) => chunk.size),
    );
  return Object.entries(groupBy([...byCell.keys()], depthOf)).map(([depth, cells]) => [Number(depth), cells]);
}

export const chunksFrom = (query, depth, cells) => query.where('cell', 'in', cells).where('depth', '>=', depth);

/** Null when nothing is waiting. The plan holds only if no other fold lands after `foldsBefore`. */
export async function planFold(db) {
  const foldsBefore = await foldCount(db);
  const { deltas, isLast } = await oldestDeltas(db);
  if (deltas.length === 0) return null;
  const facts = deltas.flatMap(factsIn);
  const { numberOf, newKeys, highest } = await numberKeys(db, keysIn(facts));
  const tally = createTally(highest);
  const byCell = chunksByCell(facts, numberOf, tally);
  const places = await placeChunks(db, byCell);

  const chunks = [];
  for (const [depth, cells] of places) {
    const absorbed = await forKeys(cells, (some) => chunksFrom(db.selectFrom('totalChunks').selectAll(), depth, some));
    for (const chunk of absorbed) byCell.get(chunk.cell).push(chunk);
    for (const cell of cells) {
      const parts = byCell.get(cell);
      const fill = (dimension) => parts.forEach((part) => tally.addPacked(dimension, part[dimension]));
      chunks.push({ cell, depth, ...(parts.length === 1 ? parts[0] : chunkOf(tally, fill)) });
      if (chunks.length % CHUNKS_BETWEEN_PAUSES === 0) await setImmediate();
    }
  }
  // A store's deltas commit in the order of their numbers, so its latest stands for all before it.
  const folded = [...new Map(deltas.map(({ storeId, seq }) => [storeId, seq]))];
  return { foldsBefore, isLast, folded, newKeys, places, chunks };
}
