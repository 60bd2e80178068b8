import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStock, linesOf } from '../../server/test/support/stock.js';

import { keyIn } from '../screens/register.js';
import { stockroom } from '../screens/stock.js';
import { eventually, openShop } from '../support/index.js';

const TEA = { code: '4901234567894', cost: 7319 };
const times = (count, code) => Array(count).fill(code);

async function openTwoStores(t) {
  const shop = await openShop(t);
  const [b, tea] = [await shop.addStore('B'), await shop.addProduct(TEA)];
  await addStock(shop, shop.home, tea, 20);
  async function open(options) {
    const device = await shop.openDevice(options);
    return Object.assign(device, stockroom(device));
  }
  return { ...shop, a: shop.home, b, tea, open };
}

test('a cashier sees neither the cost nor other stores, even after head office used the device', async (t) => {
  const { a, b, tea, open, addStaff } = await openTwoStores(t);
  const cashier = await addStaff('cashier', a);
  const till = await open({ role: 'headOffice' });
  await till.lookUp(tea);
  await till.sees('7,319');
  await till.sees(b.name);

  await till.switchStaff(cashier.pin);
  await till.lookUp(tea);
  await till.seesQuantity('stock.onHand', 20);
  for (const hidden of ['7,319', b.name, 'stock.otherStores']) await till.seesNo(hidden);
  await till.page.goto(`/products/${tea.id}`);
  await till.sees(tea.name);
  await till.seesNo('7,319');
});

test('a sale in one store changes the stock on screen in another, which keeps it offline', async (t) => {
  const { a, b, tea, open } = await openTwoStores(t);
  const phone = await open({ store: b, role: 'manager', size: 'phone' });
  await phone.lookUp(tea);
  await phone.seesQuantity(a.name, 20);
  await a.register.sell([[tea, 3]]);
  await phone.seesQuantity(a.name, 17);
  assert.deepEqual(await phone.accessibilityFaults(), []);

  await phone.goOffline();
  await phone.sees('stock.othersOffline');
  await phone.seesQuantity(a.name, 17);
});

test('head office issues 5, one store ships them, the other receives 4, and the difference is logged', async (t) => {
  const { a, b, tea, open, admin, stockOf } = await openTwoStores(t);
  const office = await open({ store: b, role: 'headOffice', deviceFields: { kind: 'office' }, size: 'desktop' });
  const sender = await open({ store: a, role: 'manager', at: '/instructions' });
  const receiver = await open({ store: b, role: 'manager', at: '/instructions', size: 'phone' });

  await office.lookUp(tea);
  await office.tap('stock.transferFrom', a);
  await office.field('stock.quantityOf', tea).fill('5');
  await office.tap('instructions.issue');
  await office.sees('instructions.history');

  await sender.text('instructions.due.ship').click();
  await sender.check('ship', ...times(5, tea.code));
  await sender.finish('ship', 5, 5);

  const [{ slipNo }] = await admin.list('/instructions');
  await eventually(async () => assert.match((await sender.printed()).join(), new RegExp(`緑茶 5[^]*${slipNo}`)));
  await receiver.sees('instructions.due.receive');
  await receiver.scan(slipNo);
  await receiver.check('receive', ...times(4, tea.code));
  await receiver.finish('receive', 4, 5);

  await office.sees('instructions.short', { units: 1 });
  assert.deepEqual([await stockOf(a, tea), await stockOf(b, tea)], [15, 4]);
  assert.deepEqual(await office.accessibilityFaults(), []);
});

test('a delivery is scanned across a restart and received offline, in part', async (t) => {
  const { a, tea, open, admin, stockOf } = await openTwoStores(t);
  const { id, slipNo } = await admin.post('/instructions', {
    type: 'order',
    toStoreId: a.id,
    lines: linesOf([tea, 6]),
  });
  const phone = await open({ role: 'manager', size: 'phone', at: '/instructions' });
  await phone.text(slipNo).click();
  await phone.check('receive', ...times(2, tea.code));
  await phone.sees(/^2 \/ 6$/);
  await phone.page.reload();
  await phone.sees(/^2 \/ 6$/);

  await phone.goOffline();
  await phone.scan(tea.code);
  await phone.finish('receive', 3, 6);
  await phone.goOnline();
  await eventually(async () => assert.equal(await stockOf(a, tea), 23));
  assert.equal((await admin.get(`/instructions/${id}`)).stage, 'partlyReceived');
});

test('a manager counts, confirms, adjusts, and follows the ledger back to the stocktake', async (t) => {
  const { a, tea, open, stockOf } = await openTwoStores(t);
  const phone = await open({ role: 'manager', size: 'phone', at: '/stocktakes' });
  await phone.tap('stocktake.start');
  await phone.tap('stocktake.startCounting');
  await phone.sees('stocktake.scanHelp');
  await phone.scan(tea.code);
  await phone.field('stock.quantityOf', tea).fill('18');
  await a.register.sell([[tea, 3]]);
  await phone.tap('stocktake.send');
  await phone.seesQuantity(tea.name, -2);
  await phone.tap('stocktake.confirm');
  await phone.dialog('stocktake.confirm').waitFor();
  await phone.tap('stocktake.confirm');
  await phone.sees('stocktake.statuses.confirmed');
  assert.equal(await stockOf(a, tea), 15);

  await phone.lookUp(tea);
  await phone.tap('stock.adjust');
  await phone.fill('common.quantity', 1);
  await phone.tap('common.save');
  await phone.sees('validation.required');
  await phone.radio('stock.adjustReasons.damaged').click();
  await phone.tap('common.save');
  await phone.seesQuantity('stock.onHand', 14);

  await phone.tap('stock.ledger');
  await phone.sees('stock.balance', { units: 14 });
  await phone.group('stock.reasons.stocktake').click();
  await phone.sees('stocktake.statuses.confirmed');
});

test('one step distributes to every store, and an unknown code in the delivery is registered and logged', async (t) => {
  const { a, b, tea, open, admin, addStore } = await openTwoStores(t);
  await addStore('C');
  const office = await open({ role: 'headOffice' });
  await office.lookUp(tea);
  await office.tap('stock.distribute');
  await office.select('instructions.toMany').click();
  await office.tap('common.selectAll');
  await office.tap('common.done');
  await office.tap('instructions.issue');
  await office.sees(`${a.name} → ${b.name}`);
  const [{ id, slipNo }] = await admin.list(`/instructions?storeId=${b.id}`);
  assert.equal((await admin.list('/instructions')).length, 2);
  await admin.post(`/instructions/${id}/ship`, { id: 'ship', lines: linesOf([tea, 1]) });

  const phone = await open({ store: b, role: 'manager', size: 'phone', at: '/instructions' });
  await phone.sees(slipNo);
  await phone.goOffline();
  await phone.scan(slipNo);
  await phone.check('receive', tea.code, '4900000000016');
  await phone.dialog('emergency.title').waitFor();
  await keyIn(phone, 300);
  await phone.tap('emergency.register');
  await phone.sees('instructions.unlisted');
  await phone.finish('receive', 2, 1);
  await phone.goOnline();
  await eventually(async () => {
    const { lines } = await admin.get(`/instructions/${id}`);
    assert.deepEqual(
      lines.map((line) => line.difference),
      [0, -1],
    );
  });
});
