import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { hardware } from '../screens/hardware.js';
import { register, seesYen } from '../screens/register.js';
import { openCounter, RICE, TEA } from '../support/counter.js';
import { eventually, openShop } from '../support/index.js';

test('a subtotal discount lowers the total, and the tax follows it', async (t) => {
  const { till, stored } = await openCounter(t, { size: 'phone', language: 'ja' });
  await till.scan(RICE.code);
  await seesYen(till, 'register.tax.inclusive', 74, { ratePct: 8 });
  await till.discountSubtotal({ yen: 100 });
  await till.seesTotal(900);
  await seesYen(till, 'register.tax.inclusive', 66, { ratePct: 8 });
  assert.deepEqual(await till.accessibilityFaults(), []);

  await till.payCash();
  const [sale] = await stored(1);
  assert.deepEqual([sale.subtotalDiscount, sale.total, sale.taxTotal], [100, 900, 66]);
});

test('discounts of more than 20% together need a manager, who is recorded with the sale', async (t) => {
  const { till, manager, stored } = await openCounter(t);
  const approval = till.dialog('signIn.approvalTitle');
  await till.scan(RICE.code);
  await till.discountLine(RICE.name, { yen: 200 });
  await till.seesTotal(800);

  await till.discountLine(RICE.name, { yen: 201 });
  await approval.waitFor();
  await till.tap('common.close');
  await approval.waitFor({ state: 'hidden' });
  await till.tap('common.close');
  await till.seesTotal(800);

  await till.discountSubtotal({ percent: 20 });
  await approval.waitFor();
  await till.enterPin(manager.pin);
  await till.seesTotal(640);
  await till.payCash();
  assert.equal((await stored(1))[0].approvedBy, manager.id);
});

test('removing a line checks the discount again, before payment', async (t) => {
  const { till } = await openCounter(t);
  await till.scan(RICE.code, TEA.code);
  await till.discountSubtotal({ yen: 100 });
  await till.seesTotal(1120);
  await till.removeLine(RICE.name);
  await till.sees('register.approvalNeeded', { percent: 20 });
  await till.tap('pay.title');
  await till.dialog('signIn.approvalTitle').waitFor();
});

test('goods are rung by typed code, name and department key, and the cart survives a reload', async (t) => {
  const { till, stored } = await openCounter(t, { size: 'phone' });
  await till.enter(TEA.code);
  await till.seesLine(TEA.name);
  await till.group(TEA.name).getByRole('button', { name: 'Increase Quantity' }).click();
  await till.fill('common.codeOrName', '米');
  await till.tap(/新米/);
  await till.sellDepartment('日用品', 330);
  await till.openCustomerDetails();
  await till.radio('30〜40代').click();
  await till.fill('register.guestCount', 3);
  await till.tap('common.done');
  await till.seesTotal(1770);

  await till.page.reload();
  await till.seesLine(TEA.name, 2);
  await till.payCash();
  const [{ total, segment, guestCount, lines }] = await stored(1);
  assert.deepEqual([total, segment, guestCount, lines.at(-1).productId], [1770, '30〜40代', 3, null]);
});

test('a long cart scrolls down to its first line, and a scan returns to the newest', async (t) => {
  const { shop, till } = await openCounter(t, { size: 'phone' });
  const codes = range(40).map((index) => `ITEM-${index}`);
  for (const code of codes) await shop.addProduct({ code, name: code });
  await till.fill('common.codeOrName', codes.at(-1));
  await till.group(codes.at(-1)).waitFor();
  await till.scan(RICE.code, ...codes);
  await till.seesTotal(1000 + 40 * 220);
  await till.group(codes.at(-1)).hover();
  await eventually(async () => {
    await till.page.mouse.wheel(0, 2000);
    assert.equal(await till.group(RICE.name).count(), 1);
  });

  await till.scan(TEA.code);
  await till.seesLine(TEA.name);
  await eventually(async () => assert.ok((await till.group(TEA.name).boundingBox()).y > 0));
});

test('a held sale waits through a reload and another sale, and a tap restores it', async (t) => {
  const { till } = await openCounter(t);
  await till.scan(RICE.code);
  await till.tap('register.hold');
  await till.seesEmptyCart();
  await till.page.reload();
  await till.seesEmptyCart();
  await till.sell(TEA.code);
  await till.tap('register.recall');
  await till.tap(/新米/);
  await till.seesLine(RICE.name);
  await till.seesTotal(1000);
});

test('an empty start leads through a department and a product to the first receipt', async (t) => {
  const shop = await openShop(t);
  for (const { id } of [shop.food, shop.goods]) await shop.admin.patch(`/masters/departments/${id}`, { retired: true });
  const device = await shop.openDevice({ role: 'admin', at: '/register' });
  const till = { ...device, ...register(device), ...hardware(device) };

  await till.tap('register.start.department.add');
  await till.fill('masters.departments.name', 'Drinks');
  await till.radio(/8%/).click();
  await till.tap('common.save');
  await till.tap('register.start.product.add');
  await till.fill('products.name', 'Green tea');
  await till.fill('common.price', 220);
  await till.fill('products.code', TEA.code);
  await till.tap('common.save');
  await till.sees('register.readyTitle');

  await till.sell(TEA.code);
  await eventually(async () => assert.match((await till.printed()).join(), /Green tea※.*¥220/));
});
