import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GROUPINGS } from '@pos/domain/reportSchemas';
import { range, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { foldTotals } from '../src/features/reports/fold.js';
import { startChain } from './support/chain.js';
import { madeAt } from './support/trading.js';

const EVER = 'from=2023-01-01&to=2032-12-31';
const column = (rows, name) => rows.map((row) => row[name]);
const parsed = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test("a manager never gets another store's figures, nor any cost", async (t) => {
  const { admin, home, addStore, addStaff, addProduct } = await startChain(t);
  const other = await addStore('B');
  await home.register.sell([await addProduct({ price: 10_800, cost: 7319 })]);
  await other.register.sell([await addProduct({ price: 55_555 })]);
  const manager = await addStaff('manager');
  const paths = GROUPINGS.flatMap((by) =>
    ['', '/export'].map((end) => `/reports${end}?${EVER}&compare=true&groupBy=${by}`),
  );
  for (const path of [...paths, `/reports/journal?${EVER}`]) {
    const { text } = await manager.send('GET', path);
    assert.match(text, /10800/, path);
    assert.doesNotMatch(text, /\b(55555|66355|7319|2681|cost|margin)\b|原価/, path);
    assert.equal((await manager.send('GET', `${path}&storeId=${other.id}`)).status, 403, path);
  }
  const { totals } = await admin.get(`/reports?${EVER}`);
  assert.deepEqual([totals.cost, totals.margin, totals.uncosted], [7319, 2681, 51_440]);
  const { rows } = await admin.get(`/reports?${EVER}&groupBy=product`);
  assert.deepEqual(column(rows, 'margin'), [null, 2681]);
});

test('a sale at 08:30 on 1 April in Tokyo is in that day and the 08:00 band', async (t) => {
  const { admin, home, addProduct } = await startChain(t);
  await home.register.sell([await addProduct()], { at: '2026-03-31T23:30:00.000Z' });
  const keys = async (by) => column((await admin.get(`/reports?${EVER}&groupBy=${by}`)).rows, 'key');
  assert.deepEqual([await keys('day'), await keys('month'), await keys('hour')], [['2026-04-01'], ['2026-04'], [8]]);
});

test('shares of 50, 25, 15 and 10% are A, B, B and C, and a product that was all returned is C', async (t) => {
  const { admin, home, addProduct } = await startChain(t);
  for (const price of [1500, 5000, 1000, 2500]) await home.register.sell([await addProduct({ price })]);
  const sale = await home.register.sell([await addProduct({ price: 9000 })]);
  await home.register.post('/sales', home.register.refund(sale, [{ lineIndex: 0, qty: 1 }]));
  const { rows, totals } = await admin.get(`/reports?${EVER}&groupBy=product`);
  assert.deepEqual(column(rows, 'abc'), [...'ABBCC']);
  assert.deepEqual([totals.total, totals.transactions, totals.returns, totals.refunded], [10_000, 5, 1, 9000]);
});

test('year on year compares whole Februaries, and a budget shared by day adds up exactly', async (t) => {
  const { admin, home, addProduct, services } = await startChain(t);
  const tea = await addProduct({ price: 100 });
  for (const [date, qty] of [
    ['2023-02-28', 1],
    ['2024-02-28', 2],
    ['2024-02-29', 4],
    ['2025-02-28', 8],
  ]) {
    await home.register.sell([[tea, qty]], madeAt(date));
  }
  await services.db.insertInto('budgets').values({ storeId: home.id, month: '2025-02', amount: 1_000_003 }).execute();
  const compared = (from, to, by) => admin.get(`/reports?from=${from}&to=${to}&groupBy=${by}&compare=true`);
  for (const by of GROUPINGS) {
    const { rows, totals } = await compared('2025-02-01', '2025-02-28', by);
    assert.deepEqual([totals.total, totals.lastYear, totals.budget], [800, 600, 1_000_003]);
    if ('budget' in rows[0])
      assert.equal(
        sumBy(rows, (row) => row.budget),
        1_000_003,
        by,
      );
    assert.equal(
      sumBy(rows, (row) => row.lastYear),
      ['day', 'week'].includes(by) ? 200 : 600,
      by,
    );
  }
  assert.deepEqual(column((await compared('2024-02-28', '2024-03-01', 'day')).rows, 'lastYear'), [100, 100, 0]);
});

test('a renamed product has its new name in the next report', async (t) => {
  const { admin, home, addProduct } = await startChain(t);
  const tea = await addProduct({ name: '緑茶' });
  await home.register.sell([tea]);
  const names = async () => column((await admin.get(`/reports?${EVER}&groupBy=product`)).rows, 'name');
  assert.deepEqual(await names(), ['緑茶']);
  await admin.patch(`/products/${tea.id}`, { name: '煎茶' });
  assert.deepEqual(await names(), ['煎茶']);
});

test('sums beyond 32 bits survive folding, in both signs', async (t) => {
  const { admin, home, addProduct, services } = await startChain(t);
  const gem = await addProduct({ price: 99_999_999 });
  for (const sale of range(50).map(() => home.register.sale([gem], madeAt('2026-05-01')))) {
    const refund = home.register.refund(sale, [{ lineIndex: 0, qty: 1 }], madeAt('2026-05-02'));
    await home.register.post('/sales', { records: [sale, refund] });
  }
  await foldTotals(services);
  assert.deepEqual(column((await admin.get(`/reports?${EVER}`)).rows, 'total'), [4_999_999_950, -4_999_999_950]);
});

test('exports keep text as text, and the journal adds up across its pages', async (t) => {
  const { admin, home, addProduct } = await startChain(t);
  const product = await addProduct({ code: '0012345678905', name: '=髙級茶', price: 220 });
  const sales = range(400).map(() => home.register.sale([[product, 2]], madeAt('2026-05-01')));
  const refund = home.register.refund(sales[0], [{ lineIndex: 0, qty: 1 }], madeAt('2026-05-02'));
  await home.register.post('/sales', { records: [...sales, refund] });

  const report = await admin.get(`/reports/export?${EVER}&groupBy=product`);
  assert.ok(report.startsWith('\uFEFF商品名,コード,ABC,'));
  assert.ok(report.includes(`"'=髙級茶",'0012345678905,A,175780,`));
  const lines = parsed(await admin.get(`/reports/journal?${EVER}&lang=en`));
  assert.deepEqual([lines.length, sumBy(lines, (line) => Number(line['Sales with tax']))], [401, 175_780]);
  const { Kind, Quantity, Product, 'Original receipt': original } = lines.at(-1);
  assert.deepEqual([Kind, Quantity, Product, original], ['Return', '-1', "'=髙級茶", sales[0].receiptNo]);
});

test('a backwards period, an unknown grouping and an endless comparison are refused', async (t) => {
  const { admin } = await startChain(t);
  for (const query of [
    'from=2026-02-01&to=2026-01-01',
    `${EVER}&groupBy=colour`,
    'from=1900-01-01&to=2026-01-01&compare=true',
  ]) {
    assert.equal((await admin.send('GET', `/reports?${query}`)).status, 422, query);
  }
});
