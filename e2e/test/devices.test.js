import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openCounter, TEA } from '../support/counter.js';
import { eventually } from '../support/index.js';

const printCount = (till, count) =>
  eventually(async () => {
    const papers = await till.printed();
    assert.equal(papers.length, count);
    return papers;
  });

test('the server being down stops no print, and a failed print waits through a restart as a first print', async (t) => {
  const { till, stored } = await openCounter(t);
  await till.goOffline();
  await till.sell(TEA.code);
  await printCount(till, 1);
  await till.goOnline();

  await till.fail('printReceipt');
  const receiptNo = await till.sell(TEA.code);
  await till.sees(/^Not printed/);
  await stored(2);
  await till.page.reload();
  await till.open('/devices');
  await till.tap('devices.waiting.print', { name: `Receipt ${receiptNo}` });
  const [paper] = await printCount(till, 1);
  assert.ok(paper.includes(receiptNo) && !paper.includes('再発行'), paper);
  await till.seesNo('devices.waiting.title');
});

test('a drawer that fails points to the menu, where opening it is recorded', async (t) => {
  const { shop, till } = await openCounter(t);
  await till.fail('openDrawer');
  await till.sell(TEA.code);
  await till.sees('devices.drawerFailed');
  await till.fail('openDrawer', null);
  await till.open('/cash');
  assert.equal(await till.button('cash.kinds.payOut').count(), 0);
  await till.tap('cash.kinds.drawer');
  await eventually(async () => {
    assert.equal(await till.drawerOpenings(), 1);
    assert.equal((await shop.admin.list('/sales?kind=all')).filter(({ kind }) => kind === 'drawer').length, 1);
  });
});

test('an administrator sets the printer, and tests it and the reader', async (t) => {
  const { till } = await openCounter(t, { role: 'admin' });
  await till.open('/devices');
  await till.tap('devices.edit');
  await till.fill('devices.printerAddr', 'not an address');
  await till.radio('58 mm').click();
  await till.tap('common.save');
  await till.sees('devices.validation.printerAddr');
  await till.fill('devices.printerAddr', '');
  await till.tap('common.save');
  await till.sees('devices.printerSystem', { width: 58 });
  await till.tap('devices.testPrint');
  assert.match((await printCount(till, 1))[0], /Paper width 58 mm/);
  await till.tap('devices.testReader');
  await till.sees('devices.readerPrompt');
  await till.scan(TEA.code);
  await till.sees('devices.readerResult', { code: TEA.code });
});

test('without fakes, a card needs its slip number, and the browser prints the receipt and the formal receipt', async (t) => {
  const { till, stored } = await openCounter(t);
  await till.context.addInitScript(() => {
    Object.defineProperty(globalThis, 'posFakeDevices', { get: () => undefined, set() {} });
    globalThis.print = () =>
      (globalThis.top.pages ??= []).push(globalThis.document.body.textContent.replace(/\s/g, ''));
  });
  const printedPage = (index) =>
    till.page.waitForFunction((at) => globalThis.pages?.[at], index).then((page) => page.jsonValue());
  await till.page.reload();
  await till.seesEmptyCart();
  await till.scan(TEA.code);
  await till.chargeCard();
  await till.tap('devices.card.charge.approved');
  await till.sees('validation.required');

  await till.page.reload();
  await till.sees('devices.card.unknown');
  await till.fill('devices.card.slipNo', '00042');
  await till.tap('devices.card.charge.approved');
  await till.seesPaid();
  assert.match(await printedPage(0), /緑茶※¥220.*Slipno.00042.*Paidbycreditcard/);

  await till.tap('devices.formal.title');
  await till.fill('devices.formal.addressee', '髙橋 𠮷男');
  await till.tap('devices.formal.issue');
  assert.match(await printedPage(1), /^FormalreceiptTo:髙橋𠮷男¥220-/);
  await till.dialog('devices.formal.title').waitFor({ state: 'hidden' });
  await till.nextSale();
  assert.equal((await stored(1))[0].tenders[0].cardRef, '00042');
  await till.sell(TEA.code);
  await till.sees('devices.drawerByHand');
});
