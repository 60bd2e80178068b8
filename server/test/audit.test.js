import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY_MS, wallClock } from '@pos/domain/days';
import { ADMIN_PIN, startChain } from './support/chain.js';
import { assertRefused } from './support/refusals.js';

test('the trail says who changed what from what, newest first', async (t) => {
  const { admin, roles, clock, addProduct, addStaff } = await startChain(t);
  const [tea, office] = [await addProduct(), await addStaff('headOffice')];
  clock.offsetMs += 1000;
  await office.patch(`/products/${tea.id}`, { price: 250, name: tea.name });
  clock.offsetMs += 1000;
  await admin.patch(`/masters/roles/${roles.cashier.id}`, { permissions: ['register.sell'] });
  await admin.patch(`/masters/roles/${roles.cashier.id}`, {});
  const [role, price] = await admin.list('/audit');
  assert.deepEqual(role.changes, { permissions: [roles.cashier.permissions, ['register.sell']] });
  assert.deepEqual([price.employeeName, price.label, price.changes], [office.name, '緑茶', { price: [220, 250] }]);
  assert.deepEqual(await admin.list(`/audit?employeeId=${office.id}`), [price]);
  assert.deepEqual(await admin.list('/audit?subject=roles'), [role]);
});

test('a cost never reaches a reader who may not see costs', async (t) => {
  const { admin, addProduct, addStaff } = await startChain(t);
  const tea = await addProduct({ cost: 7319 });
  await admin.patch(`/products/${tea.id}`, { cost: 7320 });
  const reader = await addStaff(['audit.view', 'stores.all']);
  const entries = await reader.list(`/audit?subjectId=${tea.id}`);
  assert.deepEqual(
    entries.map(({ changes }) => [changes.price, changes.cost]),
    [[[null, 220], undefined]],
  );
  assert.equal((await admin.list(`/audit?subjectId=${tea.id}`)).filter(({ changes }) => changes.cost).length, 2);
});

test("a store's reader sees that store and the shared masters, and nothing of another store", async (t) => {
  const { admin, home, roles, addProduct, addStaff, addStore } = await startChain(t);
  const other = await addStore('B');
  await addStaff('cashier', other);
  await addStaff('cashier', other, { storeIds: [other.id, (await addStore('C')).id] });
  await admin.post(`/products/${(await addProduct()).id}/prices`, { storeIds: [home.id, other.id], price: 200 });
  for (const { id } of [home, other])
    await admin.post('/masters/budgets', { storeId: id, month: '2027-01', amount: 1 });

  const manager = await addStaff([...roles.manager.permissions, 'audit.view']);
  const entries = await manager.list('/audit');
  assert.ok(!JSON.stringify(entries).includes(other.id));
  for (const subject of ['products', 'store-prices', 'budgets', 'employees']) {
    assert.equal(entries.filter((entry) => entry.subject === subject).length, 1, subject);
  }
  await assertRefused(manager.send('GET', `/audit?storeId=${other.id}`), 403, 'forbidden');
  assert.deepEqual(await (await addStaff(['audit.view'])).list('/audit?subject=budgets'), []);
});

test("dates are days on the store's clock", async (t) => {
  const { home, clock, food } = await startChain(t);
  const date = addDays(wallClock(clock.now(), 'Asia/Tokyo').date, 2);
  const midnightMs = Date.parse(`${date}T00:00+09:00`);
  const sessions = [];
  for (const sinceMs of [-30_000, 0, DAY_MS - 30_000, DAY_MS]) {
    clock.offsetMs = midnightMs + sinceMs - Date.now();
    sessions.push(await home.register.signIn(ADMIN_PIN));
    await sessions.at(-1).patch(`/masters/departments/${food.id}`, { name: String(sinceMs) });
  }
  const entries = await sessions.at(-1).list(`/audit?from=${date}&to=${date}`);
  assert.deepEqual(
    entries.map((entry) => Number(entry.label)),
    [DAY_MS - 30_000, 0],
  );
});
