import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADMIN_PIN, startChain } from './support/chain.js';
import { assertRefused } from './support/refusals.js';

const hire = (by, role, pin, storeIds, more) =>
  by.send('POST', '/masters/employees', { name: '新人', pin, roleId: role.id, storeIds, ...more });
const edit = (by, { id }, fields) => by.send('PATCH', `/masters/employees/${id}`, fields);
const editRole = (by, { id }, fields) => by.send('PATCH', `/masters/roles/${id}`, fields);

test('a PIN is unique among those who can sign in at one store', async (t) => {
  const { admin, roles, home, addStore } = await startChain(t);
  const other = await addStore('B');
  const first = (await hire(admin, roles.cashier, '1234', [home.id])).body;
  await assertRefused(hire(admin, roles.cashier, '1234', [home.id, other.id]), 409, 'pin_taken', 'pin');
  await assertRefused(hire(admin, roles.cashier, ADMIN_PIN, [other.id]), 409, 'pin_taken');

  const second = (await hire(admin, roles.cashier, '1234', [other.id])).body;
  assert.equal((await other.register.signIn('1234')).id, second.id);
  await assertRefused(edit(admin, second, { storeIds: [home.id] }), 409, 'pin_taken');

  await edit(admin, first, { active: false });
  assert.equal((await edit(admin, second, { storeIds: [home.id] })).status, 200);
  await assertRefused(edit(admin, first, { active: true }), 409, 'pin_taken');
});

test('whoever can sign in at every store needs six digits, however they came to', async (t) => {
  const { admin, roles, home } = await startChain(t);
  await assertRefused(hire(admin, roles.headOffice, '12345', []), 422, 'six_digit_pin', 'pin');
  await assertRefused(hire(admin, roles.cashier, '1234', [], { allStores: true }), 422, 'six_digit_pin');
  const cashier = (await hire(admin, roles.cashier, '1234', [home.id])).body;
  await assertRefused(edit(admin, cashier, { roleId: roles.headOffice.id }), 422, 'six_digit_pin');
  const permissions = [...roles.cashier.permissions, 'stores.all'];
  await assertRefused(editRole(admin, roles.cashier, { permissions }), 422, 'six_digit_pin', 'permissions');
  assert.equal((await edit(admin, cashier, { roleId: roles.headOffice.id, pin: '123456' })).status, 200);
});

test('PIN clashes are audited, and lock after five even with successes between', async (t) => {
  const { admin, roles, home, clock } = await startChain(t);
  for (let tries = 0; tries < 5; tries += 1) {
    assert.equal((await hire(admin, roles.cashier, `200${tries}`, [home.id])).status, 201);
    await assertRefused(hire(admin, roles.cashier, ADMIN_PIN, [home.id]), 409, 'pin_taken');
  }
  await assertRefused(hire(admin, roles.cashier, '3000', [home.id]), 429, 'locked');
  const clashes = await admin.list('/audit?subject=pin-clash');
  assert.equal(clashes.length, 5);
  assert.ok(!JSON.stringify(await admin.list('/audit')).includes(ADMIN_PIN));
  clock.offsetMs += 31_000;
  assert.equal((await hire(admin, roles.cashier, '3000', [home.id])).status, 201);
});

test('a clash found by widening a role is counted too', async (t) => {
  const { admin, roles, home, addStore } = await startChain(t);
  const other = await addStore('B');
  await hire(admin, roles.cashier, '123456', [home.id]);
  await hire(admin, roles.manager, '123456', [other.id]);
  await assertRefused(editRole(admin, roles.manager, { permissions: ['stores.all'] }), 409, 'pin_taken');
  assert.equal((await admin.list('/audit?subject=pin-clash')).length, 1);
});

test('nobody grants a permission that they lack, or edits someone who outranks them', async (t) => {
  const { admin, roles, home, addStaff } = await startChain(t);
  const office = await addStaff('headOffice');
  await assertRefused(hire(office, roles.admin, '555555', [home.id]), 403, 'forbidden');
  await assertRefused(edit(office, office, { roleId: roles.admin.id }), 403, 'forbidden');
  await assertRefused(edit(office, admin, { pin: '555555' }), 403, 'forbidden');
  assert.equal((await hire(office, roles.manager, '5555', [home.id])).status, 201);

  const editor = await addStaff(['roles.edit', 'register.sell']);
  const addRole = (permissions) => editor.send('POST', '/masters/roles', { name: '応援', permissions, key: 'admin' });
  await assertRefused(addRole(['cost.view']), 403, 'forbidden');
  await assertRefused(editRole(editor, roles.manager, { permissions: [] }), 403, 'forbidden');
  const { key, permissions } = (await addRole(['register.sell'])).body;
  assert.deepEqual([key, permissions], [undefined, ['register.sell']]);
});

test("someone who manages one store's staff neither sees nor changes another's", async (t) => {
  const { roles, home, addStaff, addStore } = await startChain(t);
  const other = await addStore('B');
  const away = await addStaff('cashier', other);
  const manager = await addStaff([...roles.manager.permissions, 'employees.edit']);
  assert.ok((await manager.list('/masters/employees')).every((employee) => employee.storeIds.includes(home.id)));
  await assertRefused(manager.send('GET', `/masters/employees?storeId=${other.id}`), 403, 'forbidden');
  await assertRefused(edit(manager, away, { storeIds: [home.id] }), 403, 'forbidden');
  await assertRefused(hire(manager, roles.cashier, '7777', [other.id]), 403, 'forbidden');
  await assertRefused(hire(manager, roles.cashier, '777777', [], { allStores: true }), 403, 'forbidden');
});

test('the last administrator cannot be removed or weakened', async (t) => {
  const { admin, roles, addStaff } = await startChain(t);
  await assertRefused(edit(admin, admin, { active: false }), 409, 'last_admin');
  await assertRefused(edit(admin, admin, { roleId: roles.headOffice.id }), 409, 'last_admin');
  await assertRefused(editRole(admin, roles.admin, { permissions: ['roles.edit'] }), 409, 'admin_role_fixed');

  const second = await addStaff('admin');
  const answers = await Promise.all([edit(admin, second, { active: false }), edit(second, admin, { active: false })]);
  assert.equal(answers.filter(({ status }) => status === 200).length, 1);
});

test('a role is retired only once nobody holds it, and cannot then be given', async (t) => {
  const { admin, roles, home } = await startChain(t);
  const role = await admin.post('/masters/roles', { name: '応援', permissions: ['register.sell'] });
  const helper = (await hire(admin, role, '4321', [home.id])).body;
  await assertRefused(editRole(admin, role, { retired: true }), 409, 'in_use');
  await assertRefused(editRole(admin, roles.manager, { retired: true }), 409, 'in_use');
  await edit(admin, helper, { active: false });
  assert.equal((await editRole(admin, role, { retired: true })).status, 200);
  await assertRefused(edit(admin, helper, { active: true }), 422, 'retired_reference', 'roleId');
});

test('a new PIN or a deactivation signs the employee out, and no answer holds a verifier', async (t) => {
  const { admin, addStaff } = await startChain(t);
  const [renumbered, leaver] = [await addStaff('cashier'), await addStaff('cashier')];
  const answer = await edit(admin, renumbered, { pin: '8642' });
  await edit(admin, leaver, { active: false });
  for (const staff of [renumbered, leaver]) await assertRefused(staff.send('GET', '/auth/me'), 401, 'unauthorized');
  for (const { text } of [answer, await admin.send('GET', '/masters/employees'), await admin.send('GET', '/audit')]) {
    assert.doesNotMatch(text, /pinHash|"8642"/);
  }
});
