import assert from 'node:assert/strict';
import { test } from 'node:test';
import { discountSubtotal } from '@pos/domain/cart';
import { DAY_MS } from '@pos/domain/days';
import { receipt } from '@pos/domain/documents/receipts';
import { plainText } from '@pos/domain/documents/rows';
import { openCounter } from './support/counter.js';

const units = (qty) => [{ lineIndex: 0, qty }];
const stages = ({ returns }) => returns.store.getState().open.map(({ stage }) => stage);
const storedReturns = (chain) => chain.admin.list('/sales?kind=return');

async function giveBack({ client }, saleId, qty) {
  const { record, isDue } = await client.returns.take(await client.sales.byId(saleId), units(qty));
  assert.equal(isDue, true);
  await client.returns.close(record.id);
  return record;
}

async function sellByCard({ register, soap }) {
  await register.scan(soap.code);
  const { committed } = await register.client.checkout.payCard();
  await register.sync();
  return register.client.sales.byId(committed.body.id);
}

for (const offline of [false, true]) {
  test(`${offline ? 'offline' : 'online'}, single returns add up to what was paid, and no more can be returned`, async (t) => {
    const { chain, register, soap, setOffline } = await openCounter(t);
    await setOffline(offline);
    await register.scan(soap.code, soap.code, soap.code);
    register.client.cart.change((cart) => discountSubtotal(cart, { type: 'yen', value: 100 }));
    const { body: sale } = await register.sell();

    const totals = [];
    for (let step = 0; step < 3; step += 1) totals.push((await giveBack(register, sale.id, 1)).total);
    assert.deepEqual(totals, [466, 467, 467]);
    await assert.rejects(giveBack(register, sale.id, 1), { code: 'over_return_limit' });

    await setOffline(false);
    assert.deepEqual(
      (await storedReturns(chain)).map((stored) => [stored.offline, stored.flags]),
      Array(3).fill([offline, []]),
    );
    assert.equal(await chain.stockOf(chain.home, soap), 0);
  });
}

test('a new rate and a retired product change neither the reprint, the report nor the refund', async (t) => {
  const { chain, register } = await openCounter(t);
  const rice = await chain.addProduct({ name: '米', price: 1080 });
  await register.sync();
  const { body: sale } = await register.sell(rice.code);
  await register.sync();
  await chain.admin.patch(`/masters/tax-rates/${chain.rates[8].id}`, { ratePct: 1 });
  await chain.admin.patch(`/products/${rice.id}`, { status: 'retired' });
  await register.sync();

  const found = await register.client.sales.byId(sale.id);
  assert.match(
    plainText(receipt(found, { ...register.client.masters.getState(), language: 'ja' })),
    /8%.*¥1,080\n.*¥80/,
  );
  const { totals } = await chain.admin.get(`/reports?from=${sale.bizDate}&to=${sale.bizDate}&groupBy=day`);
  assert.deepEqual([totals.total, totals.tax], [1080, 80]);
  const refund = await giveBack(register, sale.id, 1);
  assert.deepEqual([refund.total, refund.taxTotal], [1080, 80]);
});

test('a clock set back three days books the return after its sale, on the open day, with a warning', async (t) => {
  const { chain, register, tea, setOffline } = await openCounter(t);
  await setOffline(true);
  const { body: sale } = await register.sell(tea.code);
  register.clock.offsetMs = -3 * DAY_MS;
  await giveBack(register, sale.id, 1);
  await setOffline(false);

  const [stored] = await storedReturns(chain);
  assert.deepEqual([stored.bizDate, stored.flags], [sale.bizDate, []]);
  assert.equal(Math.round(Math.abs(register.status().clockSkewMs) / DAY_MS), 3);
});

test('a return that another register got in first is void, and pays nothing', async (t) => {
  const { chain, register, soap } = await openCounter(t);
  const other = await chain.addStore('B');
  const sale = await other.register.sell([soap]);
  const { sales, returns } = register.client;
  const [found] = (await sales.search({ receiptNo: sale.receiptNo })).items;
  await other.register.post('/sales', other.register.refund(sale, units(1)));

  await assert.rejects(returns.take(found, units(1)), { code: 'over_return_limit' });
  assert.deepEqual(stages(register.client), []);
  assert.deepEqual([register.status().unsent, register.status().flagged], [0, 0]);
  assert.deepEqual((await sales.search({})).items, []);
});

test('with no answer, an own cash sale is refunded as an offline return', async (t) => {
  const { chain, register, tea, setOffline } = await openCounter(t);
  const { body: sale } = await register.sell(tea.code);
  await register.sync();
  register.network.interfere = ({ method, path }) => method === 'POST' && path === '/sales' && 'lose-reply';
  assert.equal((await giveBack(register, sale.id, 1)).offline, true);
  register.network.interfere = () => {};
  await setOffline(false);
  assert.equal((await storedReturns(chain)).length, 1);
});

test("with no answer, another store's sale waits unpaid through a restart, and is then due once", async (t) => {
  const { chain, register, soap, restart } = await openCounter(t);
  const sale = await (await chain.addStore('B')).register.sell([[soap, 2]]);
  const found = await register.client.sales.byId(sale.id);
  register.network.offline = true;
  const { record, isDue } = await register.client.returns.take(found, units(1));
  assert.equal(isDue, false);

  register.network.offline = false;
  const client = await restart();
  assert.deepEqual(stages(client), ['confirming']);
  await assert.rejects(client.returns.take(found, units(1)), { code: 'return_unfinished' });
  const presses = await Promise.all([client.returns.resume(record.id), client.returns.resume(record.id)]);
  assert.deepEqual(
    presses.map((press) => press.isDue),
    [true, false],
  );
  assert.equal((await (await restart()).returns.resume(record.id)).isDue, false);
  assert.equal(await chain.stockOf(chain.home, soap), 1);
});

test("offline, neither a card sale nor another register's sale is returned", async (t) => {
  const counter = await openCounter(t);
  const { chain, register, soap, setOffline } = counter;
  const { sales, returns } = register.client;
  const byCard = await sellByCard(counter);
  const foreign = await sales.byId((await (await chain.addStore('B')).register.sell([soap])).id);
  await setOffline(true);
  await assert.rejects(returns.take(byCard, units(1)), { code: 'card_refund_offline' });
  await assert.rejects(returns.take(foreign, units(1)), { code: 'return_offline' });
});

test('a card refund that is declined, and then unknown across a restart, is paid once', async (t) => {
  const counter = await openCounter(t);
  const { chain, register, gateway, restart } = counter;
  const sale = await sellByCard(counter);
  gateway.failures.refund = 'decline';
  const { record, outcome } = await register.client.returns.take(sale, units(1));
  assert.deepEqual([outcome, stages(register.client)], ['declined', ['refunding']]);
  gateway.failures.refund = 'fail';
  assert.equal((await register.client.returns.resume(record.id)).outcome, 'unknown');

  const { returns, devices, checkout, sales } = await restart();
  await assert.rejects(returns.resume(record.id), { code: 'card_unresolved' });
  await devices.cards.resolve({ outcome: 'approved', cardRef: '0077' }, checkout.commitCard);
  assert.equal((await returns.resume(record.id)).isDue, false);
  assert.equal(gateway.calls.filter(({ method }) => method === 'refund').length, 2);
  assert.equal((await storedReturns(chain)).length, 1);
  assert.deepEqual((await sales.byId(record.id)).tenders, [
    { type: 'card', amount: 500, changeGiven: 0, cardRef: '0077' },
  ]);
});

test('whichever write fails during a card return, finishing it later refunds the card once', async (t) => {
  const counter = await openCounter(t);
  const { chain, register, gateway, restart } = counter;
  const WRITES = 8;
  for (let survives = 0; survives < WRITES; survives += 1) {
    const sale = await sellByCard(counter);
    const refunds = () => gateway.calls.filter(({ method }) => method === 'refund').length;
    let writes = 0;
    register.storage.beforeWrite = () => assert.ok(writes++ < survives, 'The app died.');
    await Promise.allSettled([register.client.returns.take(sale, units(1))]);
    register.storage.beforeWrite = () => {};

    const { returns, devices, checkout } = await restart();
    const outcome = refunds() > survives ? 'approved' : 'declined';
    if (devices.cards.store.getState().attempt) await devices.cards.resolve({ outcome }, checkout.commitCard);
    if (stages({ returns }).length === 0) await returns.take(sale, units(1));
    const [{ id }] = returns.store.getState().open;
    await returns.resume(id);
    await returns.close(id);
    assert.deepEqual([refunds(), stages({ returns })], [survives + 1, []]);
  }
  assert.equal((await storedReturns(chain)).length, WRITES);
});
