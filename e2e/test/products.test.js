import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { renderHtml } from '@pos/client/devices/render';
import { normaliseCode } from '@pos/domain/codes';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { office } from '../screens/office.js';
import { eventually, openShop } from '../support/index.js';

const JAN = '4901234567894';
// Three times the screen's 96 dots an inch is about what an office printer draws.
const PRINT_SCALE = 3;

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'))) },
});

async function openProducts(shop, options) {
  const device = await shop.openDevice({ role: 'headOffice', at: '/products', ...options });
  return Object.assign(device, office(device));
}

/** The codes that a reader finds in a picture of the page's first `selector`. */
async function decode({ context }, html, selector) {
  const paper = await context.browser().newPage({ deviceScaleFactor: PRINT_SCALE });
  await paper.setContent(html);
  const found = await readBarcodes(await paper.locator(selector).first().screenshot());
  await paper.close();
  return found.map(({ text }) => normaliseCode(text));
}

test('scanning an unknown code adds a product, and an edit keeps what someone else changed meanwhile', async (t) => {
  const shop = await openShop(t);
  const desk = await openProducts(shop);
  await desk.sees('products.empty');
  await desk.scan(JAN);
  await desk.fillAll({ 'products.name': '緑茶', 'common.price': 220, 'common.cost': 120 });
  await desk.scan('A-100');
  await desk.choose('common.department', shop.food.name);
  await desk.save('products.add');
  const [tea] = await shop.admin.list('/products');
  assert.deepEqual([tea.codes, tea.price, tea.cost], [[JAN, 'A-100'], 220, 120]);

  await desk.openRow('緑茶');
  await desk.tap('products.edit');
  await desk.fill('products.name', '濃い緑茶');
  await shop.admin.patch(`/products/${tea.id}`, { price: 250 });
  await desk.tap('common.save');
  await desk.sees('errors.changed_meanwhile');
  assert.equal(await desk.field('common.price').inputValue(), '250');
  await desk.save('products.edit');
  const { name, price } = await shop.admin.get(`/products/${tea.id}`);
  assert.deepEqual([name, price], ['濃い緑茶', 250]);

  await desk.tap('products.prices.change');
  assert.equal(await desk.radio('products.prices.scopes.stores').count(), 0);
});

test("an area's price is scheduled for a date, shown as one line, and cancelled", async (t) => {
  const shop = await openShop(t);
  for (const code of ['B', 'C']) await shop.addStore(code, { area: '関西' });
  const tea = await shop.addProduct();
  const desk = await openProducts(shop);
  await desk.openRow(tea.name);
  await desk.tap('products.prices.change');
  await desk.radio('products.prices.scopes.area').click();
  await desk.fill('products.prices.newPrice', 198);
  await desk.tap('common.save');
  await desk.sees('validation.required');
  await desk.choose('masters.stores.area', '関西');
  await desk.radio('products.prices.timings.date').click();
  await desk.fillDate('products.prices.startsOn', '2099-04-01');
  await desk.save('products.prices.change');
  assert.match(await desk.group('関西 (2 stores)').innerText(), /1 Apr 2099[^]*¥198/);

  await desk.tap('products.prices.cancel');
  await desk.tap('common.ok');
  await desk.seesNo('¥198');
  assert.deepEqual(await shop.admin.get(`/products/${tea.id}/prices`), { price: 220, priceChanges: [], stores: [] });
});

test('a cashier looks a product up, offline too, and is shown no cost and no way to edit', async (t) => {
  const shop = await openShop(t);
  await shop.addProduct({ code: JAN, cost: 7319 });
  const till = await openProducts(shop, { role: 'cashier' });
  await till.openRow('緑茶');
  await till.button('products.labels.print').waitFor();
  assert.doesNotMatch(await till.page.locator('body').innerText(), /7,319|Cost|Edit the product/);

  await till.goOffline();
  await till.open('/products');
  await till.sees('products.offline');
  await till.scan(JAN);
  await till.button('products.labels.print').waitFor();
});

test('an issued barcode prints with the price including tax, and both kinds of label scan back to it', async (t) => {
  const shop = await openShop(t);
  await shop.admin.patch(`/masters/stores/${shop.home.id}`, { taxMode: 'exclusive' });
  const { id, name } = await shop.addProduct({ code: null, name: '<b>おにぎり</b>', price: 150 });
  const desk = await openProducts(shop, { language: 'ja' });
  await desk.openRow(name);
  await desk.tap('products.labels.issue');
  await desk.tap('products.labels.print');
  const { code } = await shop.admin.get(`/products/${id}`);

  await desk.tap('common.print');
  await eventually(async () => assert.deepEqual(await desk.printed(), [`${name}\n税込 ¥162\n${code}`]));
  const [{ input: strip }] = await desk.calls('printReceipt');
  assert.deepEqual(await decode(desk, renderHtml(strip, 58), 'section'), [code]);

  await desk.tap('products.labels.print');
  await desk.radio('products.labels.papers.a4').click();
  await desk.tap('common.print');
  const frame = desk.page.locator('iframe[title=print]');
  await frame.waitFor({ state: 'attached' });
  const labels = await frame.contentFrame().locator('figure').allTextContents();
  assert.deepEqual(labels, Array(24).fill(`${name}税込 ¥162${code}`));
  assert.deepEqual(await decode(desk, await frame.getAttribute('srcdoc'), 'figure'), [code]);
});

test('a shop with no department adds one from the product form, and loses nothing typed', async (t) => {
  const shop = await openShop(t);
  for (const { id } of [shop.food, shop.goods]) await shop.admin.patch(`/masters/departments/${id}`, { retired: true });
  const desk = await openProducts(shop, { size: 'phone' });
  await desk.tap('products.add');
  await desk.fillAll({ 'products.name': 'あんパン', 'common.price': 180 });
  await desk.tap('masters.departments.add');
  await desk.fill('masters.departments.name', 'パン');
  await desk.radio('軽減税率 8%').click();
  await desk.save('masters.departments.add');
  await desk.sees('products.departmentRateOf', { rate: '軽減税率 8%' });
  await desk.save('products.add');
  await desk.button('products.labels.issue').waitFor();
  const [{ name, price, deptId }] = await shop.admin.list('/products');
  assert.deepEqual([name, price, shop.services.directory.get('departments', deptId).name], ['あんパン', 180, 'パン']);
});
