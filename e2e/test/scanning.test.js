import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { keyIn, seesYen } from '../screens/register.js';
import { openCounter, RICE, TEA } from '../support/counter.js';
import { barcodeVideo } from '../support/index.js';

test('quick scans all count, and none is joined or split', async (t) => {
  const { till } = await openCounter(t);
  for (let count = 0; count < 10; count += 1) await Promise.all([till.scan(TEA.code), sleep(100)]);
  await till.scan(RICE.code, TEA.code);
  await till.seesLine(TEA.name, 11);
  await till.seesLine(RICE.name, 1);
});

test('a scan changes no price, quantity, PIN or tendered amount', async (t) => {
  const { till } = await openCounter(t);
  await keyIn(till, 48);
  await till.scan(RICE.code);
  await till.quantityOf(RICE.name).click();
  await till.scan(TEA.code);
  await till.seesTotal(1220);
  await seesYen(till, 'common.price', 48);

  await till.openPay();
  await keyIn(till, 5000);
  await till.scan(TEA.code);
  await till.sees('pay.scanIgnored');
  await seesYen(till, 'pay.tendered', 5000);
  await till.tap('common.close');
  await till.seesTotal(1220);

  await till.discountSubtotal({ percent: 50 });
  await till.dialog('signIn.approvalTitle').waitFor();
  await keyIn(till, 12);
  await till.scan(TEA.code);
  await till.page.getByLabel(till.t('common.pinDigits', { digits: 2 })).waitFor();
});

test('every spelling of a code finds its product, and a bad check digit asks for a rescan', async (t) => {
  const { till } = await openCounter(t);
  await till.enter('４９０１２３４５６７８９４');
  await till.scan(']E04901234567894', ']C10104901234567894');
  await till.seesLine(TEA.name, 3);
  await till.scan('4901234567895');
  await till.dialog('emergency.misreadTitle').waitFor();
});

test('a camera held on one code adds it once', async (t) => {
  const { till } = await openCounter(t, { size: 'phone', cameraVideo: await barcodeVideo(t, [{ code: TEA.code }]) });
  await till.tap('common.cameraOpen');
  await till.seesLine(TEA.name);
  const seenAt = await till.page.locator('video').evaluate((video) => video.currentTime);
  await till.page.waitForFunction((from) => document.querySelector('video').currentTime > from + 3, seenAt);
  assert.equal(await till.quantityOf(TEA.name).inputValue(), '1');
});

test('showing the camera a code again adds a second, and the sale completes', async (t) => {
  const cameraVideo = await barcodeVideo(t, [{ code: TEA.code, seconds: 2 }, { seconds: 4 }]);
  const { shop, till, tea, stored } = await openCounter(t, { size: 'phone', cameraVideo });
  await till.tap('common.cameraOpen');
  await till.seesLine(TEA.name, 2);
  await till.tap('common.cameraClose');
  await till.payCash(500);
  await till.seesChange(60);
  await stored(1);
  assert.equal(await shop.stockOf(shop.home, tea), -2);
});

test('with the camera denied, the reader and typed codes still work', async (t) => {
  const { till } = await openCounter(t, { camera: false });
  await till.tap('common.cameraOpen');
  await till.sees('common.cameraDenied');
  await till.scan(TEA.code);
  await till.enter(TEA.code);
  await till.seesLine(TEA.name, 2);
});
