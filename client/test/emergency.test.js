import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cashTender } from '@pos/domain/cart';
import { needsPriceCheck } from '@pos/domain/emergency';
import { startChain } from '../../server/test/support/chain.js';
import { emergencyWork, jan } from '../../server/test/support/emergency.js';
import { eventually, openRegister } from './support/register.js';

const CODE = '4901234567894';
const PATIENT = { graceMs: 60_000 };

async function start(t, options) {
  const chain = await startChain(t);
  const terms = { name: 'ほうじ茶', price: 300, deptId: chain.food.id };
  const enter = ({ client }, fields, settings) =>
    client.emergency.register({ code: CODE, ...terms, ...fields }, settings);
  const openOther = async (more) => openRegister(t, chain, { store: await chain.addStore('B'), ...more });
  return { chain, terms, enter, openOther, till: await openRegister(t, chain, options), ...emergencyWork(chain) };
}

async function goOffline(...registers) {
  for (const register of registers) {
    register.network.offline = true;
    await register.sync();
  }
}

async function reconnect(...registers) {
  for (const register of [...registers, ...registers]) {
    register.network.offline = false;
    await register.sync();
  }
}

const cartOf = ({ client }) => client.cart.store.getState().lines;

test('two offline stores sell one new code at their own prices, and both end with the completed product', async (t) => {
  const { chain, till, openOther, enter, complete } = await start(t);
  const other = await openOther();
  await goOffline(till, other);
  await enter(till, { price: 300 });
  await enter(other, { price: 320, code: `]E0${CODE}` });
  await other.restart();
  await Promise.all([till.sell(CODE), other.sell(CODE)]);
  await reconnect(other, till);

  const [entry, ...rest] = await chain.admin.list('/provisional');
  assert.deepEqual([entry.takings, entry.prices, rest], [620, [300, 320], []]);
  await Promise.all([till.scan(CODE), other.scan(CODE)]);
  assert.deepEqual([cartOf(till)[0].unitPrice, cartOf(other)[0].unitPrice], [300, 320]);
  await eventually(() => assert.equal(till.client.counts.getState().provisional, 1));

  await complete(entry, { name: '伊勢 ほうじ茶', price: 310 });
  await reconnect(till, other);
  for (const { client } of [till, other]) {
    const { id, name, price, status } = await client.catalogue.byCode(CODE);
    assert.deepEqual([name, price, status, (await client.stock.levelOf(id)).qty], ['伊勢 ほうじ茶', 310, 'active', -1]);
    await eventually(() => assert.equal(client.counts.getState().provisional, 0));
  }
});

test('another online register can scan the code without doing anything', async (t) => {
  const { till, openOther, enter } = await start(t, { live: true });
  const other = await openOther({ live: true });
  await enter(till);
  await eventually(async () => assert.equal((await other.client.catalogue.identify(CODE)).product?.price, 300));
});

test('a duplicate that the server refuses in time gives the product on file, and queues nothing', async (t) => {
  const { chain, till, enter } = await start(t);
  const onFile = await chain.addProduct({ code: '0012345678905' });

  const { existing, product } = await enter(till, { code: '012345678905' }, PATIENT);

  assert.deepEqual([existing.id, product, till.status().unsent], [onFile.id, undefined, 0]);
  assert.equal((await till.sell('012345678905')).body.total, 220);
});

test('a silent server holds nobody up, and a duplicate heard of too late joins the product on file', async (t) => {
  const { chain, till, enter } = await start(t);
  const onFile = await chain.addProduct({ code: CODE });
  till.network.interfere = () => new Promise(() => {});

  assert.equal((await enter(till)).product.status, 'provisional');
  await till.scan(CODE);
  till.network.interfere = () => {};
  await till.sync();
  await till.client.cart.complete([cashTender(300, 300)]);
  await till.sync();

  assert.equal((await till.client.catalogue.byCode(CODE)).id, onFile.id);
  assert.equal(await chain.stockOf(chain.home, onFile), -1);
});

test('a registration that is both sent and queued makes one proposal', async (t) => {
  const { till, enter, entryOf } = await start(t);
  const { product } = await enter(till, {}, PATIENT);
  await till.sync();
  assert.deepEqual([(await entryOf(product)).proposals.length, till.status().flagged], [1, 0]);
});

test('after a download that was cut off, a missing product is found online and never doubled offline', async (t) => {
  const { chain, till, enter } = await start(t);
  const [first, second] = [await chain.addProduct(), await chain.addProduct()];
  await till.client.copy.clear();

  const found = await new Promise((resolve) => t.after(till.client.emergency.watchCode(first.code, resolve)));
  assert.equal(found.id, first.id);

  await goOffline(till);
  assert.equal(till.client.copy.store.getState().products.complete, false);
  await enter(till, { code: second.code });
  await till.sell(second.code);
  await reconnect(till);
  assert.equal((await chain.admin.list('/products')).length, 2);
  assert.equal(await chain.stockOf(chain.home, second), -1);
});

test('every spelling finds the registered product, and a bad check digit does not', async (t) => {
  const { till, enter } = await start(t);
  const { product } = await enter(till, { code: '４９０１２３４５６７８９４' });
  for (const spelt of [CODE, `]E0${CODE}`, `]C1010${CODE}`]) {
    assert.equal((await till.client.catalogue.identify(spelt)).product.id, product.id);
  }
  assert.equal((await till.client.catalogue.identify('4901234567895')).kind, 'misread');
});

test('a label that carries a price registers its item once', async (t) => {
  const { chain, till, enter } = await start(t);
  await chain.admin.patch('/masters/settings/main', {
    barcodeLayouts: [{ prefix: '21', itemDigits: 6, priceDigits: 4 }],
  });
  await till.sync();

  const label = await till.client.catalogue.identify('2112002515005');
  assert.deepEqual([label.code, label.price, label.product], ['120025', 1500, undefined]);
  const { product } = await enter(till, { code: label.code, price: label.price, labelled: true });
  const next = await till.client.catalogue.identify(jan('211200250980'));
  assert.deepEqual([next.product.id, next.price], [product.id, 980]);
});

test('a store confirms another store’s price once, offline too, and may sell at its own', async (t) => {
  const { till, openOther, enter, entryOf } = await start(t);
  const { product } = await enter(till, {}, PATIENT);
  const other = await openOther();
  await goOffline(other);

  const offered = await other.client.catalogue.byCode(CODE);
  assert.deepEqual([needsPriceCheck(product), needsPriceCheck(offered)], [false, true]);
  await other.client.emergency.confirmPrice(offered, 330);
  assert.equal((await other.sell(CODE)).body.total, 330);
  await reconnect(other);

  assert.equal(needsPriceCheck(await other.client.catalogue.byCode(CODE)), false);
  assert.deepEqual((await entryOf(product)).prices, [300, 330]);
});

test('a cashier’s correction reprices the cart and reaches head office, and a colleague cannot make it', async (t) => {
  const { chain, till, terms, enter, entryOf } = await start(t);
  const [author, colleague] = [await chain.addStaff('cashier'), await chain.addStaff('cashier')];
  await till.sync();
  await goOffline(till);
  await till.client.session.signIn(author.pin);
  const { product } = await enter(till, { price: 3000 });
  await till.scan(CODE, CODE);

  assert.ok(till.client.emergency.mayCorrect(product));
  const corrected = await till.client.emergency.correct(product, { ...terms, deptId: chain.goods.id });
  const [{ qty, unitPrice, ratePct }] = cartOf(till);
  assert.deepEqual([qty, unitPrice, ratePct], [2, 300, 10]);
  await till.client.session.signIn(colleague.pin);
  assert.equal(till.client.emergency.mayCorrect(corrected), false);
  await reconnect(till);
  assert.deepEqual([(await entryOf(product)).price, till.status().flagged], [300, 0]);
});

test('without the permission nothing is stored until a manager approves', async (t) => {
  const { chain, till, enter, entryOf } = await start(t);
  const [trainee, manager] = [await chain.addStaff(['register.sell']), await chain.addStaff('manager')];
  await till.sync();
  await till.client.session.signIn(trainee.pin);

  await assert.rejects(enter(till), { code: 'forbidden' });
  const { product } = await enter(till, {}, { approvedBy: manager.id });
  await till.sync();
  assert.equal((await entryOf(product)).proposals[0].approvedBy, manager.id);
});

test('a failed local write leaves no product behind', async (t) => {
  const { till, enter } = await start(t);
  await goOffline(till);
  till.storage.beforeWrite = () => assert.fail('The disk is full.');
  await assert.rejects(enter(till), { code: 'storage_failed' });
  assert.equal(await till.client.catalogue.byCode(CODE), undefined);
});

test('the department comes from the maker’s other products, else from the last one used', async (t) => {
  const { chain, till, enter } = await start(t);
  const { food, goods } = chain;
  const makes = {
    49111110001: goods,
    49111110002: goods,
    49111110003: food,
    456000011001: food,
    45600002: goods,
    456000021: goods,
  };
  for (const [leading, { id }] of Object.entries(makes)) await chain.addProduct({ code: jan(leading), deptId: id });
  await till.sync();
  const suggested = async (code) => (await till.client.emergency.suggestDepartment(code)).name;

  assert.equal(await suggested(jan('49111119')), goods.name);
  assert.equal(await suggested(jan('456000011999')), food.name);
  assert.equal(await suggested('A-100'), food.name);
  await enter(till, { deptId: goods.id }, PATIENT);
  await till.restart();
  assert.equal(await suggested('A-100'), goods.name);
  await chain.admin.patch(`/masters/departments/${goods.id}`, { retired: true });
  await till.sync();
  assert.equal(await suggested(jan('49111119')), food.name);
});

test('a department’s usual prices leave out its outliers, and need a few products', async (t) => {
  const { chain, till } = await start(t);
  for (const price of [1, 99_000, ...Array.from({ length: 18 }, (_, step) => 100 + 10 * step)]) {
    await chain.addProduct({ price });
  }
  await chain.addProduct({ deptId: chain.goods.id });
  await till.sync();
  assert.deepEqual(await till.client.emergency.usualPrices(chain.food.id), { low: 100, high: 270 });
  assert.equal(await till.client.emergency.usualPrices(chain.goods.id), null);
});
