import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emergencyWork, jan } from '../../server/test/support/emergency.js';
import { emergency, provisionalQueue } from '../screens/emergency.js';
import { keyIn, register } from '../screens/register.js';
import { eventually, openShop } from '../support/index.js';

const CODE = '4901234567894';

async function openTill(shop, options) {
  const device = await shop.openDevice({ at: '/register', ...options });
  return Object.assign(device, register(device), emergency(device));
}

async function openOffice(shop) {
  const device = await shop.openDevice({ role: 'headOffice', at: '/provisional' });
  return Object.assign(device, provisionalQueue(device));
}

test('an unknown code costs its digits and one tap, and appears at head office', async (t) => {
  const shop = await openShop(t);
  const soap = await shop.addProduct({ code: jan('49012341'), name: '石けん', deptId: shop.goods.id });
  const [till, office] = [await openTill(shop, { size: 'small' }), await openOffice(shop)];

  await till.scan(CODE);
  await till.seesSheetFor(CODE);
  await till.sees('emergency.department', { name: '日用品', ratePct: 10 });
  assert.deepEqual(await till.accessibilityFaults(), []);
  await till.scan(soap.code);
  await till.enterPrice(300);

  await till.seesLine('日用品 7894');
  await till.sees('emergency.badge');
  await till.seesLine('石けん');
  await till.seesTotal(520);
  await office.seesWaiting(1);
  await office.sees('日用品 7894');

  await till.scan('A-100');
  await till.seesSheetFor('A-100');
  await keyIn(till, 5);
  await till.tap('common.close');
  await till.seesTotal(520);
  assert.equal((await shop.admin.list('/provisional')).length, 1);
});

test('two offline stores register one code and sell it, and both end with the completed product', async (t) => {
  const shop = await openShop(t);
  const branch = await shop.addStore('B');
  await shop.addProduct();
  const tills = [await openTill(shop), await openTill(shop, { store: branch, size: 'phone', language: 'ja' })];
  for (const [index, till] of tills.entries()) {
    await till.goOffline();
    await till.registerCode(CODE, 300 + 20 * index, 'ほうじ茶');
    await till.payCash();
    await till.nextSale();
    await till.seesSync({ online: false, unsent: 2 });
  }
  for (const till of tills) await till.goOnline();
  for (const till of tills) await till.seesSync({ unsent: 0 });

  const office = await openOffice(shop);
  await office.seesWaiting(1);
  await office.sees('¥620');
  await office.sees('provisional.pricesDiffer', { low: '¥300', high: '¥320' });
  await office.openEntry('ほうじ茶', CODE);
  await office.fill('products.name', '伊勢 ほうじ茶');
  await office.fill('common.price', 320);
  await office.tap('provisional.complete');
  await office.sees('provisional.empty');

  for (const till of tills) {
    await till.fill('common.codeOrName', '伊勢');
    await till.sees('伊勢 ほうじ茶');
    await till.fill('common.codeOrName', '');
    await till.scan(CODE);
    await till.seesLine('伊勢 ほうじ茶');
    await till.seesTotal(320);
    await till.seesNo('emergency.badge');
  }
  const [product] = await shop.admin.list(`/products?code=${CODE}`);
  assert.deepEqual([await shop.stockOf(shop.home, product), await shop.stockOf(branch, product)], [-1, -1]);

  await office.tap('provisional.corrections.title');
  await office.sees('provisional.corrections.price', { rung: '¥300', final: '¥320', qty: 1 });
  assert.match(await office.exportFile(), /^\uFEFFBusiness day.*\r\n.*伊勢 ほうじ茶,ほうじ茶,1,300,320,-20,/);
});

test('misreads and other barcodes make no products, and a priced label is registered once', async (t) => {
  const shop = await openShop(t);
  await shop.addProduct({ code: CODE });
  await shop.admin.patch('/masters/settings/main', {
    barcodeLayouts: [{ prefix: '21', itemDigits: 6, priceDigits: 4 }],
  });
  const till = await openTill(shop);

  await till.scan('4901234567895');
  await till.sees('emergency.misreadTitle');
  await till.scan(CODE, `]E0${CODE}`);
  await till.seesLine('緑茶', 2);
  await till.scan('https://example.com/tea');
  await till.sees('emergency.notProduct.url');
  await till.scan(jan('192007901500'));
  await till.sees('emergency.notProduct.bookPrice');
  assert.deepEqual(await shop.admin.list('/provisional'), []);

  await till.scan('2112002515005', jan('211200250980'));
  await till.seesSheetFor('120025');
  await till.tap('emergency.registerAndAdd');
  await till.seesTotal(440 + 1500 + 980);

  await till.enter('4901234567895');
  await till.tap('emergency.registerAnyway');
  await till.seesSheetFor('4901234567895');
  await till.type('80');
  await till.press('Enter');
  await till.seesTotal(3000);
});

test('the till asks about another store’s price, a retired product and an odd price, and a slip is corrected', async (t) => {
  const shop = await openShop(t);
  for (const price of [100, 120, 150, 200, 250]) await shop.addProduct({ price });
  const old = await shop.addProduct({ code: 'OLD-1', name: '旧商品', price: 100 });
  await shop.admin.patch(`/products/${old.id}`, { status: 'retired' });
  await emergencyWork(shop).register(await shop.addStore('B'));
  const till = await openTill(shop);

  await till.scan(CODE, CODE);
  await till.confirmPrice(300);
  await till.seesLine('ほうじ茶', 2);
  await till.scan(old.code);
  await till.tap('emergency.sellAnyway');
  await till.seesTotal(700);

  await till.scan('A-100');
  await till.seesSheetFor('A-100');
  await till.enterPrice(2200);
  await till.tap('emergency.farConfirm');
  await till.seesTotal(2900);
  await till
    .group('食品 A-100')
    .getByRole('button', { name: till.t('emergency.correctLine') })
    .click();
  await keyIn(till, 220);
  await till.tap('emergency.saveCorrection');
  await till.seesTotal(920);
  await eventually(async () => assert.equal((await shop.admin.list('/products?code=A-100'))[0].price, 220));
});

test('a manager’s PIN approves one code, and a register that is behind is shown the product on file', async (t) => {
  const shop = await openShop(t);
  await shop.addProduct();
  const manager = await shop.addStaff('manager');
  const till = await openTill(shop, { staff: await shop.addStaff(['register.sell']) });

  await till.scan(CODE);
  await till.seesSheetFor(CODE);
  await till.enterPrice(300);
  await till.dialog('signIn.approvalTitle').waitFor();
  await till.enterPin(manager.pin);
  await till.seesTotal(300);
  await eventually(async () =>
    assert.equal((await shop.admin.list('/provisional'))[0].proposals[0].approvedBy, manager.id),
  );

  await till.page.route('**/api/sync', () => {});
  const { code } = await shop.addProduct({ code: 'NEW-1', name: '新商品', price: 500 });
  await till.scan(code);
  await till.sees('emergency.onFile');
  await till.tap('emergency.sellThis');
  await till.seesTotal(800);
});

test('head office merges, retires and moves on, and is told of an entry that a colleague has settled', async (t) => {
  const shop = await openShop(t);
  const work = emergencyWork(shop);
  const tea = await shop.addProduct({ code: 'TEA-1', name: '伊勢 ほうじ茶' });
  const duplicate = await work.register(shop.home);
  await shop.home.register.sell([[duplicate, 2]]);
  await work.register(shop.home, { code: 'OOPS', name: '誤登録', at: '2026-01-01T00:00:00Z' });
  const contested = await work.register(shop.home, { code: 'LAST', name: '麦茶' });
  const office = await openOffice(shop);

  await office.seesWaiting(3);
  assert.match(await office.exportFile(), /'4901234567894,ほうじ茶,300/);
  assert.deepEqual(await office.accessibilityFaults(), []);
  await office.openEntry('ほうじ茶', CODE);
  assert.deepEqual(await office.accessibilityFaults(), []);
  await office.group(tea.name).getByRole('button').click();
  await office.sees('0 → −2');
  await office.tap('provisional.merge.confirm');

  await office.seesEntry('OOPS');
  await office.tap('provisional.retire');
  await office
    .dialog('provisional.retireTitle', { name: '誤登録' })
    .getByText(office.t('provisional.retire'), { exact: true })
    .click();

  await office.seesEntry('LAST');
  await work.complete(contested);
  await office.sees('provisional.gone');
  await office.tap('common.next');
  await office.sees('provisional.empty');
  assert.deepEqual((await shop.admin.get(`/products/${tea.id}`)).codes, ['TEA-1', CODE]);
  assert.equal((await shop.admin.list('/products?code=OOPS'))[0].status, 'retired');
});

test('offline after a download that was cut off, the sheet says so and no second product results', async (t) => {
  const shop = await openShop(t);
  const [tea, cashier] = [await shop.addProduct({ code: CODE }), await shop.addStaff('cashier')];
  const { code } = await shop.admin.post(`/masters/devices/${shop.home.register.deviceId}/enrolment-code`);
  const device = await shop.openNewDevice();
  const till = Object.assign(device, register(device), emergency(device));
  let pulls = 0;
  await till.page.route('**/api/sync', async (route) => {
    if (++pulls > 1) return route.abort();
    const feeds = { products: { items: [], cursor: { seq: 0 }, more: true, total: 1 } };
    return route.fulfill({ json: { ...(await (await route.fetch()).json()), feeds } });
  });
  await till.enrolByCode(code);
  await till.tap('signIn.skip');
  await till.signIn(cashier.pin);
  await till.open('/register');
  await till.goOffline();

  await till.scan(CODE);
  await till.sees('emergency.incomplete');
  await till.enterPrice(220);
  await till.payCash();
  await till.page.unroute('**/api/sync');
  await till.goOnline();

  await eventually(async () => assert.equal(await shop.stockOf(shop.home, tea), -1));
  assert.equal((await shop.admin.list('/products')).length, 1);
});
