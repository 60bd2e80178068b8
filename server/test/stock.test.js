import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStock, linesOf, startTwoStores } from './support/stock.js';

test('saving a product form does not put back the stock that it was opened at', async (t) => {
  const chain = await startTwoStores(t);
  const { a, tea, admin, stockOf } = chain;
  await addStock(chain, a, tea, 10);
  const opened = await admin.get(`/products/${tea.id}`);
  await a.register.sell([[tea, 2]]);
  await admin.patch(`/products/${tea.id}`, { name: '濃い緑茶', price: opened.price, version: opened.version });
  assert.equal(await stockOf(a, tea), 8);
});

test('an adjustment sent twice counts once', async (t) => {
  const { a, tea, stockOf } = await startTwoStores(t);
  const move = { id: 'once', storeId: a.id, productId: tea.id, delta: -2, reason: 'adjust' };
  const send = async () => (await a.manager.send('POST', '/stock/moves', move)).status;
  assert.deepEqual([await send(), await send(), await stockOf(a, tea)], [201, 200, -2]);
});

test('a cashier sees one store and no cost, and a manager sees other stores but cannot act there', async (t) => {
  const { a, b, rice, admin, addStaff } = await startTwoStores(t);
  const cashier = await addStaff('cashier', a);
  const seenBy = async (who) => {
    const { product, stores } = await who.get(`/stock/products/${rice.id}`);
    return [product.cost, stores.map((store) => store.isMine)];
  };
  assert.deepEqual(await seenBy(cashier), [undefined, [true]]);
  assert.deepEqual(await seenBy(a.manager), [undefined, [true, false]]);
  assert.deepEqual(await seenBy(admin), [7319, [true, true]]);

  for (const [who, ...request] of [
    [cashier, 'GET', `/stock?storeId=${b.id}`],
    [cashier, 'GET', `/stock/stores/${b.id}`],
    [cashier, 'POST', '/stock/changes', { cursors: [] }],
    [a.register, 'POST', '/stock/changes', { cursors: [] }],
    [a.manager, 'GET', `/stock/moves?storeId=${b.id}&productId=${rice.id}`],
    [a.manager, 'POST', '/stock/moves', { id: 'x', storeId: b.id, productId: rice.id, delta: 1, reason: 'adjust' }],
  ]) {
    assert.equal((await who.send(...request)).status, 403, request[1]);
  }
});

test("a store's list pages by name, searches the catalogue and picks out negatives", async (t) => {
  const chain = await startTwoStores(t);
  const { a, b, tea, rice, order, addProduct } = chain;
  const bun = await addProduct({ name: 'あんパン' });
  await addProduct({ name: 'ほうじ茶' });
  await addStock(chain, b, bun, 1);
  await b.register.sell([tea]);
  await order([rice, 4]);
  const read = (query) => a.manager.get(`/stock/stores/${b.id}?${query}`);
  const namesIn = async (query) => (await read(query)).items.map((item) => item.name);
  assert.deepEqual(await namesIn(`cursor=${(await read('limit=1')).next}`), ['米', '緑茶']);
  assert.deepEqual(await namesIn('only=negative'), ['緑茶']);
  assert.deepEqual(await namesIn(`q=${encodeURIComponent('ホウジ')}`), ['ほうじ茶']);
  assert.deepEqual(await namesIn(`q=${rice.code}`), ['米']);
});

test('the ledger names each cause and carries its balance across pages', async (t) => {
  const chain = await startTwoStores(t);
  const { a, tea, transfer } = chain;
  await addStock(chain, a, tea, 10);
  const sale = await a.register.sell([tea, [tea, 2]]);
  const issued = await transfer([tea, 4]);
  await a.manager.post(`/instructions/${issued.id}/ship`, { id: 'ship', lines: linesOf([tea, 4]) });

  const path = `/stock/moves?storeId=${a.id}&productId=${tea.id}&limit=2`;
  const first = await a.manager.get(path);
  const second = await a.manager.get(`${path}&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ reason, delta, balance, cause }) => [reason, delta, balance, cause]),
    [
      ['out', -4, 3, issued.slipNo],
      ['sale', -2, 7, sale.receiptNo],
      ['sale', -1, 9, sale.receiptNo],
      ['adjust', 10, 10, null],
    ],
  );
});
