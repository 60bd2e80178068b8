import assert from 'node:assert/strict';
import { test } from 'node:test';
import { discountSubtotal } from '@pos/domain/cart';
import { openCounter } from './support/counter.js';

test('cash short of the total is refused, and the cart stays', async (t) => {
  const { register, tea } = await openCounter(t);
  await register.scan(tea.code, tea.code);
  await assert.rejects(register.client.checkout.payCash(439), { code: 'tender_short' });
  const { body } = await register.client.checkout.payCash(500);
  assert.deepEqual(body.tenders, [{ type: 'cash', amount: 500, changeGiven: 60 }]);
});

test('a card is not asked offline, or for a discount that lacks approval', async (t) => {
  const { register, tea, gateway } = await openCounter(t);
  const { checkout, cart } = register.client;
  await register.scan(tea.code);
  cart.change((current) => discountSubtotal(current, { type: 'percent', value: 21 }));
  await assert.rejects(checkout.payCard(), { code: 'forbidden' });
  cart.change((current) => discountSubtotal(current, null));
  register.network.offline = true;
  await register.sync();
  await assert.rejects(checkout.payCard(), { code: 'card_offline' });
  assert.deepEqual(gateway.calls, []);
});

test('a declined card leaves the cart to be paid in cash', async (t) => {
  const { register, tea, gateway } = await openCounter(t);
  await register.scan(tea.code);
  gateway.failures.charge = 'decline';
  assert.equal((await register.client.checkout.payCard()).outcome, 'declined');
  assert.equal((await register.client.checkout.payCash(220)).body.total, 220);
});

test('an unknown card result freezes the cart, and after a restart ends in one sale and one charge', async (t) => {
  const { chain, register, tea, gateway, restart } = await openCounter(t);
  await register.scan(tea.code);
  gateway.failures.charge = 'fail';
  assert.equal((await register.client.checkout.payCard()).outcome, 'unknown');

  const { checkout, cart, holds, devices } = await restart();
  await assert.rejects(register.scan(tea.code), { code: 'card_unresolved' });
  await assert.rejects(checkout.payCash(220), { code: 'card_unresolved' });
  await assert.rejects(holds.hold(), { code: 'card_unresolved' });
  await devices.cards.resolve({ outcome: 'approved', cardRef: '0042' }, checkout.commitCard);
  await register.sync();

  const sales = await chain.admin.list('/sales');
  assert.deepEqual(
    sales.map((sale) => sale.tenders),
    [[{ type: 'card', amount: 220, changeGiven: 0, cardRef: '0042' }]],
  );
  assert.equal(gateway.calls.length, 1);
  assert.deepEqual(cart.store.getState().lines, []);
  assert.equal((await restart()).devices.cards.store.getState().attempt, null);
});

test('a held cart outlives a restart, and restoring it holds the cart in hand', async (t) => {
  const { register, tea, soap, restart } = await openCounter(t);
  const names = (cart) => cart.lines.map((line) => line.name);
  await register.scan(tea.code);
  await register.client.holds.hold();
  await register.scan(soap.code);

  const { holds, cart, counts } = await restart();
  await holds.restore(holds.store.getState().carts[0].id);
  assert.deepEqual(names(cart.store.getState()), [tea.name]);
  assert.deepEqual(
    holds.store.getState().carts.map((held) => names(held.cart)),
    [[soap.name]],
  );
  assert.equal(counts.getState().holds, 1);
});

test('a hold that cannot be saved leaves the cart as it was', async (t) => {
  const { register, tea } = await openCounter(t);
  await register.scan(tea.code);
  register.storage.beforeWrite = () => assert.fail('The disk is full.');
  await assert.rejects(register.client.holds.hold(), { code: 'storage_failed' });
  assert.equal(register.client.cart.store.getState().lines.length, 1);
  assert.deepEqual(register.client.holds.store.getState().carts, []);
});
