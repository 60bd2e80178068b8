import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCOUNT, SETUP } from '../../server/test/support/chain.js';
import { openShop, openUnconfiguredServer } from '../support/index.js';

test('the set-up link leads a new owner to the steps of a first sale', async (t) => {
  const server = await openUnconfiguredServer(t);
  const till = await server.openNewDevice({ path: `/?setup=${SETUP.setupCode}`, size: 'phone' });
  await till.tap('signIn.create');
  await till.sees('validation.required');
  assert.deepEqual(await till.accessibilityFaults(), []);

  for (const name of ['name', 'account', 'password', 'storeName', 'adminName', 'adminPin'])
    await till.fill(`signIn.${name}`, SETUP[name]);
  await till.tap('signIn.create');
  await till.sees('home.checklist.title');
  assert.deepEqual(await till.accessibilityFaults(), []);
});

test('a device enrols by account, and five wrong PINs lock its keypad', async (t) => {
  const shop = await openShop(t);
  const branch = await shop.addStore('B');
  const cashier = await shop.addStaff('cashier', branch);
  const till = await shop.openNewDevice({ language: 'ja' });
  await till.fill('signIn.account', ACCOUNT.account);
  await till.fill('signIn.password', 'not the password');
  await till.tap('signIn.signIn');
  await till.sees('signIn.errors.wrong_password');
  await till.fill('signIn.password', ACCOUNT.password);
  await till.tap('signIn.signIn');
  await till.choose('common.store', branch.name);
  await till.tap('signIn.enrol');
  await till.signIn(cashier.pin);

  await till.page.goto('/masters');
  await till.sees('home.notAllowed');

  await till.tap('home.switchFrom', { name: cashier.name });
  for (let miss = 0; miss < 5; miss += 1) await till.enterPin('999999');
  await till.sees(/あと\d+秒/);
  assert.equal(await till.button('1').isDisabled(), true);
});

test('with no network the app starts, and staff can switch', async (t) => {
  const shop = await openShop(t);
  const manager = await shop.addStaff('manager');
  const till = await shop.openDevice({ offlineStart: true });
  await till.page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await till.goOffline();
  await till.page.reload();
  await till.seesSync({ online: false });
  await till.switchStaff(manager.pin);
  await till.sees('home.greeting', { name: manager.name });
  await till.goOnline();
  await till.seesSync({ online: true });
});

test('a second tab cannot sell until the first is closed', async (t) => {
  const shop = await openShop(t);
  const till = await shop.openDevice();
  const second = await till.context.newPage();
  await second.goto('/');
  await second.getByText(till.t('signIn.otherTabTitle')).waitFor();
  await till.page.close();
  await second.getByText(till.t('home.startSelling')).waitFor();
});
