import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cashTender, discountSubtotal, saleFromCart } from '@pos/domain/cart';
import { DAY_MS, HOUR_MS } from '@pos/domain/days';
import { ADMIN_PIN, startChain } from '../../server/test/support/chain.js';
import { eventually, openRegister } from './support/register.js';

async function openShop(t, options) {
  const chain = await startChain(t);
  const [tea, cashier] = [await chain.addProduct(), await chain.addStaff('cashier')];
  const register = await openRegister(t, chain, { pin: cashier.pin, ...options });
  const sellTimes = async (count) => {
    for (let sold = 0; sold < count; sold += 1) await register.sell(tea.code);
  };
  return { chain, tea, cashier, register, sellTimes, salesOnServer: () => chain.admin.list('/sales') };
}

test('a link cut part-way leaves the rest queued, also after a restart', async (t) => {
  const { register, sellTimes, salesOnServer } = await openShop(t);
  await sellTimes(4);
  register.network.interfere = async ({ path }) => {
    if (path !== '/sales') return;
    register.network.offline = true;
    register.network.interfere = () => {};
    await sellTimes(6);
  };
  await register.sync();
  assert.deepEqual([register.status().unsent, register.status().online], [6, false]);
  await register.restart();
  assert.equal(register.status().unsent, 6);
  register.network.offline = false;
  await register.sync();
  assert.deepEqual([register.status().unsent, (await salesOnServer()).length], [0, 10]);
});

test('a sale whose replies are lost is stored once', async (t) => {
  const { chain, tea, register, salesOnServer } = await openShop(t);
  await register.sell(tea.code);
  for (const fate of ['lose-reply', 'lose-reply', 'repeat']) {
    assert.equal(register.status().unsent, 1);
    register.network.interfere = () => fate;
    await register.sync();
  }
  assert.deepEqual(
    [register.status().unsent, (await salesOnServer()).length, await chain.stockOf(chain.home, tea)],
    [0, 1, -1],
  );
});

test('a number reused after storage rolls back keeps both sales, flagged', async (t) => {
  const { tea, register, salesOnServer } = await openShop(t);
  await register.scan(tea.code);
  await register.sync();
  const before = new Map(register.storage.values);
  await register.sell();
  await register.sync();
  register.storage.values = before;
  await register.restart();
  await register.sell(tea.code);
  await register.sync();
  const sales = await salesOnServer();
  assert.equal(new Set(sales.map((sale) => sale.receiptNo)).size, 1);
  assert.deepEqual(
    sales.map(({ total, flags }) => [total, flags]),
    [
      [440, ['duplicate_receipt_no']],
      [220, []],
    ],
  );
});

test('a failed local write makes no sale, keeps the cart and uses no number', async (t) => {
  const { tea, register } = await openShop(t);
  register.storage.beforeWrite = () => assert.fail('disk full');
  await assert.rejects(register.sell(tea.code), { code: 'storage_failed' });
  assert.deepEqual([register.status().unsent, register.client.cart.store.getState().lines.length], [0, 1]);
  register.storage.beforeWrite = () => {};
  assert.match((await register.sell()).body.receiptNo, /-000001$/);
});

test('the cart survives a crash, and a completed sale does not come back as a cart', async (t) => {
  const { tea, register } = await openShop(t);
  await register.scan(tea.code, tea.code);
  await register.restart();
  assert.equal(register.client.cart.store.getState().lines[0].qty, 2);
  await register.sell(tea.code);
  await register.restart();
  assert.deepEqual([register.client.cart.store.getState().lines, register.status().unsent], [[], 1]);
});

test('paying twice makes one sale', async (t) => {
  const { tea, register } = await openShop(t);
  await register.scan(tea.code);
  const pay = () => register.client.cart.complete([cashTender(220, 500)]);
  const presses = await Promise.allSettled([pay(), pay()]);
  assert.deepEqual(
    presses.map(({ status }) => status),
    ['fulfilled', 'rejected'],
  );
  await assert.rejects(pay(), { code: 'cart_empty' });
  assert.equal(register.status().unsent, 1);
});

test('a refused sale blocks nothing, and stays until a manager approves it', async (t) => {
  const { chain, tea, register, salesOnServer } = await openShop(t);
  await register.sell(tea.code);
  await register.scan(tea.code);
  const halfPrice = discountSubtotal(register.client.cart.store.getState(), { type: 'percent', value: 50 });
  const { seq } = await register.client.records.record(saleFromCart(halfPrice, 'inclusive', [cashTender(110, 110)]));
  await register.sell();
  await register.sync();
  await register.restart();
  register.network.requests.length = 0;
  await register.sync();
  assert.deepEqual(register.network.requests, ['POST /sync']);
  assert.deepEqual([register.status().flagged, register.client.journal.review.getState()[seq].status], [1, 403]);
  assert.equal((await salesOnServer()).length, 2);

  const manager = await register.client.session.approve(ADMIN_PIN, 'records.approve');
  await register.client.records.resend(seq, manager.id);
  await register.sync();
  assert.deepEqual([register.status().flagged, register.status().unsent], [0, 0]);
  assert.equal((await salesOnServer()).find((sale) => sale.total === 110).approvedBy, chain.admin.id);
});

test('the queue drains unaided after requests fail with no network event', async (t) => {
  const { tea, register } = await openShop(t, { live: true });
  let failures = 0;
  register.network.interfere = () => (failures++ < 2 ? 'lose-request' : undefined);
  await register.sell(tea.code);
  await eventually(() => assert.equal(register.status().online, false));
  await eventually(() => assert.equal(register.status().unsent, 0));
});

test('a proxy or a captive portal neither flags a sale nor signs the register out', async (t) => {
  const { tea, register } = await openShop(t);
  await register.sell(tea.code);
  for (const status of [200, 401, 403, 404, 413, 502]) {
    register.network.interfere = () => ({ status, data: '<html>', headers: { 'content-type': 'text/html' } });
    await register.sync();
    assert.deepEqual(
      [register.status().unsent, register.status().flagged, register.client.enrolment.isActive()],
      [1, 0, true],
    );
  }
});

test("queued sales arrive under their cashier after the cashier's token expires and they are deactivated", async (t) => {
  const { chain, cashier, register, sellTimes } = await openShop(t);
  await sellTimes(5);
  await chain.admin.patch(`/masters/employees/${cashier.id}`, { active: false });
  chain.clock.offsetMs = 13 * HOUR_MS;
  await register.sync();
  const sales = await (await chain.home.register.signIn(ADMIN_PIN)).list('/sales');
  assert.deepEqual(
    sales.map((sale) => sale.employeeId),
    Array(5).fill(cashier.id),
  );
  assert.equal(register.client.session.store.getState().employee, null);
});

test('a sale rung offline at the old price arrives at that price', async (t) => {
  const { chain, tea, register, salesOnServer } = await openShop(t);
  await chain.admin.patch(`/products/${tea.id}`, { price: 250 });
  await register.sell(tea.code);
  await register.sync();
  await register.sell(tea.code);
  await register.sync();
  assert.deepEqual(
    (await salesOnServer()).map(({ total, flags }) => [total, flags]),
    [
      [250, []],
      [220, []],
    ],
  );
});

test('a 401 pauses the queue, which uploads to its own store after enrolling elsewhere', async (t) => {
  const { chain, tea, register } = await openShop(t);
  const other = await chain.addStore('B');
  const admin = await other.register.signIn(ADMIN_PIN);
  await register.sell(tea.code);
  await admin.post(`/masters/devices/${chain.home.register.deviceId}/revoke`, {});
  await register.sync();
  assert.deepEqual([register.client.enrolment.isActive(), register.status().unsent], [false, 1]);
  assert.equal(register.client.session.store.getState().employee, null);
  await register.enrolAt(other);
  assert.deepEqual(
    (await admin.list('/sales')).map(({ storeId, flags }) => [storeId, flags]),
    [[chain.home.id, []]],
  );
});

test('only records that are old, acknowledged and settled are forgotten', async (t) => {
  const { chain, tea, register } = await openShop(t, { pin: ADMIN_PIN });
  const settled = await register.sell(tea.code);
  await register.client.records.record({ kind: 'settle', denominations: {}, expected: 0, counted: 0 });
  const unsettled = await register.sell(tea.code);
  const kept = async () => (await register.client.journal.read([settled.seq, unsettled.seq])).map(({ seq }) => seq);
  register.clock.offsetMs = 400 * DAY_MS;
  await register.sync();
  assert.deepEqual(await kept(), [settled.seq, unsettled.seq]);
  register.clock.offsetMs = 0;
  chain.clock.offsetMs = 36 * DAY_MS;
  await register.sync();
  assert.deepEqual(await kept(), [unsettled.seq]);
});

test('a sale in one store reaches a watcher in another, and a new product reaches its catalogue', async (t) => {
  const { chain, tea, register } = await openShop(t, { live: true, pin: ADMIN_PIN });
  const other = await chain.addStore('B');
  let seen;
  register.client.live.watch(
    [`product:${tea.id}`],
    async () => (seen = (await register.client.api.get('/stock', { productId: tea.id })).items),
  );
  await eventually(() => assert.deepEqual(seen, []));
  await other.register.sell([tea]);
  await eventually(() =>
    assert.deepEqual(
      seen.map(({ storeId, qty }) => [storeId, qty]),
      [[other.id, -1]],
    ),
  );
  const soap = await chain.addProduct({ name: 'ハンドソープ' });
  await eventually(async () =>
    assert.deepEqual(
      (await register.client.catalogue.search('ｿｰﾌﾟ はんど')).map(({ id }) => id),
      [soap.id],
    ),
  );
});
