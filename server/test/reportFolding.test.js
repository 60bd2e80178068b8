import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { range, sumBy } from 'es-toolkit';
import { foldTotals } from '../src/features/reports/fold.js';
import { openServices } from '../src/services.js';
import { startChain } from './support/chain.js';
import { POSTGRES_URL } from './support/database.js';
import { madeAt } from './support/trading.js';

/** On SQLite a real file, so that reads and fold plans run in workers. On PostgreSQL, a second set of connections. */
async function startWithFolder(t) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pos-totals-'));
  const chain = await startChain(null, POSTGRES_URL ? undefined : { databaseFile: path.join(directory, 'pos.db') });
  const folder = POSTGRES_URL ? await openServices(chain.services.config) : chain.services;
  t.after(async () => {
    if (POSTGRES_URL) await folder.close();
    await chain.close();
    await rm(directory, { recursive: true });
  });
  return { ...chain, folder };
}

test('every acknowledged sale counts exactly once while rival folds run', async (t) => {
  const { admin, home, addProduct, services, folder } = await startWithFolder(t);
  const products = await Promise.all(range(3).map(() => addProduct({ price: 100 })));
  for (const count of range(1, 31)) {
    await home.register.sell([products[count % 3]], madeAt(`2026-0${1 + (count % 9)}-15`));
    const report = () => admin.get('/reports?from=2026-01-02&to=2026-12-30&groupBy=product');
    const [early, , , late] = await Promise.all([report(), foldTotals(folder), foldTotals(services), report()]);
    for (const { rows, totals } of [early, late]) {
      assert.deepEqual([totals.transactions, sumBy(rows, (row) => row.total)], [count, 100 * count]);
    }
  }
  assert.deepEqual(await services.db.selectFrom('totalDeltas').selectAll().execute(), []);
});
