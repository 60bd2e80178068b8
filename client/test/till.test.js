import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@pos/domain/days';
import { startChain } from '../../server/test/support/chain.js';
import { createFakeGateway } from '../src/devices/fakeGateway.js';
import { openRegister } from './support/register.js';

const NOON_IN_TOKYO = Date.parse('2027-01-06T12:00:00+09:00');

/** A register at noon, so that no test meets midnight by chance. */
async function openTill(t) {
  t.mock.timers.enable({ apis: ['Date'], now: NOON_IN_TOKYO });
  const chain = await startChain(t);
  const tea = await chain.addProduct({ price: 440 });
  const register = await openRegister(t, chain);
  const till = () => register.client.till;
  return { chain, tea, register, till, today: till().status().businessDay };
}

test('expected cash counts unsent sales net of change, cash refunds and cash moves, but no card sale', async (t) => {
  const { chain, tea, register, till } = await openTill(t);
  const [soap, pan] = [await chain.addProduct({ price: 800 }), await chain.addProduct({ price: 2000 })];
  await register.sync();
  const { checkout, devices, returns, sales } = register.client;
  devices.attach(createFakeGateway());
  await till().setFloat(30_000);
  await register.scan(pan.code);
  await checkout.payCard();
  register.network.offline = true;
  await register.sync();
  await register.scan(tea.code, soap.code);
  await returns.take(await sales.present(await checkout.payCash(10_000)), [{ lineIndex: 0, qty: 1 }]);
  await till().makeChange({ 1000: 1, 100: -10 });
  await register.restart();
  assert.equal((await till().period()).expected, 30_800);

  await till().payIn({ amount: 5000, reason: '補充' });
  await till().payOut({ amount: 20_000, reason: '回収' });
  const { body } = await till().settle({ 10_000: 1, 5000: 1, 100: 7 });
  assert.deepEqual([body.expected, body.counted], [15_800, 15_700]);
  assert.deepEqual(body.summary.taxes, [{ ratePct: 8, amount: 2800, tax: 207 }]);
  register.network.offline = false;
  await register.sync();
  assert.deepEqual([register.status().unsent, register.status().flagged], [0, 0]);
});

test('change-making that does not net to zero is refused, and a cashier cannot move or count cash', async (t) => {
  const { chain, register, till } = await openTill(t);
  await assert.rejects(till().makeChange({ 1000: 1, 100: -9 }), { code: 'inconsistent' });
  await register.client.session.signIn((await chain.addStaff('cashier')).pin);
  await assert.rejects(till().payOut({ amount: 1, reason: 'x' }), { status: 403 });
  await assert.rejects(till().settle({}), { status: 403 });
  assert.deepEqual((await till().period()).events, []);
});

test('a day is settled once, even when pressed twice, and the next sale opens the next day', async (t) => {
  const { tea, register, till, today } = await openTill(t);
  await till().setFloat(30_000);
  await register.sell(tea.code);
  const presses = await Promise.allSettled([till().settle({ 10_000: 3 }), till().settle({ 10_000: 3 })]);
  assert.deepEqual([presses[0].value.body.bizDate, presses[1].reason.code], [today, 'already_settled']);

  assert.equal((await register.sell(tea.code)).body.bizDate, addDays(today, 1));
  await register.restart();
  await assert.rejects(till().settle({}), { code: 'already_settled' });
  assert.equal(till().status().needsFloat, false);
  register.clock.offsetMs += DAY_MS;
  assert.deepEqual([till().status().needsFloat, till().status().lastFloat], [true, 30_000]);
  assert.equal((await till().period()).expected, 30_440);
});

test('counting and settling after midnight closes the earlier day and leaves the new one open', async (t) => {
  const { tea, register, till, today } = await openTill(t);
  await register.sell(tea.code);
  register.clock.offsetMs += DAY_MS / 2 + 60_000;
  assert.deepEqual([till().status().isOverdue, till().status().needsFloat], [true, false]);
  await till().noteDrawerOpening();
  await till().check({ 100: 4 });
  assert.equal((await till().settle({ 100: 4, 10: 4 })).body.bizDate, today);
  assert.deepEqual([till().status().isOverdue, till().status().needsFloat], [false, true]);
  assert.equal((await register.sell(tea.code)).body.bizDate, addDays(today, 1));
  assert.deepEqual(
    (await till().sheets()).map(({ kind }) => kind),
    ['settle', 'check'],
  );
});

test('selling on past an unsettled day puts both days in one settlement', async (t) => {
  const { tea, register, till, today } = await openTill(t);
  await register.sell(tea.code);
  register.clock.offsetMs += DAY_MS;
  await register.sell(tea.code);
  const { body } = await till().settle({});
  assert.deepEqual([body.bizDate, body.summary.sales.count], [addDays(today, 1), 2]);
});

test('held sales survive a check and a settlement that could not be saved, and go with one that is', async (t) => {
  const { tea, register, till } = await openTill(t);
  const held = () => register.client.holds.store.getState().carts.length;
  await register.scan(tea.code);
  await register.client.holds.hold();
  await till().check({});
  register.storage.beforeWrite = () => assert.fail('disk full');
  await assert.rejects(till().settle({}), { code: 'storage_failed' });
  assert.equal(held(), 1);
  register.storage.beforeWrite = () => {};
  assert.equal((await till().settle({})).body.summary.heldDiscarded, 1);
  await register.restart();
  assert.equal(held(), 0);
});

test('an unknown card result holds up the settlement', async (t) => {
  const { tea, register, till } = await openTill(t);
  register.client.devices.attach(createFakeGateway({ failures: { charge: 'fail' } }));
  await register.scan(tea.code);
  await register.client.checkout.payCard();
  await assert.rejects(till().settle({}), { code: 'card_unresolved' });
});

test('a return that the server refuses stops counting against the drawer', async (t) => {
  const { tea, register, till } = await openTill(t);
  const { returns, sales } = register.client;
  const sale = await sales.present(await register.sell(tea.code));
  await register.sync();
  register.network.interfere = async ({ path, data }) => {
    if (path !== '/sales') return undefined;
    assert.equal((await till().period()).expected, 0);
    const [{ id }] = JSON.parse(data).records;
    return { status: 200, data: { results: [{ id, status: 409, error: { code: 'over_return_limit' } }] } };
  };
  await assert.rejects(returns.take(sale, [{ lineIndex: 0, qty: 1 }]), { code: 'over_return_limit' });
  assert.equal((await till().period()).expected, 440);
});
