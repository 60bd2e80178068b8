import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seesYen } from '../screens/register.js';
import { openCounter, RICE, TEA } from '../support/counter.js';
import { eventually } from '../support/index.js';

test('two scans and ¥500 give ¥60 change, open the drawer, print the receipt and lower the stock', async (t) => {
  const { shop, till, tea, stored } = await openCounter(t);
  await till.scan(TEA.code, TEA.code);
  await till.seesTotal(440);
  await till.openPay();
  await till.tap('+100');
  await seesYen(till, 'pay.short', 340);
  assert.equal(await till.button('pay.confirm').isDisabled(), true);
  for (let coins = 1; coins < 5; coins += 1) await till.tap('+100');
  assert.deepEqual(await till.accessibilityFaults(), []);
  await till.tap('pay.confirm');

  await till.seesChange(60);
  await eventually(async () =>
    assert.match((await till.printed()).join(), /T1234567890123[^]*緑茶※.*¥440[^]*¥32[^]*¥500[^]*¥60/),
  );
  assert.equal(await till.drawerOpenings(), 1);
  await stored(1);
  assert.equal(await shop.stockOf(shop.home, tea), -2);

  await till.tap('sales.formalReceipt');
  await till.fill('devices.formal.addressee', '山田商事');
  await till.tap('devices.formal.issue');
  await eventually(async () => assert.match((await till.printed()).at(-1), /山田商事/));
  assert.equal(await till.drawerOpenings(), 1);
});

for (const size of ['tablet', 'phone']) {
  test(`on a ${size}, a cash sale needs only the keyboard, and the next scans start the next sale`, async (t) => {
    const { till } = await openCounter(t, { size });
    await till.scan(TEA.code);
    await till.press('Enter');
    await till.dialog('pay.title').waitFor();
    await till.type('1000');
    await till.press('Enter');
    await till.seesChange(780);

    await till.scan(RICE.code, RICE.code, TEA.code);
    await till.seesTotal(2220);
  });
}

test('offline, a card is unavailable and a cash sale waits, until the link returns', async (t) => {
  const { till, stored } = await openCounter(t);
  await till.goOffline();
  await till.seesSync({ online: false });
  await till.scan(TEA.code);
  await till.openPay();
  await till.sees('Card unavailable offline');
  assert.equal(await till.radio('pay.card').isDisabled(), true);
  await till.tap('pay.exact');
  await till.tap('pay.confirm');
  await till.nextSale();
  await till.seesSync({ online: false, unsent: 1 });

  await till.goOnline();
  await till.seesSync({ unsent: 0 });
  assert.equal((await stored(1))[0].total, 220);
});

test('when the sale cannot be saved, nothing opens or prints, and the cart is still there', async (t) => {
  const { till, stored } = await openCounter(t);
  await till.scan(TEA.code);
  await till.openPay();
  await till.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...values) {
      if (globalThis.isDiskFull) throw new DOMException('The disk is full.', 'QuotaExceededError');
      return put.apply(this, values);
    };
    globalThis.isDiskFull = true;
  });
  await till.tap('pay.exact');
  await till.tap('pay.confirm');
  await till.sees('pay.notSaved');
  assert.deepEqual([await till.drawerOpenings(), await till.printed()], [0, []]);
  await till.tap('common.close');
  await till.seesLine(TEA.name);

  await till.page.evaluate(() => (globalThis.isDiskFull = false));
  await till.payCash();
  assert.match((await stored(1))[0].receiptNo, /-000001$/);
});

test('confirming twice on a stalled screen makes one sale, and a second tab cannot sell', async (t) => {
  const { till, stored } = await openCounter(t);
  await till.scan(TEA.code);
  await till.openPay();
  await till.tap('pay.exact');
  await till.button('pay.confirm').evaluate((button) => [button.click(), button.click()]);
  await till.nextSale();
  await stored(1);
  assert.equal(await till.drawerOpenings(), 1);

  const secondTab = await till.context.newPage();
  await secondTab.goto('/register');
  await secondTab.getByText(till.t('signIn.otherTabTitle')).waitFor();
  assert.equal(await secondTab.getByRole('button', { name: till.t('pay.title') }).count(), 0);
});

test('a declined card can be tried again, and a card sale opens no drawer', async (t) => {
  const { till, stored } = await openCounter(t);
  await till.fail('charge', 'decline');
  await till.scan(TEA.code);
  await till.chargeCard();
  await till.sees('pay.cardNotTaken');
  await till.fail('charge', null);
  await till.tap('pay.charge', { amount: '¥220' });
  await till.seesPaid();
  assert.equal((await stored(1))[0].tenders[0].type, 'card');
  assert.equal(await till.drawerOpenings(), 0);
});

test('when the app dies before the terminal answers, a restart ends with one sale and no second charge', async (t) => {
  const { till, stored } = await openCounter(t);
  await till.fail('charge', 'hang');
  await till.scan(TEA.code);
  await till.chargeCard();
  await till.page.waitForFunction(() => globalThis.posFakeDevices.calls.length === 1);
  await till.page.reload();

  await till.sees('devices.card.unknown');
  await till.fill('devices.card.slipNo', '0042');
  await till.tap('devices.card.charge.approved');
  await till.nextSale();
  assert.deepEqual((await stored(1))[0].tenders, [{ type: 'card', amount: 220, changeGiven: 0, cardRef: '0042' }]);
  assert.deepEqual(await till.calls('charge'), []);
});

test('with a stand-alone terminal, a card sale completes only on its slip number', async (t) => {
  const { till, stored } = await openCounter(t, { size: 'phone' });
  await till.context.addInitScript(() => delete globalThis.posFakeDevices);
  await till.page.reload();
  await till.seesEmptyCart();
  await till.scan(TEA.code);
  await till.chargeCard();
  await till.fill('devices.card.slipNo', '0107');
  await till.tap('devices.card.charge.approved');
  await till.nextSale();
  assert.equal((await stored(1))[0].tenders[0].cardRef, '0107');

  await till.scan(RICE.code);
  await till.seesLine(RICE.name);
});
