import assert from 'node:assert/strict';
import { test } from 'node:test';
import { register } from '../screens/register.js';
import { openShop } from '../support/index.js';

const TEA = '4901234567894';

test("a refused sale waits for review, and is sent again with a manager's approval", async (t) => {
  const shop = await openShop(t);
  await shop.addProduct({ code: TEA });
  const manager = await shop.addStaff('manager');
  const till = await shop.openDevice({ at: '/register', size: 'phone', language: 'ja' });
  const counter = register(till);
  const refuse = (route) => route.fulfill({ status: 403, json: { error: { code: 'forbidden', message: 'Refused.' } } });
  await till.page.route('**/api/sales', refuse, { times: 1 });

  await till.scan(TEA);
  await counter.seesTotal(220);
  await counter.payCash();
  await counter.nextSale();
  await till.open('/queue');
  await till.sees('queue.reasons.forbidden');
  await till.seesSync({ unsent: 1 });
  await till.screenshot('queue-refused');
  assert.deepEqual(await till.accessibilityFaults(), []);

  await till.tap('queue.resend');
  await till.enterPin(till.staff.pin);
  await till.sees('signIn.cannotApprove');
  await till.enterPin(manager.pin);
  await till.sees('queue.empty');
  await till.seesSync({ unsent: 0 });
  assert.deepEqual(
    (await shop.admin.list('/sales')).map((sale) => sale.total),
    [220],
  );
});
