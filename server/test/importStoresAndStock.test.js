import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startChain } from './support/chain.js';
import { importFile } from './support/files.js';

test('stores are created with a register, updated by code, and export back unchanged', async (t) => {
  const { admin } = await startChain(t);
  const send = (file) => importFile(admin, '/masters/stores/import', file);
  const bad = await send('店舗コード,店舗名,登録番号\n007,千葉店,T12');
  assert.deepEqual([bad.status, bad.body.errors[0].row, bad.body.errors[0].field], [422, 2, 'registrationNo']);

  const { body } = await send(
    '店舗コード,店舗名,税区分,電話番号,レシートヘッダー\n007,千葉店,外税,0431234567,"毎度\nどうも"\nA,総本店,,,',
  );
  assert.deepEqual([body.created, body.updated], [1, 1]);
  const stores = await admin.list('/masters/stores');
  const [first, chiba] = ['A', '007'].map((code) => stores.find((store) => store.code === code));
  assert.deepEqual([first.name, first.registrationNo], ['総本店', 'T1234567890123']);
  assert.deepEqual([chiba.taxMode, chiba.phone, chiba.receiptHeader], ['exclusive', '0431234567', '毎度\nどうも']);

  assert.equal((await send(await admin.get('/masters/stores.csv'))).body.updated, 2);
  assert.deepEqual(await admin.list('/masters/stores'), stores);
  assert.equal((await admin.list('/masters/devices')).filter((device) => device.storeId === chiba.id).length, 1);
});

test('opening stock sets each level by a move, only in stores within reach, and exports back unchanged', async (t) => {
  const { admin, home, addStore, addStaff, addProduct, stockOf, services } = await startChain(t);
  const send = (file, staff = admin) => importFile(staff, '/stock/import', file);
  const tea = await addProduct({ code: '0012345' });
  await home.register.sell([tea]);
  await send('商品コード,在庫数\n0012345,"1,200個"');
  assert.equal(await stockOf(home, tea), 1200);

  const other = await addStore('B');
  const reasons = async (...args) => (await send(...args)).body.errors.map((error) => error.code);
  assert.deepEqual(await reasons('code,qty\n0012345,1'), ['missing_column']);
  assert.deepEqual(await reasons('store,code,qty\nA,0012345,1\nA,NONE,1'), ['unknown_product']);
  assert.deepEqual(await reasons('store,code,qty\nB,0012345,1', await addStaff('manager')), ['unknown_store']);
  await send('store,code,qty\nB店,0012345,-2');

  assert.equal((await send(await admin.get('/stock.csv'))).body.updated, 2);
  assert.deepEqual([await stockOf(home, tea), await stockOf(other, tea)], [1200, -2]);
  assert.equal((await services.db.selectFrom('stockMoves').selectAll().execute()).length, 3);
  assert.doesNotMatch(await (await addStaff('cashier')).get('/stock.csv'), /^B,/m);
});
