import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startChain } from './support/chain.js';
import { emergencyWork } from './support/emergency.js';

async function start(t) {
  const chain = await startChain(t);
  return { chain, a: chain.home, b: await chain.addStore('B'), ...emergencyWork(chain) };
}

const post = (store, body) => store.register.send('POST', '/products', body);

test('an emergency code becomes a provisional product that records who, where and when', async (t) => {
  const { chain, b, request, entryOf } = await start(t);
  const cashier = await chain.addStaff('cashier', b);
  const body = request({ employeeId: cashier.id, offline: false, at: '2026-04-01T00:30:00.000Z' });

  const [first, again] = [await post(b, body), await post(b, body)];

  assert.deepEqual([first.status, again.status], [201, 200]);
  assert.deepEqual([first.body.id, first.body.status, first.body.createdBy], [body.id, 'provisional', cashier.id]);
  const { proposals } = await entryOf(body);
  assert.deepEqual(
    proposals.map(({ employeeName, storeName, deviceName, at }) => [employeeName, storeName, deviceName, at]),
    [[cashier.name, 'B店', 'レジ1', '2026-04-01T00:30:00.000Z']],
  );
});

test('a code on file cannot be registered again in any spelling, and the refusal holds no cost', async (t) => {
  const { chain, a, request } = await start(t);
  const onFile = await chain.addProduct({ code: '0012345678905', cost: 7319 });

  for (const code of ['012345678905', '00012345678905', '００１２３４５６７８９０５', ']E00012345678905']) {
    const { status, body, text } = await post(a, request({ code, offline: false }));
    assert.deepEqual([status, body.error.code, body.product.id], [409, 'code_exists', onFile.id]);
    assert.doesNotMatch(text, /"cost"/);
  }
  assert.equal((await chain.admin.list('/products')).length, 1);
});

test('two offline stores that register one code end with one product, both prices and their own stock', async (t) => {
  const { chain, a, b, register, entryOf } = await start(t);
  const inA = await register(a, { price: 300 });
  const inB = await register(b, { price: 320, code: ']C10104901234567894' });
  await a.register.sell([inA]);
  await b.register.sell([inB]);

  const entry = await entryOf(inA);
  assert.deepEqual([entry.takings, entry.units, entry.prices], [620, 2, [300, 320]]);
  assert.deepEqual(entry.disagrees, { price: true, tax: false });
  assert.equal((await chain.admin.list('/products')).length, 1);
  assert.deepEqual([await chain.stockOf(a, inA), await chain.stockOf(b, inA)], [-1, -1]);
  assert.equal((await chain.admin.get(`/products/${inB.id}`)).id, inA.id);
});

test('a product on file wins over an offline registration, and takes its stock', async (t) => {
  const { chain, b, request } = await start(t);
  const onFile = await chain.addProduct({ code: '4901234567894' });
  const late = request({ price: 999 });

  const { status, body } = await post(b, late);
  await b.register.sell([[late, 2]]);

  assert.deepEqual([status, body.id, body.price, body.status], [200, onFile.id, 220, 'active']);
  assert.equal(await chain.stockOf(b, onFile), -2);
  assert.deepEqual(await chain.admin.list('/provisional'), []);
});

test('a sale that overtakes its registration still ends on the surviving product', async (t) => {
  const { chain, a, b, request, register, entryOf } = await start(t);
  const first = await register(a);
  const heldBack = request({ price: 320 });
  await b.register.sell([[heldBack, 3]]);
  await post(b, heldBack);

  assert.equal(await chain.stockOf(b, first), -3);
  assert.equal((await entryOf(first)).takings, 960);
});

test('of many registers that enter one code at once, one creates it', async (t) => {
  const { chain, a, b, request } = await start(t);
  const answers = await Promise.all([a, b, a, b, a, b].map((store) => post(store, request({ offline: false }))));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409, 409, 409, 409]);
  assert.equal((await chain.admin.list('/products')).length, 1);
});

test('without the permission it takes a manager’s approval, which is recorded', async (t) => {
  const { chain, a, request, entryOf } = await start(t);
  const [trainee, manager] = [await chain.addStaff(['register.sell']), await chain.addStaff('manager')];
  const body = request({ employeeId: trainee.id });

  assert.equal((await post(a, body)).status, 403);
  assert.equal((await post(a, { ...body, approvedBy: trainee.id })).status, 403);
  assert.equal((await post(a, { ...body, approvedBy: manager.id })).status, 201);
  assert.equal((await entryOf(body)).proposals[0].approverName, manager.name);
});

test('bad input is refused with its field, and stores nothing', async (t) => {
  const { chain, a, request } = await start(t);
  const faults = [
    { code: ' ' },
    { code: 'X'.repeat(65) },
    { name: '' },
    { price: -1 },
    { price: 1.5 },
    { deptId: 'no' },
  ];
  for (const fault of faults) {
    const { status, body } = await post(a, request(fault));
    assert.deepEqual([status, body.error.field], [422, Object.keys(fault)[0]]);
  }
  assert.deepEqual(await chain.admin.list('/products'), []);
});

test('anyone who sells may confirm a price as given, but another price needs the permission', async (t) => {
  const { chain, a, b, register, propose, entryOf } = await start(t);
  const product = await register(a);
  const { id: employeeId } = await chain.addStaff(['register.sell'], b);

  assert.equal((await propose(b, product, 'confirmed', { employeeId, price: 1 })).status, 403);
  const confirm = async () => (await propose(b, product, 'confirmed', { employeeId, id: 'once' })).status;
  assert.deepEqual([await confirm(), await confirm()], [200, 200]);
  const { proposals, disagrees } = await entryOf(product);
  assert.deepEqual([proposals.map(({ kind }) => kind), disagrees.price], [['registered', 'confirmed'], false]);
});

test('a cashier corrects their own slip and nobody else’s, and the slip is kept', async (t) => {
  const { chain, a, register, propose, entryOf } = await start(t);
  const [author, colleague] = [await chain.addStaff('cashier'), await chain.addStaff('cashier')];
  const product = await register(a, { employeeId: author.id, price: 3000 });

  assert.equal((await propose(a, product, 'corrected', { employeeId: colleague.id })).status, 403);
  assert.equal((await propose(a, product, 'corrected', { employeeId: author.id })).body.price, 300);

  const entry = await entryOf(product);
  assert.deepEqual(entry.prices, [300]);
  assert.deepEqual(
    entry.proposals.map(({ price, replaced }) => `${price} ${replaced}`),
    ['3000 true', '300 false'],
  );
});

test('a correction changes neither another store’s terms nor a completed product', async (t) => {
  const { a, b, register, propose, complete } = await start(t);
  const product = await register(a);
  const inB = await register(b, { price: 3200 });

  assert.equal((await propose(b, inB, 'corrected', { price: 320 })).body.price, 300);
  await complete(product);
  assert.equal((await propose(a, product, 'corrected', { price: 1 })).body.price, 300);
});

test('the look-up gives a store its own proposal, and null for an unknown code', async (t) => {
  const { a, b, register } = await start(t);
  await register(a);
  const lookUp = async (store, code) => (await store.register.get(`/emergency/lookup?code=${code}`)).product;

  assert.equal((await lookUp(a, '04901234567894')).proposal.price, 300);
  assert.equal((await lookUp(b, '4901234567894')).proposal, undefined);
  assert.equal(await lookUp(a, 'A-100'), null);
});
