import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyCode, isValidGtin } from '@pos/domain/codes';
import { inStoreJan } from '@pos/domain/inStoreCodes';
import { startChain } from './support/chain.js';
import { assertRefused } from './support/refusals.js';

const layout = (prefix) => ({ prefix, itemDigits: 6, priceDigits: 4 });

test('every spelling of each code finds the product, and none can be registered again', async (t) => {
  const { admin, food, addProduct } = await startChain(t);
  const { id } = await addProduct({ code: '0012345678905', extraCodes: ['A-100'] });
  for (const code of ['012345678905', '００１２３４５６７８９０５', 'A-100']) {
    assert.equal((await admin.list(`/products?code=${encodeURIComponent(code)}`))[0].id, id);
    const again = (codes) => admin.send('POST', '/products', { name: '別', price: 1, deptId: food.id, ...codes });
    await assertRefused(again({ code }), 409, 'code_exists', 'code');
    await assertRefused(again({ code: 'B', extraCodes: [code] }), 409, 'code_exists', 'extraCodes');
  }
});

test('an edit changes only its fields, leaves stock alone, and is refused on a stale version', async (t) => {
  const { admin, home, addProduct, stockOf } = await startChain(t);
  const tea = await addProduct({ cost: 120 });
  await admin.post('/stock/moves', { id: 'm', storeId: home.id, productId: tea.id, delta: 10, reason: 'adjust' });
  await home.register.sell([[tea, 2]]);
  const path = `/products/${tea.id}`;
  assert.deepEqual(await admin.patch(path, { name: '濃い緑茶', version: 1 }), { ...tea, name: '濃い緑茶', version: 2 });
  assert.equal(await stockOf(home, tea), 8);
  await assertRefused(admin.send('PATCH', path, { price: 1, version: 1 }), 409, 'changed_meanwhile');
});

test('an editor who may not see costs can neither read, set nor erase one', async (t) => {
  const { admin, addProduct, addStaff } = await startChain(t);
  const path = `/products/${(await addProduct({ cost: 7319 })).id}`;
  const editor = await addStaff(['masters.edit']);
  await assertRefused(editor.send('PATCH', path, { cost: null }), 403, 'forbidden');
  const answers = [
    await editor.patch(path, { price: 1 }),
    await editor.post(`${path}/barcode`),
    await editor.get(path),
  ];
  assert.ok([...answers, ...(await editor.list('/products'))].every((product) => !('cost' in product)));
  assert.equal((await admin.get(path)).cost, 7319);
});

test('the list pages in name order, across equal and very long names', async (t) => {
  const { admin, addProduct } = await startChain(t);
  const sorted = ['apple', 'Banana', 'いちご', 'イチゴ'.repeat(66), 'みかん', 'みかん', '㍿'.repeat(200), '緑茶'];
  for (const name of sorted.toReversed()) await addProduct({ name });
  const pages = [await admin.get('/products?limit=1')];
  while (pages.at(-1).next) pages.push(await admin.get(`/products?limit=1&cursor=${pages.at(-1).next}`));
  assert.deepEqual(
    pages.map((page) => page.items[0].name),
    sorted,
  );
  assert.equal((await admin.list(`/products?q=${encodeURIComponent('ｲﾁｺﾞ')}`)).length, 2);
  assert.deepEqual(await admin.list('/products?q=%25'), []);
});

test('an issued barcode is a valid JAN that no product has had and no price label can spell', async (t) => {
  const { admin, addProduct } = await startChain(t);
  const barcodeLayouts = [layout('29')];
  await admin.patch('/masters/settings/main', { barcodeLayouts });
  await addProduct({ code: inStoreJan('28', 1) });
  const products = [
    await addProduct({ code: null }),
    await addProduct({ code: null }),
    await addProduct({ code: 'A-1' }),
  ];
  const issue = async ({ id }) => (await admin.post(`/products/${id}/barcode`)).codes.at(-1);
  const codes = await Promise.all(products.map(issue));
  assert.deepEqual(
    codes.toSorted(),
    [2, 3, 4].map((serial) => inStoreJan('28', serial)),
  );
  assert.ok(codes.every((code) => isValidGtin(code) && classifyCode(code, barcodeLayouts).kind === 'product'));
  assert.equal(await issue(products[0]), codes[0]);

  await admin.patch(`/products/${products[0].id}`, { code: null });
  assert.equal(await issue(products[0]), inStoreJan('28', 5));
  const taking = admin.send('PATCH', '/masters/settings/main', { barcodeLayouts: [layout('29'), layout('28')] });
  await assertRefused(taking, 409, 'prefix_issued', 'barcodeLayouts.1.prefix');
});

test('issuing says so when price labels use every prefix', async (t) => {
  const { admin, addProduct } = await startChain(t);
  const barcodeLayouts = Array.from({ length: 10 }, (_, digit) => layout(`2${digit}`));
  await admin.patch('/masters/settings/main', { barcodeLayouts });
  await assertRefused(admin.send('POST', `/products/${(await addProduct()).id}/barcode`), 409, 'no_free_prefix');
});
