import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@pos/domain/days';
import { formatYen } from '@pos/domain/money';
import { cash } from '../screens/cash.js';
import { seesYen } from '../screens/register.js';
import { returns } from '../screens/returns.js';
import { openCounter, RICE, TEA } from '../support/counter.js';
import { eventually } from '../support/index.js';

async function openDay(t) {
  const counter = await openCounter(t, { role: 'manager' });
  return { ...counter, till: { ...counter.till, ...cash(counter.till) } };
}

const lastPrint = (till, pattern) =>
  eventually(async () => {
    const paper = (await till.printed()).at(-1);
    assert.match(paper, pattern);
    return paper;
  });

test('a count ¥10 short settles with that variance and prints, and the day cannot be settled again', async (t) => {
  const { till } = await openDay(t);
  await till.enterFloat(30_000);
  await till.sellDepartment('食品', 12_000);
  await till.payCash();
  await till.nextSale();

  await till.open('/settlement');
  await till.count({ 10_000: 4, 1000: 1, 500: 1, 100: 4, 50: 1, 10: 4 });
  await seesYen(till, 'cash.expected', 42_000);
  await seesYen(till, 'cash.variance', -10);
  assert.deepEqual(await till.accessibilityFaults(), []);
  await till.settle();
  const paper = await lastPrint(till, /Expected cash ¥42,000\nCounted cash ¥41,990\n[^]*Variance -¥10/);

  await till.page.reload();
  await till.sees(/It cannot be settled again/);
  assert.equal(await till.button('cash.settle').isDisabled(), true);
  await till.tap(/^Settlement sheet/);
  await till.tap('devices.reissue');
  assert.equal(await lastPrint(till, /再発行/), `【再発行 REISSUE】\n${paper}`);
  assert.equal(await till.drawerOpenings(), 0);
});

test('settling lists the held sale and then discards it', async (t) => {
  const { till } = await openDay(t);
  await till.scan(TEA.code);
  await till.seesLine(TEA.name);
  await till.tap('register.hold');
  await till.seesEmptyCart();

  await till.open('/settlement');
  await till.tap('cash.settle');
  await till.sees('cash.heldDiscarded', { count: 1 });
  await seesYen(till, /緑茶/, TEA.price);
  await till.tap('cash.settleNow');
  await lastPrint(till, /Held sales discarded 1/);
  await till.tap('common.close');
  await till.open('/holds');
  await till.sees('holds.empty');
});

test('the next morning asks for the unsettled day first, and then offers the last float', async (t) => {
  const { till } = await openDay(t);
  await till.enterFloat(30_000);
  await till.sell(TEA.code);
  await till.page.clock.setSystemTime(Date.now() + DAY_MS);
  await till.page.reload();
  await till.signIn(till.staff.pin);
  await till.open('/register');
  await till.tap('cash.goSettle');
  await till.settle();
  await till.tap('common.close');

  await till.open('/register');
  await till.sees('cash.floatQuestion', { amount: '¥30,000' });
  await till.scan(TEA.code);
  await till.seesLine(TEA.name);
  await till.tap('cash.keepFloat');
  await till.seesNo('cash.floatQuestion', { amount: '¥30,000' });
});

test("a whole day, half of it offline, settles to the server's totals", async (t) => {
  const { shop, till, stored } = await openDay(t);
  const returning = returns(till);
  async function takeBack(receiptNo, { name }, refund) {
    await till.open('/returns');
    await returning.pick(receiptNo, name, 1);
    await returning.confirmRefund();
    await returning.handOver(refund);
  }

  await till.enterFloat(30_000);
  const morning = await till.sell(TEA.code, TEA.code, RICE.code);
  await till.sellDepartment('日用品', 2000);
  await till.chargeCard();
  await till.seesPaid();
  await till.nextSale();
  await takeBack(morning, TEA, 220);
  await till.open('/cash');
  await till.moveCash('payIn', 5000, '釣銭の補充');
  await till.seesSync({ unsent: 0 });

  await till.goOffline();
  await till.tap('cash.kinds.change');
  await till.changePieces('received', { 1000: 1 });
  await till.changePieces('given', { 100: 9 });
  assert.equal(await till.button('cash.recordAndOpen').isDisabled(), true);
  await till.changePieces('given', { 100: 10 });
  await till.tap('cash.recordAndOpen');
  await till.dialog('cash.kinds.change').waitFor({ state: 'hidden' });
  await till.moveCash('payOut', 20_000, '売上金の回収');
  await till.open('/register');
  await till.scan(RICE.code);
  await till.sellDepartment('日用品', 1100);
  await till.discountSubtotal({ yen: 210 });
  await till.payCash(10_000);
  const afternoon = await till.receiptNo();
  await till.nextSale();
  await takeBack(afternoon, RICE, 900);

  await till.open('/settlement');
  await till.count({ 10_000: 1, 5000: 1, 1000: 2, 100: 2, 10: 1 });
  await till.tap('cash.check');
  await lastPrint(till, /Check sheet[^]*Variance ¥0/);
  await till.tap('common.close');
  await till.settle();
  const paper = await lastPrint(till, /Settlement[^]*Expected cash ¥17,210[^]*Variance ¥0/);
  await till.tap('common.close');

  await till.goOnline();
  const records = await stored(5);
  const [settlement] = await shop.admin.list('/sales?kind=settle');
  const { totals } = await shop.admin.get(`/reports?from=${settlement.bizDate}&to=${settlement.bizDate}&groupBy=day`);
  assert.deepEqual(settlement.summary.net, { total: totals.total, tax: totals.tax });
  assert.equal(totals.total, 4210);
  assert.ok(paper.includes(`Sales (3) ¥5,330\nReturns (2) -¥1,120\nNet sales ${formatYen(totals.total)}`), paper);
  for (const ratePct of [10, 8]) {
    const sum = (figure) =>
      records.reduce(
        (soFar, { kind, taxes }) =>
          soFar + (kind === 'sale' ? 1 : -1) * (taxes.find((rate) => rate.ratePct === ratePct)?.[figure] ?? 0),
        0,
      );
    assert.ok(
      paper.includes(`Taxed at ${ratePct}% ${formatYen(sum('amount'))}\nTax included ${formatYen(sum('tax'))}`),
      paper,
    );
  }
});
