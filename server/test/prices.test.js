import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS, wallClock } from '@pos/domain/days';
import { priceOn } from '@pos/domain/schedules';
import { ADMIN_PIN, startChain } from './support/chain.js';
import { assertRefused } from './support/refusals.js';

async function pricedChain(t) {
  const chain = await startChain(t);
  const tea = await chain.addProduct();
  const today = wallClock(chain.clock.now(), 'Asia/Tokyo').date;
  const day = (days) => addDays(today, days);
  const priceAt = async (store, days) =>
    priceOn((await store.register.post('/sync', {})).feeds.products.items[0], day(days));
  return { ...chain, tea, day, priceAt, path: `/products/${tea.id}/prices` };
}

test("an area's price wins over the chain's until it ends, and reaches no other store", async (t) => {
  const { admin, home, addStore, path, day, priceAt } = await pricedChain(t);
  const [osaka, kobe] = [await addStore('B', { area: '関西' }), await addStore('C', { area: '関西' })];
  await admin.post(path, { area: '関西', price: 200 });
  await admin.post(path, { storeIds: [kobe.id], price: null, startsOn: day(3) });
  await admin.post(path, { price: 250, startsOn: day(2) });
  const week = (store) => Promise.all([0, 1, 2, 3].map((days) => priceAt(store, days)));
  assert.deepEqual(await week(home), [220, 220, 250, 250]);
  assert.deepEqual(await week(osaka), [200, 200, 200, 200]);
  assert.deepEqual(await week(kobe), [200, 200, 200, 250]);

  const left = await admin.post(path, { storeIds: [osaka.id], price: null });
  assert.deepEqual(left.stores, [{ storeId: kobe.id, price: 200, priceChanges: [{ startsOn: day(3), price: null }] }]);
});

test('a product looked up online carries its own store’s price', async (t) => {
  const { admin, home, addStore, path, day, tea } = await pricedChain(t);
  const other = await addStore('B');
  await admin.post(path, { storeIds: [other.id], price: 0 });
  const lookUp = async (store) => priceOn((await store.register.list(`/products?code=${tea.code}`))[0], day(0));
  assert.deepEqual([await lookUp(home), await lookUp(other)], [220, 0]);
});

test('a date holds one change, which can be cancelled until it begins', async (t) => {
  const { admin, home, clock, path, day } = await pricedChain(t);
  for (const [days, price] of [
    [5, 300],
    [1, 240],
    [1, 250],
  ])
    await admin.post(path, { price, startsOn: day(days) });
  const { priceChanges } = await admin.post(`${path}/cancel`, { startsOn: day(5) });
  assert.deepEqual(priceChanges, [{ startsOn: day(1), price: 250 }]);

  clock.offsetMs += DAY_MS;
  const later = await home.register.signIn(ADMIN_PIN);
  assert.deepEqual(await later.get(path), { price: 250, priceChanges: [], stores: [] });
  await assertRefused(later.send('POST', `${path}/cancel`, { startsOn: day(1) }), 409, 'already_begun');
});

test('a price set now replaces a change that has begun, keeps those to come, and is audited against it', async (t) => {
  const { admin, home, clock, path, day, tea, priceAt } = await pricedChain(t);
  await admin.post(path, { price: 250, startsOn: day(1) });
  await admin.post(path, { price: 300, startsOn: day(9) });
  clock.offsetMs += DAY_MS;
  const later = await home.register.signIn(ADMIN_PIN);
  await later.patch(`/products/${tea.id}`, { price: 220 });
  assert.deepEqual([await priceAt(home, 1), await priceAt(home, 9)], [220, 300]);
  assert.deepEqual((await later.list(`/audit?subjectId=${tea.id}`))[0].changes, { price: [250, 220] });
});

test('a price needs a real store or area, an amount, and a date that has not passed', async (t) => {
  const { admin, path, day } = await pricedChain(t);
  const setting = (body) => admin.send('POST', path, { price: 1, ...body });
  await assertRefused(setting({ startsOn: day(-1) }), 422, 'date_past', 'startsOn');
  await assertRefused(setting({ area: '月面' }), 422, 'unknown_reference', 'area');
  await assertRefused(setting({ storeIds: ['nowhere'] }), 422, 'unknown_reference', 'storeIds');
  for (const body of [{ storeIds: [] }, { area: '' }, { price: null }, { price: 1.5 }]) {
    await assertRefused(setting(body), 422, 'invalid');
  }
  assert.equal((await admin.get(path)).price, 220);
});

test("a store's staff neither see nor set another store's price", async (t) => {
  const { admin, home, addStore, addStaff, path } = await pricedChain(t);
  const other = await addStore('B', { area: '関西' });
  await admin.post(path, { storeIds: [home.id, other.id], price: 200 });
  const local = await addStaff(['masters.edit']);
  assert.deepEqual(
    (await local.get(path)).stores.map(({ storeId }) => storeId),
    [home.id],
  );
  await assertRefused(local.send('POST', path, { area: '関西', price: 1 }), 403, 'forbidden');
  await assertRefused((await addStaff('manager')).send('POST', path, { price: 1 }), 403, 'forbidden');
});
