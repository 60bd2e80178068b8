import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startChain } from './support/chain.js';
import { emergencyWork, jan } from './support/emergency.js';

async function start(t) {
  const chain = await startChain(t);
  return { chain, admin: chain.admin, a: chain.home, b: await chain.addStore('B'), ...emergencyWork(chain) };
}

const names = (items) => items.map(({ name }) => name);

test('the queue sorts by takings or age, filters by store and disagreement, and pages', async (t) => {
  const { chain, admin, a, b, register } = await start(t);
  const old = await register(a, { code: 'OLD', name: 'old', at: '2026-01-01T00:00:00Z' });
  const busy = await register(b, { code: 'BUSY', name: 'busy', at: '2026-02-01T00:00:00Z' });
  await register(a, { code: 'TAX', name: 'tax', at: '2026-03-01T00:00:00Z' });
  await register(b, { code: 'TAX', deptId: chain.goods.id });
  await a.register.sell([old]);
  const sale = await b.register.sell([[busy, 5]]);
  await b.register.post('/sales', b.register.refund(sale, [{ lineIndex: 0, qty: 1 }]));

  const first = await admin.get('/provisional?limit=2');
  assert.deepEqual(names(first.items), ['busy', 'old']);
  assert.deepEqual([first.items[0].units, first.totals], [4, { count: 3, takings: 1500, disagreeing: 1 }]);
  assert.deepEqual(names((await admin.get(`/provisional?limit=2&cursor=${first.next}`)).items), ['tax']);
  assert.deepEqual(names(await admin.list('/provisional?sort=age')), ['old', 'busy', 'tax']);
  assert.deepEqual(names(await admin.list(`/provisional?storeId=${b.id}`)), ['busy', 'tax']);
  const [disputed, ...others] = await admin.list('/provisional?disagreeing=true');
  assert.deepEqual([disputed.ratePcts, disputed.disagrees, others], [[8, 10], { price: false, tax: true }, []]);
});

test('labels with different prices are no disagreement', async (t) => {
  const { a, b, register, entryOf } = await start(t);
  const product = await register(a, { code: '120025', price: 1500, labelled: true });
  await register(b, { code: '120025', price: 980, labelled: true });
  assert.equal((await entryOf(product)).disagrees.price, false);
});

test('completing or retiring takes a product off the queue, and the slower of two people is refused', async (t) => {
  const { admin, a, register, entryOf, complete, merge } = await start(t);
  const [product, mistake] = [await register(a), await register(a, { code: 'OOPS' })];
  const { version } = await entryOf(product);

  await complete(product, { name: '伊勢 ほうじ茶', version });
  const slower = [
    await admin.send('PATCH', `/products/${product.id}`, { status: 'retired', version }),
    await merge(product, mistake, { version }),
  ];
  await admin.patch(`/products/${mistake.id}`, { status: 'retired' });

  assert.deepEqual(
    slower.map(({ body }) => body.error.code),
    ['changed_meanwhile', 'changed_meanwhile'],
  );
  assert.deepEqual(await admin.list('/provisional'), []);
  assert.equal((await admin.send('GET', `/provisional/${product.id}`)).status, 404);
});

test('a merge does what its preview shows: codes, stock and later sales follow, and receipts stay', async (t) => {
  const { chain, admin, a, b, register, merge } = await start(t);
  const tea = await chain.addProduct({ code: 'TEA' });
  await admin.post('/stock/moves', { id: 'in', storeId: a.id, productId: tea.id, delta: 10, reason: 'adjust' });
  const product = await register(a);
  const sale = await a.register.sell([[product, 2]]);

  const preview = await admin.get(`/products/${product.id}/merge?intoId=${tea.id}`);
  const [done, again] = [await merge(product, tea), await merge(product, tea)];
  await b.register.sell([product]);

  assert.deepEqual(preview.stock, [{ storeId: a.id, before: 10, moved: -2, after: 8 }]);
  assert.deepEqual([preview.units, preview.takings, preview.codes], [2, 600, ['TEA', '4901234567894']]);
  assert.deepEqual([done.body.codes, again.body.codes], [preview.codes, preview.codes]);
  assert.deepEqual([await chain.stockOf(a, tea), await chain.stockOf(b, tea)], [8, -1]);
  assert.equal((await admin.list('/products?code=4901234567894'))[0].id, tea.id);
  const [{ lines }] = await admin.list(`/sales?receiptNo=${sale.receiptNo}`);
  assert.deepEqual([lines[0].name, lines[0].unitPrice], ['ほうじ茶', 300]);
});

test('a second merge of one product never carries off the first one’s target', async (t) => {
  const { chain, admin, a, register, merge } = await start(t);
  const [tea, coffee, product] = [await chain.addProduct(), await chain.addProduct(), await register(a)];
  await merge(product, tea);

  assert.equal((await merge(product, coffee)).body.error.code, 'changed_meanwhile');
  assert.equal((await merge(tea, tea)).body.error.code, 'same_product');
  assert.equal((await merge(tea, { id: 'nothing' })).status, 404);
  assert.equal((await admin.list('/products')).length, 2);
});

test('one provisional product merged into another brings its proposals and takings', async (t) => {
  const { a, b, register, merge, entryOf } = await start(t);
  const [kept, typo] = [await register(a), await register(b, { code: '4901234567895', price: 320 })];
  await b.register.sell([typo]);
  await merge(typo, kept);

  const { prices, takings, codes } = await entryOf(kept);
  assert.deepEqual([prices, takings, codes], [[300, 320], 320, ['4901234567894', '4901234567895']]);
});

test('look-alikes are found by a mistyped code, name, maker and price, likeliest first', async (t) => {
  const { chain, admin, a, register } = await start(t);
  await chain.addProduct({ code: 'X1', name: '歯ブラシ', price: 300, deptId: chain.goods.id });
  await chain.addProduct({ code: 'X2', name: 'あんぱん', price: 300 });
  await chain.addProduct({ code: jan('49012349'), name: '麦茶' });
  await chain.addProduct({ code: 'X3', name: '伊勢 ホウジ茶 500ml' });
  await chain.addProduct({ code: '4901234567894', name: '玄米茶' });
  const product = await register(a, { code: '4901234576894' });
  await register(a, { code: jan('49012341'), name: '食品 0001', price: 5 });
  const sibling = await register(a, { code: jan('49012348'), name: '食品', price: 7 });

  const found = await admin.list(`/provisional/${product.id}/look-alikes`);
  assert.deepEqual(
    found.map(({ name, reasons }) => `${name}: ${reasons}`),
    ['玄米茶: code', '伊勢 ホウジ茶 500ml: name', 'あんぱん: price'],
  );
  const byMaker = await admin.list(`/provisional/${sibling.id}/look-alikes`);
  assert.deepEqual(byMaker.find(({ name }) => name === '麦茶').reasons, ['maker']);
});

test('the queue’s file has a row for each proposal, and keeps codes and formulas as text', async (t) => {
  const { admin, a, b, register } = await start(t);
  const product = await register(a, { code: '0012345678905', name: '=1+1', at: '2026-03-31T23:30:00Z' });
  await register(b, { code: '012345678905', price: 320, at: '2026-04-01T01:00:00Z' });
  await a.register.sell([product]);

  const [heading, ...rows] = (await admin.get('/provisional.csv?language=en')).trim().split('\r\n');
  assert.match(heading, /^Code,Name,Price,Department/);
  assert.match(rows[0], /^'0012345678905,"'=1\+1",300,食品,8,本店,.*2026-04-01 08:30.*,Yes,,1,300$/);
  assert.match(rows[1], /^'0012345678905,ほうじ茶,320,食品,8,B店,.*,Yes,,,$/);
});

test('only head office works the queue, and an editor of one store sees no other store’s figures', async (t) => {
  const { chain, a, b, register } = await start(t);
  const [product, tea] = [await register(a), await chain.addProduct({ name: 'ほうじ茶', cost: 7319 })];
  await b.register.sell([product]);
  const [manager, editor] = [await chain.addStaff('manager'), await chain.addStaff(['masters.edit'])];
  const paths = [
    '/provisional',
    '/provisional.csv',
    `/provisional/${product.id}`,
    `/provisional/${product.id}/look-alikes`,
    `/products/${product.id}/merge?intoId=${tea.id}`,
    '/corrections?from=2026-01-01&to=2099-01-01',
  ];

  for (const path of paths) {
    assert.equal((await manager.send('GET', path)).status, 403, path);
    assert.doesNotMatch((await editor.send('GET', path)).text, /"cost"|"takings":[1-9]|"moved"/, path);
  }
  assert.equal((await editor.get('/provisional')).items.length, 1);
});
