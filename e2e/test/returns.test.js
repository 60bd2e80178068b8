import assert from 'node:assert/strict';
import { test } from 'node:test';
import { returns } from '../screens/returns.js';
import { openCounter, RICE, TEA } from '../support/counter.js';
import { eventually } from '../support/index.js';

test('after two of three units come back, a second return is limited to one', async (t) => {
  const { shop, till, tea, stored } = await openCounter(t, { size: 'phone' });
  const desk = returns(till);
  const receiptNo = await till.sell(TEA.code, TEA.code, TEA.code);
  await till.open('/returns');
  await desk.pick(receiptNo, TEA.name, 2);
  assert.deepEqual(await till.accessibilityFaults(), []);
  await desk.confirmRefund();
  await desk.handOver(440);
  assert.match((await till.printed()).at(-1), new RegExp(`${receiptNo}[^]*¥440`));
  assert.equal(await till.drawerOpenings(), 2);

  await desk.pick(receiptNo, TEA.name, 2);
  assert.equal(await desk.quantityOf(TEA.name).inputValue(), '1');
  await desk.confirmRefund();
  await desk.handOver(220);
  await stored(3);
  assert.equal(await shop.stockOf(shop.home, tea), 0);
});

test("another store's receipt, scanned at the register, is reprinted as that store's and returned here", async (t) => {
  const { shop, till, tea } = await openCounter(t);
  const desk = returns(till);
  const other = await shop.addStore('B', { address: '港町1-2' });
  const { receiptNo } = await other.register.sell([tea]);
  await till.scan(receiptNo);
  await till.tap('register.openSale');
  await till.tap('sales.reprint');
  await eventually(async () => assert.match((await till.printed()).join(), /再発行[^]*B店[^]*港町1-2/));
  assert.equal(await till.drawerOpenings(), 0);

  await till.tap('sales.takeReturn');
  await till.tap('returns.everything');
  await desk.confirmRefund();
  await desk.handOver(220);
  assert.deepEqual([await shop.stockOf(other, tea), await shop.stockOf(shop.home, tea)], [-1, 1]);
});

test('a declined card refund waits through a reload, and is finished once', async (t) => {
  const { till, stored } = await openCounter(t);
  const desk = returns(till);
  await till.scan(RICE.code);
  await till.chargeCard();
  await till.seesPaid();
  const receiptNo = await till.receiptNo();
  await till.nextSale();
  await till.open('/returns');
  await till.fail('refund', 'decline');
  await desk.pick(receiptNo, RICE.name, 1);
  await desk.confirmRefund('card');
  await till.sees('returns.waitingFor.refunding');

  await till.page.reload();
  await till.tap('returns.resume.refunding');
  await desk.handOver(1000, 'card');
  assert.deepEqual([(await till.calls('refund')).length, await till.drawerOpenings()], [1, 0]);
  await stored(2);
});

test('offline, a register finds and returns its own sale, and shows what is unsent', async (t) => {
  const { till, stored } = await openCounter(t);
  const desk = returns(till);
  const badge = (receiptNo, key) => till.group(receiptNo).getByText(till.t(key), { exact: true }).waitFor();
  const sent = await till.sell(RICE.code);
  await stored(1);
  await till.seesSync({ unsent: 0 });
  await till.goOffline();
  const unsent = await till.sell(TEA.code);
  await till.open('/sales');
  await till.sees('sales.localOnly');
  await Promise.all([badge(sent, 'common.sent'), badge(unsent, 'common.unsent')]);

  await till.fill('sales.receiptNo', '2');
  await till.press('Enter');
  await till.tap('sales.takeReturn');
  await till.tap('returns.everything');
  await desk.confirmRefund();
  await desk.handOver(220);
  await till.goOnline();
  assert.deepEqual(
    (await stored(3)).map(({ status }) => status),
    [undefined, 'returned', 'completed'],
  );
});

test('a customer registered at the sale finds it in the sales search', async (t) => {
  const { till, stored } = await openCounter(t);
  const anonymous = await till.sell(RICE.code);
  await till.openCustomerDetails();
  await till.tap('register.attachCustomer');
  await till.tap('customers.register');
  await till.fill('customers.name', '山田 花子');
  await till.tap('common.save');
  await till.tap('common.done');
  const receiptNo = await till.sell(TEA.code);
  await stored(2);

  await till.open('/sales');
  await till.group(anonymous).waitFor();
  await till.tap('sales.customer');
  await till.tap(/山田 花子/);
  await till.group(anonymous).waitFor({ state: 'hidden' });
  await till.group(receiptNo).waitFor();
  assert.deepEqual(await till.accessibilityFaults(), []);
});
