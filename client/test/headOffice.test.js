import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, wallClock } from '@pos/domain/days';
import { startChain } from '../../server/test/support/chain.js';
import { eventually, openRegister } from './support/register.js';

test('an offline register switches to scheduled prices and rates at its own midnight', async (t) => {
  const chain = await startChain(t);
  const { admin, home, rates, clock } = chain;
  const [tea, rice] = [await chain.addProduct(), await chain.addProduct({ price: 1000 })];
  const register = await openRegister(t, chain);
  const startsOn = addDays(wallClock(clock.now(), 'Asia/Tokyo').date, 2);
  await admin.post(`/products/${tea.id}/prices`, { price: 250, startsOn });
  await admin.patch(`/masters/tax-rates/${rates[8].id}`, { changes: [{ startsOn, ratePct: 1 }] });
  await register.sync();
  await admin.post(`/products/${rice.id}/prices`, { storeIds: [home.id], price: 900, startsOn });
  await register.sync();
  register.network.offline = true;

  async function termsAt(time) {
    register.clock.offsetMs = Date.parse(time) - clock.now();
    const { body } = await register.sell(tea.code, rice.code);
    return body.lines.map((line) => [line.unitPrice, line.ratePct]);
  }
  assert.deepEqual(await termsAt(`${addDays(startsOn, -1)}T23:59+09:00`), [
    [220, 8],
    [1000, 8],
  ]);
  assert.deepEqual(await termsAt(`${startsOn}T00:00+09:00`), [
    [250, 1],
    [900, 1],
  ]);
});

test('changes to a role, a store price and an employee reach a live register unaided', async (t) => {
  const chain = await startChain(t);
  const { admin, home, roles } = chain;
  const [tea, cashier] = [await chain.addProduct(), await chain.addStaff('cashier')];
  const { client } = await openRegister(t, chain, { pin: cashier.pin, live: true });
  assert.ok(client.session.can('register.return'));

  await admin.patch(`/masters/roles/${roles.cashier.id}`, { permissions: ['register.sell', 'settle'] });
  await eventually(() => assert.deepEqual(client.session.store.getState().permissions, ['register.sell', 'settle']));

  await admin.post(`/products/${tea.id}/prices`, { storeIds: [home.id], price: 180 });
  await eventually(async () => assert.equal((await client.catalogue.byId(tea.id)).storePriceChanges[0].price, 180));

  await admin.patch(`/masters/employees/${cashier.id}`, { active: false });
  await eventually(() => assert.equal(client.session.store.getState().employee, null));
});
