import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seesYen } from '../screens/register.js';
import { eventually, openShop } from '../support/index.js';

test('a customer is registered offline, edited, seen buying in another store, and erased', async (t) => {
  const shop = await openShop(t);
  const [branch, tea] = [await shop.addStore('B'), await shop.addProduct()];
  const till = await shop.openDevice({ role: 'manager', size: 'phone', at: '/customers' });
  await till.sees('customers.empty');
  await till.goOffline();
  await till.tap('customers.register');
  await till.fill('customers.name', '山田 花子');
  await till.fill('customers.kana', 'ヤマダ ハナコ');
  await till.choose('customers.birthMonth', 'customers.months.4');
  await till.tap('common.save');
  await till.seesSync({ online: false, unsent: 1 });
  await till.fill('customers.search', 'すずき');
  await till.sees('common.nothingFound');
  await till.fill('customers.search', 'はなこ');
  await till.sees('山田 花子');

  await till.goOnline();
  await till.seesSync({ unsent: 0 });
  const [{ id }] = await shop.admin.list('/customers');
  await branch.register.sell([tea], { customerId: id });
  await till.tap(/山田 花子/);
  await till.sees(/B店/);
  await till.tap('common.edit');
  await till.fill('customers.points', 1200);
  await till.tap('common.save');
  await till.dialog('customers.edit').waitFor({ state: 'hidden' });
  await till.sees('1,200 pt');
  assert.deepEqual(await till.accessibilityFaults(), []);

  await till.tap('customers.erase');
  await till.tap('customers.eraseNow');
  await till.sees('customers.erased');
  await till.seesNo('山田');
  await seesYen(till, tea.name, tea.price);
  await eventually(async () => assert.deepEqual(await shop.admin.list('/customers'), []));
});
