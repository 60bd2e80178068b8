import assert from 'node:assert/strict';
import { test } from 'node:test';
import { office } from '../screens/reports.js';
import { eventually, openShop } from '../support/index.js';

test('ABC analysis classes shares of 50, 25, 15 and 10% as A, B, B and C, and exports them', async (t) => {
  const shop = await openShop(t);
  for (const [name, price] of Object.entries({ 米: 5000, 味噌: 2500, 醤油: 1500, 塩: 1000 })) {
    await shop.home.register.sell([await shop.addProduct({ name, price })]);
  }
  const desk = await shop.openDevice({ role: 'headOffice', size: 'tablet', language: 'en', at: '/reports' });
  const { choosePreset, tableRows, download } = office(desk);
  await choosePreset('abc');
  await eventually(async () => {
    const classes = (await tableRows()).map((row) => `${row.split('\n')[0]} ${row.match(/^[ABC]$/m)}`);
    assert.deepEqual(classes, ['米 A', '味噌 B', '醤油 B', '塩 C']);
  });
  assert.deepEqual(await desk.accessibilityFaults(), []);

  assert.match(await download('common.exportCsv'), /^\uFEFFProduct,Code,ABC,.*\r\n米,P-\d+,A,5000,/);
  assert.equal((await download('reports.exportJournal')).trim().split('\r\n').length, 5);
});

test("the board shows another store's sale as it is made, and a gap can be opened and cleared", async (t) => {
  const shop = await openShop(t);
  const branch = await shop.addStore('B', { area: '関西' });
  const key = { id: null, name: '食品', price: 1234, deptId: shop.food.id };
  const desk = await shop.openDevice({ role: 'headOffice', size: 'phone', at: '/board' });
  const { seesFigure } = office(desk);
  await seesFigure('board.today', '¥0');

  const lost = branch.register.sale([key]);
  await branch.register.sell([key]);
  await seesFigure('board.today', '¥1,234');
  assert.deepEqual(await desk.accessibilityFaults(), []);

  await desk.tap(new RegExp(desk.t('board.kinds.gap')));
  await desk.group('B店 レジ1').click();
  await desk.sees(lost.receiptNo);
  await desk.tap('board.clear');
  await desk.sees('board.allClear');
});

test('a store manager gets a page for their own store alone', async (t) => {
  const shop = await openShop(t);
  const branch = await shop.addStore('B');
  await branch.register.sell([await shop.addProduct({ price: 9000 })]);
  await shop.home.register.sell([await shop.addProduct({ price: 500 })]);
  const phone = await shop.openDevice({ role: 'manager', size: 'phone', at: '/board' });
  await office(phone).seesFigure('board.today', '¥500');
  await phone.seesNo(branch.name);
  await phone.tap('board.receipts');
  await phone.sees(`${shop.home.register.receiptPrefix}-000001`);
});
