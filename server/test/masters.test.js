import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller } from './support/caller.js';
import { startChain } from './support/chain.js';
import { assertRefused } from './support/refusals.js';

const names = (items) => items.map((item) => item.name);

test('head office opens a store whose first register enrols once by its code', async (t) => {
  const { app, admin, guest, addStaff } = await startChain(t);
  const office = await addStaff('headOffice');
  const opening = { code: 'B', name: '駅前店', area: '関東', registerName: 'レジ1' };
  const { store, device, enrolment } = await office.post('/masters/stores/open', opening);
  const deviceNow = async () => (await office.list(`/masters/devices?storeId=${store.id}`))[0];
  assert.deepEqual(await deviceNow(), { ...device, enrolledAt: null, lastSeenAt: null, unsent: 0 });

  const register = caller(app, (await guest.post('/auth/enrol-by-code', enrolment)).token);
  await assertRefused(guest.send('POST', '/auth/enrol-by-code', enrolment), 401, 'wrong_code');
  await register.post('/sync', { unsent: 3 });
  const seen = await deviceNow();
  assert.ok(Date.parse(seen.lastSeenAt) >= Date.parse(seen.enrolledAt));
  assert.equal(seen.unsent, 3);

  await office.post(`/masters/devices/${device.id}/revoke`, {});
  assert.equal((await deviceNow()).enrolledAt, null);
  await assertRefused(register.send('POST', '/sync', {}), 401, 'unauthorized');

  await assertRefused(office.send('POST', '/masters/stores/open', opening), 409, 'already_used', 'code');
  assert.equal((await admin.list('/masters/devices')).length, 2);
});

test('someone who works in one store edits no other, and opens none', async (t) => {
  const { home, addStaff, addStore } = await startChain(t);
  const other = await addStore('B');
  const local = await addStaff(['masters.edit', 'devices.edit']);
  await local.patch(`/masters/stores/${home.id}`, { phone: '03-0000-0000' });
  for (const [method, path, body] of [
    ['PATCH', `/masters/stores/${other.id}`, { open: false }],
    ['POST', '/masters/stores/open', { code: 'C', name: 'C店', registerName: 'レジ1' }],
    ['POST', '/masters/devices', { storeId: other.id, name: 'レジ2' }],
    ['PATCH', `/masters/devices/${other.register.deviceId}`, { storeId: home.id }],
    ['POST', `/masters/devices/${other.register.deviceId}/enrolment-code`, {}],
  ]) {
    assert.ok([403, 422].includes((await local.send(method, path, body)).status), path);
  }
  assert.deepEqual(
    (await local.list('/masters/devices')).map((device) => device.storeId),
    [home.id],
  );
});

test('an edit keeps the fields that it does not name, and a bad one names its field', async (t) => {
  const { admin, addStore } = await startChain(t);
  const store = await addStore('B', { taxMode: 'exclusive', dateChangeHour: 4, area: '関西' });
  const path = `/masters/stores/${store.id}`;
  const { name, taxMode, dateChangeHour, area } = await admin.patch(path, { name: '梅田店' });
  assert.deepEqual([name, taxMode, dateChangeHour, area], ['梅田店', 'exclusive', 4, '関西']);
  const bad = { registrationNo: 'T123', timeZone: 'Mars/Base', dateChangeHour: 24, name: ' ', taxMode: null };
  for (const [field, value] of Object.entries(bad)) {
    await assertRefused(admin.send('PATCH', path, { [field]: value }), 422, 'invalid', field);
  }
});

test('a master is retired and never deleted: what uses it keeps it, and nothing new takes it', async (t) => {
  const { admin, food, goods, rates, addProduct } = await startChain(t);
  const [tea, soap] = [await addProduct(), await addProduct({ deptId: goods.id })];
  assert.equal((await admin.send('DELETE', `/masters/departments/${food.id}`)).status, 404);
  await assertRefused(admin.send('PATCH', `/masters/tax-rates/${rates[8].id}`, { retired: true }), 409, 'in_use');

  await admin.patch(`/masters/departments/${food.id}`, { retired: true });
  assert.deepEqual(names(await admin.list('/masters/departments?status=retired')), ['食品']);
  assert.deepEqual(names(await admin.list('/masters/departments?status=active')), ['日用品']);
  assert.equal((await admin.patch(`/products/${tea.id}`, { price: 230 })).deptId, food.id);
  await assertRefused(admin.send('PATCH', `/products/${soap.id}`, { deptId: food.id }), 422, 'retired_reference');

  await admin.patch(`/masters/tax-rates/${rates[8].id}`, { retired: true });
  const restoring = admin.send('PATCH', `/masters/departments/${food.id}`, { retired: false });
  await assertRefused(restoring, 422, 'retired_reference', 'taxRateId');
});

test('a name, a start date or a label prefix cannot be entered twice', async (t) => {
  const { admin, rates } = await startChain(t);
  for (const [kind, body, field] of [
    ['departments', { name: '酒類', taxRateId: rates[10].id }, 'name'],
    ['purchase-categories', { name: '買取' }, 'name'],
    ['attributes', { kind: 'color', value: '赤' }, 'value'],
  ]) {
    await admin.post(`/masters/${kind}`, body);
    await assertRefused(admin.send('POST', `/masters/${kind}`, body), 409, 'already_used', field);
  }
  await admin.post('/masters/attributes', { kind: 'brand', value: '赤' });
  const changes = [1, 2].map((ratePct) => ({ startsOn: '2099-04-01', ratePct }));
  await assertRefused(admin.send('PATCH', `/masters/tax-rates/${rates[8].id}`, { changes }), 422, 'invalid', 'changes');
  const barcodeLayouts = [5, 6].map((itemDigits) => ({ prefix: '21', itemDigits, priceDigits: 4 }));
  await assertRefused(admin.send('PATCH', '/masters/settings/main', { barcodeLayouts }), 422, 'invalid');
});

test('only an administrator changes the denominations', async (t) => {
  const { admin, addStaff } = await startChain(t);
  const office = await addStaff('headOffice');
  const denominations = [100, 1000, 2000];
  await assertRefused(office.send('PATCH', '/masters/settings/main', { denominations }), 403, 'forbidden');
  await admin.patch('/masters/settings/main', { denominations });
  assert.deepEqual((await office.patch('/masters/settings/main', { segments: ['学生'] })).denominations, denominations);
});

test('a search ignores width and kana, and finds a device by its store', async (t) => {
  const { admin, addStore } = await startChain(t);
  await addStore('S01', { name: 'サクラ台店', area: '関東' });
  await addStore('S02', { name: '梅田店', area: '関西' });
  const found = async (kind, q) => names(await admin.list(`/masters/${kind}?q=${encodeURIComponent(q)}`));
  assert.deepEqual(await found('stores', 'さくら'), ['サクラ台店']);
  assert.deepEqual(await found('stores', '関西 ｓ０'), ['梅田店']);
  assert.deepEqual(await found('devices', '梅田'), ['レジ1']);
});

test('budgets are set by month, and read only within the scope of the reports', async (t) => {
  const { admin, home, addStaff, addStore } = await startChain(t);
  const other = await addStore('B');
  const plan = (storeId, amounts) => ({
    storeId,
    months: Object.entries(amounts).map(([month, amount]) => ({ month, amount })),
  });
  await admin.put('/masters/budgets', plan(home.id, { '2027-01': 5, '2027-02': 6, '2027-03': 7 }));
  await admin.put('/masters/budgets', plan(home.id, { '2027-01': 3_000_000_000, '2027-02': null }));
  await admin.post('/masters/budgets', { storeId: other.id, month: '2027-01', amount: 9 });
  const amounts = async (reader, query = '') =>
    (await reader.list(`/masters/budgets${query}`)).map((row) => row.amount);

  const [manager, cashier] = [await addStaff('manager'), await addStaff('cashier')];
  assert.deepEqual(await amounts(manager), [3_000_000_000, 7]);
  assert.deepEqual(await amounts(admin, '?from=2027-02&to=2027-03'), [7]);
  assert.deepEqual(await amounts(admin, `?storeId=${other.id}`), [9]);
  await assertRefused(manager.send('GET', `/masters/budgets?storeId=${other.id}`), 403, 'forbidden');
  await assertRefused(cashier.send('GET', '/masters/budgets'), 403, 'forbidden');
  await assertRefused(manager.send('PUT', '/masters/budgets', plan(home.id, {})), 403, 'forbidden');
  await assertRefused(admin.send('PUT', '/masters/budgets', plan(home.id, { '2027-13': 1 })), 422, 'invalid');
});
