import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyCode } from '@pos/domain/codes';
import { office } from '../screens/office.js';
import { eventually, openShop } from '../support/index.js';

const SHOWN_CODE = /^[0-9A-Z]{5}-[0-9A-Z]{5}$/;

async function openDesk(t, options) {
  const shop = await openShop(t);
  const device = await shop.openDevice({ role: 'admin', ...options });
  return { shop, desk: Object.assign(device, office(device)) };
}

test('head office opens a store and hires its cashier, whose register enrols by the code and is later revoked', async (t) => {
  const { shop, desk } = await openDesk(t, { role: 'headOffice' });
  await desk.openMasters('stores');
  await desk.tap('masters.stores.add');
  assert.equal(await desk.field('masters.stores.area').count(), 0);
  await desk.fillAll({
    'masters.stores.name': '駅前店',
    'masters.stores.code': 'A',
    'masters.stores.registrationNo': 'T1',
  });
  await desk.tap('common.save');
  await desk.sees('validation.registrationNo');
  await desk.fill('masters.stores.registrationNo', 'T1234567890123');
  await desk.tap('common.save');
  await desk.sees('errors.already_used');
  await desk.fill('masters.stores.code', 'B');
  await desk.tap('common.save');
  const code = await desk.text(SHOWN_CODE).innerText();

  await desk.tap('masters.stores.addStaff');
  await desk.tap('masters.employees.add');
  await desk.fillAll({ 'masters.employees.name': '新人', 'masters.employees.pin': '2468' });
  await desk.choose('masters.employees.role', shop.roles.cashier.name);
  await desk.save('masters.employees.add');
  await desk.sees('レジ担当 · 駅前店');

  const till = await shop.openNewDevice();
  await till.enrolByCode(code);
  await till.signIn('2468');

  await desk.openMasters('devices');
  await desk.openRow('駅前店 Register 1');
  await desk.tap('masters.devices.revoke');
  await desk
    .dialog('masters.devices.revoke')
    .getByRole('button', { name: desk.t('masters.devices.revoke') })
    .click();
  await desk.sees('masters.devices.revoked');
  await till.button('home.menu').waitFor({ state: 'hidden' });
});

test('a permission taken from a role leaves a signed-in register, and shows in the audit trail', async (t) => {
  const { shop, desk } = await openDesk(t);
  const till = await shop.openDevice({ role: 'cashier' });
  await till.sees('home.to.returns');
  await desk.openMasters('roles');
  await desk.openRow(shop.roles.cashier.name);
  await desk.checkbox('permissions.register.return').click();
  assert.deepEqual(await desk.accessibilityFaults(), []);
  await desk.save('masters.roles.edit');
  await till.seesNo('home.to.returns');

  await desk.open('/audit');
  await desk.sees(`${desk.t('audit.withdrawn')} ${desk.t('permissions.register.return')}`);
});

test('a future tax rate is one form, and a retired department moves to its own list', async (t) => {
  const { shop, desk } = await openDesk(t, { size: 'phone', language: 'ja' });
  await desk.openMasters('tax-rates');
  await desk.openRow(shop.rates[8].name);
  await desk.tap('masters.tax-rates.addChange');
  await desk.fill('masters.tax-rates.newRate', 1);
  await desk.tap('common.save');
  await desk.sees('validation.required');
  await desk.fillDate('products.prices.startsOn', '2099-04-01');
  await desk.save('masters.tax-rates.edit');
  await desk.sees('2099/04/01から1%');

  await desk.openMasters('departments');
  await desk.openRow(shop.goods.name);
  await desk.toggle('masters.inUse').click();
  await desk.save('masters.departments.edit');
  await desk.group(shop.goods.name).waitFor({ state: 'hidden' });
  await desk.radio('masters.retired').click();
  await desk.group(shop.goods.name).waitFor();
});

test("a year's budget and the organisation's settings are saved, and the layout's example is true", async (t) => {
  const { shop, desk } = await openDesk(t);
  await desk.openMasters('budgets');
  await desk.field(/^Jan /).fill('3,000,000');
  await desk.field(/^Dec /).fill('4500000');
  await desk.sees('¥7,500,000');
  await desk.tap('common.save');
  await desk.sees('common.saved');
  assert.deepEqual(
    (await shop.admin.list('/masters/budgets')).map(({ amount }) => amount),
    [3_000_000, 4_500_000],
  );
  await desk.tap('masters.budgets.nextYear');
  await desk.seesNo('¥7,500,000');
  await desk.tap('masters.budgets.previousYear');
  await desk.sees('¥7,500,000');

  await desk.openMasters('settings');
  await desk.checkbox('¥2,000').click();
  await desk.tap('masters.settings.addLayout');
  const [code] = (await desk.text(/is item 120025 at ¥1,500/).innerText()).match(/\d{13}/);
  await desk.tap('common.save');
  await eventually(() => {
    const { barcodeLayouts, denominations } = shop.services.directory.settings;
    assert.deepEqual(classifyCode(code, barcodeLayouts), { kind: 'priced', code: '120025', price: 1500 });
    assert.deepEqual(denominations.slice(6, 9), [1000, 2000, 5000]);
  });
});

test('an administrator adds an office device and a role, and moves an employee to it without a new PIN', async (t) => {
  const { shop, desk } = await openDesk(t);
  const cashier = await shop.addStaff('cashier');
  await desk.openMasters('devices');
  await desk.tap('masters.devices.add');
  assert.equal(await desk.select('common.store').count(), 0);
  await desk.fill('masters.devices.name', '事務所');
  await desk.radio('masters.devices.kinds.office').click();
  await desk.save('masters.devices.add');
  await desk.tap('masters.devices.issueCode');
  await desk.sees(SHOWN_CODE);
  await desk.tap('common.close');
  assert.equal((await shop.admin.list('/masters/devices')).at(-1).kind, 'office');

  await desk.openMasters('roles');
  await desk.tap('masters.roles.add');
  await desk.fill('masters.roles.name', '主任');
  await desk.choose('masters.roles.copyFrom', shop.roles.cashier.name);
  await desk.checkbox('permissions.settle').click();
  await desk.save('masters.roles.add');

  await desk.openMasters('employees');
  await desk.openRow(cashier.name);
  await desk.choose('masters.employees.role', '主任');
  await desk.save('masters.employees.edit');
  assert.deepEqual((await cashier.get('/auth/me')).permissions, [...shop.roles.cashier.permissions, 'settle']);
});
