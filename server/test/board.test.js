import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS, MINUTE_MS, storeDay } from '@pos/domain/days';
import { startChain } from './support/chain.js';
import { madeAt } from './support/trading.js';

/** A chain at 12:00 on 15 June 2027 in Tokyo, with a department key that moves no stock. */
async function startAtNoon(t, secondStore) {
  const chain = await startChain(t);
  const second = secondStore && (await chain.addStore('B', secondStore));
  const travel = async (ms) => {
    chain.clock.offsetMs += ms;
    Object.assign(chain.admin, await chain.home.register.signIn(chain.admin.pin));
  };
  await travel(Date.parse('2027-06-15T03:00:00Z') - chain.clock.now());
  await chain.home.register.post('/sync', {});
  const key = { id: null, name: '部門', price: 1000, deptId: chain.food.id };
  const kinds = async () => (await chain.admin.list('/alerts')).map((alert) => alert.kind);
  return { ...chain, second, key, travel, kinds };
}

const settlement = (register, bizDate, expected = 0) =>
  register.record({ kind: 'settle', bizDate, denominations: {}, expected, counted: 0 });

test('each store shows its own business day, against last year and its budget', async (t) => {
  const { admin, home, second, key, services } = await startAtNoon(t, { area: '西', dateChangeHour: 13 });
  await services.db.insertInto('budgets').values({ storeId: home.id, month: '2027-06', amount: 300_000 }).execute();
  await home.register.sell([[key, 3]], { guestCount: 2 });
  await home.register.sell([[key, 2]], madeAt('2026-06-15'));
  await home.register.sell([key], madeAt('2027-06-01'));
  await second.register.sell([[key, 5]]);

  const { totals, areas, stores } = await admin.get('/board');
  const figures = ({ date, total, lastYear, budget, monthTotal }) => [date, total, lastYear, budget, monthTotal];
  assert.deepEqual(stores.map(figures), [
    ['2027-06-15', 3000, 2000, 10_000, 4000],
    ['2027-06-14', 5000, 0, null, 5000],
  ]);
  assert.deepEqual([totals.total, totals.guests, totals.monthBudget, totals.withoutBudget], [8000, 3, 150_000, 1]);
  assert.deepEqual(
    areas.map(({ area, total }) => [area, total]),
    [
      ['', 3000],
      ['西', 5000],
    ],
  );
});

test('a manager sees and clears only their own stores', async (t) => {
  const { admin, addStore, addStaff, addProduct, home } = await startChain(t);
  const other = await addStore('B');
  await other.register.sell([await addProduct({ price: 7777 })]);
  const manager = await addStaff('manager');
  const board = await manager.get('/board');
  assert.deepEqual([board.stores.map(({ id }) => id), board.totals.total], [[home.id], 0]);
  assert.deepEqual(await manager.list('/alerts'), []);
  const [{ storeId, id }] = await admin.list('/alerts');
  assert.equal((await manager.send('GET', `/board?storeId=${other.id}`)).status, 403);
  assert.equal((await manager.send('GET', `/alerts/detail?storeId=${storeId}&id=${id}`)).status, 403);
  assert.equal((await manager.send('POST', '/alerts/clear', { items: [{ storeId, id }] })).status, 403);
  await manager.post('/alerts/clear', { items: [{ storeId: home.id, id }] });
  assert.equal((await admin.list('/alerts')).length, 1);
});

test('a missing receipt number is a gap until it arrives, and a refused one is not', async (t) => {
  const { admin, home, key, kinds } = await startAtNoon(t);
  const [first, lost, wrong, last] = [{}, {}, { total: 1 }, {}].map((fields) => home.register.sale([key], fields));
  await home.register.post('/sales', { records: [first, wrong, last] });
  const [refused, gap] = await admin.list('/alerts');
  const open = ({ id }) => admin.get(`/alerts/detail?storeId=${home.id}&id=${id}`);
  assert.deepEqual([gap.detail.count, (await open(gap)).detail.receiptNos], [1, [lost.receiptNo]]);
  assert.deepEqual([refused.detail.record, (await open(refused)).detail.record], [undefined, wrong]);

  await home.register.post('/sales', lost);
  assert.deepEqual(await kinds(), ['refused']);
  await admin.post('/alerts/clear', { items: [refused] });
  assert.deepEqual(await kinds(), []);
  assert.deepEqual(
    (await admin.list('/alerts?cleared=true')).map((one) => one.clearedByName),
    ['管理者'],
  );
});

test('a trading register that falls silent shows, and shows again the next time after being cleared', async (t) => {
  const { admin, home, key, travel, kinds } = await startAtNoon(t);
  await home.register.sell([key]);
  await travel(9 * MINUTE_MS);
  assert.deepEqual(await kinds(), []);
  await travel(2 * MINUTE_MS);
  assert.deepEqual(await kinds(), ['silent']);
  await admin.post('/alerts/clear', { items: await admin.list('/alerts') });
  assert.deepEqual(await kinds(), []);
  await home.register.post('/sync', { unsent: 3, flagged: 1 });
  await travel(11 * MINUTE_MS);
  assert.deepEqual((await admin.get('/board')).totals.attention, { held: 1, silent: 1, unsent: 1 });
});

test('an unsettled day shows until it is settled, and a settled register may be off overnight', async (t) => {
  const { home, key, travel, kinds, clock } = await startAtNoon(t);
  await home.register.sell([key]);
  await travel(DAY_MS);
  assert.deepEqual(await kinds(), ['silent', 'unsettled']);
  await home.register.post('/sales', settlement(home.register, addDays(storeDay(clock.now(), home), -1), 10));
  await travel(DAY_MS);
  assert.deepEqual(await kinds(), ['variance']);
});

test('negative stock and provisional products show by store', async (t) => {
  const { admin, home, addProduct, food } = await startChain(t);
  await home.register.sell([await addProduct(), await addProduct()]);
  const entered = { id: 'new-1', code: 'X-1', name: '新商品', price: 100, deptId: food.id, status: 'provisional' };
  await home.register.post('/products', { ...entered, employeeId: admin.id });
  const counts = (await admin.list('/alerts')).map(({ kind, detail }) => [kind, detail.count]);
  assert.deepEqual(counts, [
    ['negative', 2],
    ['provisional', 1],
  ]);
});

test('replaced enrolments, revoked and retired devices and closed stores raise nothing', async (t) => {
  const { admin, addStore, enrol } = await startChain(t);
  const stores = [await addStore('B'), await addStore('C'), await addStore('D'), await addStore('E')];
  for (const { register } of stores) await register.post('/sync', { unsent: 2 });
  assert.equal((await admin.list('/alerts')).length, 4);
  await enrol(stores[0].register.deviceId);
  await admin.post(`/masters/devices/${stores[1].register.deviceId}/revoke`);
  await admin.patch(`/masters/devices/${stores[2].register.deviceId}`, { retired: true });
  await admin.patch(`/masters/stores/${stores[3].id}`, { open: false });
  assert.deepEqual(await admin.list('/alerts'), []);
  assert.equal((await admin.get('/board')).stores.length, 4);
});
