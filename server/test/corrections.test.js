import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@pos/domain/days';
import { startChain } from './support/chain.js';
import { emergencyWork } from './support/emergency.js';

const ALL_TIME = 'from=2020-01-01&to=2099-12-31';

async function start(t) {
  const chain = await startChain(t);
  const corrections = (more = '') => chain.admin.get(`/corrections?${ALL_TIME}${more}`);
  return { chain, a: chain.home, b: await chain.addStore('B'), corrections, ...emergencyWork(chain) };
}

const summary = ({ items }) =>
  items.map(({ qty, unitPrice, finalPrice, priceDifference }) => [qty, unitPrice, finalPrice, priceDifference]);

test('once completed, the sales rung at another price are listed with the difference, net of returns', async (t) => {
  const { a, b, register, complete, corrections } = await start(t);
  const [inA, inB] = [await register(a, { price: 300 }), await register(b, { price: 320 })];
  const sale = await a.register.sell([[inA, 3]], { at: '2026-05-01T01:00:00Z' });
  await b.register.sell([inB]);
  assert.deepEqual((await corrections()).items, []);

  await complete(inA, { price: 320 });
  await a.register.post('/sales', a.register.refund(sale, [{ lineIndex: 0, qty: 1 }]));

  const list = await corrections();
  assert.deepEqual(summary(list), [
    [-1, 300, 320, 20],
    [3, 300, 320, -60],
  ]);
  assert.deepEqual(list.totals, { count: 2, priceDifference: -40, taxDifference: 0 });
  assert.equal(list.items[1].receiptNo, sale.receiptNo);
  assert.deepEqual((await corrections(`&storeId=${b.id}`)).items, []);
});

test('a sale rung at the wrong rate shows the tax that it lacks, in the file too', async (t) => {
  const { chain, a, register, complete, corrections } = await start(t);
  const product = await register(a, { price: 1080 });
  await a.register.sell([product]);
  await complete(product, { name: '洗剤', deptId: chain.goods.id });

  const [{ ratePct, finalRatePct, taxDifference }] = (await corrections()).items;
  assert.deepEqual([ratePct, finalRatePct, taxDifference], [8, 10, 80 - 98]);
  const file = await chain.admin.get(`/corrections.csv?${ALL_TIME}`);
  assert.match(file, /'4901234567894,洗剤,ほうじ茶,1,1080,1080,0,8,10,-18,1080\r\n$/);
});

test('a sale from a register that had not yet heard is listed, and later price changes are not', async (t) => {
  const { chain, a, register, complete, corrections } = await start(t);
  const product = await register(a, { price: 300 });
  await complete(product, { price: 3200 });
  const completed = await chain.admin.patch(`/products/${product.id}`, { price: 320 });
  await a.register.sell([[product, 1, { provisional: true }]]);
  await a.register.sell([completed]);

  chain.clock.offsetMs = 2 * HOUR_MS;
  await a.register.sell([await chain.admin.patch(`/products/${product.id}`, { price: 300 })]);

  assert.deepEqual(summary(await corrections()), [[1, 300, 320, -20]]);
});

test('sales of a merged or joined code are compared with the product on file, whose own sales are not', async (t) => {
  const { chain, a, b, register, merge, corrections } = await start(t);
  const tea = await chain.addProduct({ code: 'TEA', price: 220 });
  await a.register.sell([[tea, 1, { unitPrice: 200 }]]);
  const product = await register(a, { price: 300 });
  await a.register.sell([product], { at: '2026-05-01T01:00:00Z' });
  await merge(product, tea);
  await b.register.sell([await register(b, { code: 'TEA', price: 210 })]);

  assert.deepEqual(summary(await corrections()), [
    [1, 210, 220, -10],
    [1, 300, 220, 80],
  ]);
});

test('goods priced by their labels are not listed for their prices', async (t) => {
  const { a, register, complete, corrections } = await start(t);
  const product = await register(a, { code: '120025', price: 1500, labelled: true });
  await a.register.sell([product, [product, 1, { unitPrice: 980 }]]);
  await complete(product, { price: 0 });
  assert.deepEqual((await corrections()).items, []);
});
