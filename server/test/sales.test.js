import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startChain } from './support/chain.js';

const statuses = async (register, records) =>
  (await register.post('/sales', { records })).results.map(({ status }) => status);
const openAlerts = (chain) =>
  chain.services.db.selectFrom('alerts').selectAll().where('clearedAt', 'is', null).execute();

test('a sale is stored with its taxes, and moves stock', async (t) => {
  const { home, admin, addProduct, stockOf } = await startChain(t);
  const tea = await addProduct();
  const { receiptNo } = await home.register.sell([
    [tea, 2],
    [tea, 1, { productId: null, unitPrice: 0 }],
  ]);
  const [sale] = await admin.list(`/sales?receiptNo=${receiptNo}`);
  assert.deepEqual([sale.total, sale.storeId, sale.status], [440, home.id, 'completed']);
  assert.deepEqual(sale.taxes, [{ ratePct: 8, reduced: true, amount: 440, tax: 32 }]);
  assert.equal(await stockOf(home, tea), -2);
});

test('a sale resent three times, two at once, is one sale', async (t) => {
  const { home, admin, addProduct, stockOf } = await startChain(t);
  const tea = await addProduct();
  const sale = home.register.sale([tea]);
  const send = async (record) => (await home.register.send('POST', '/sales', record)).status;
  assert.deepEqual((await Promise.all([send(sale), send(sale)])).sort(), [200, 201]);
  assert.deepEqual(await statuses(home.register, [sale, { ...sale, offline: true }]), [200, 200]);
  assert.equal(await send({ ...sale, guestCount: 2 }), 409);
  assert.equal((await admin.list('/sales')).length, 1);
  assert.equal(await stockOf(home, tea), -1);
});

test('a receipt number used twice keeps both sales and flags the clash', async (t) => {
  const chain = await startChain(t);
  const tea = await chain.addProduct();
  const { receiptNo } = await chain.home.register.sell([tea]);
  const answer = await chain.home.register.post('/sales', chain.home.register.sale([[tea, 2]], { receiptNo }));
  assert.deepEqual([answer.status, answer.flags], [201, ['duplicate_receipt_no']]);
  assert.equal((await chain.admin.list(`/sales?receiptNo=${receiptNo}`)).length, 2);
  assert.deepEqual(
    (await openAlerts(chain)).map(({ kind }) => kind),
    ['flagged'],
  );
});

test('a malformed record is refused alone, whatever is wrong with it', async (t) => {
  const { home, addProduct } = await startChain(t);
  const tea = await addProduct();
  const good = () => home.register.sale([tea]);
  const withLine = (change) => ({ ...good(), lines: [{ ...good().lines[0], ...change }] });
  const bad = [
    null,
    7,
    { ...good(), lines: [] },
    { ...good(), total: 221 },
    { ...good(), taxTotal: 17 },
    { ...good(), total: null },
    { ...good(), bizDate: '2027-02-30' },
    { ...good(), id: 'a\0b' },
    { ...good(), subtotalDiscount: 221 },
    { ...good(), tenders: [{ type: 'cash', amount: 219, changeGiven: 0 }] },
    { ...good(), tenders: [{ type: 'card', amount: 300, changeGiven: 80 }] },
    withLine({ qty: 1.5 }),
    withLine({ qty: '1' }),
    withLine({ qty: 100_000 }),
    withLine({ lineDiscount: 221 }),
  ];
  assert.deepEqual(await statuses(home.register, [...bad, good()]), [...bad.map(() => 422), 201]);
});

test('requests past a limit are refused, naming the limit', async (t) => {
  const { home, addProduct } = await startChain(t);
  const tea = await addProduct();
  const refusal = async (body) => (await home.register.send('POST', '/sales', body)).body.error?.message;
  assert.equal(await refusal(home.register.sale(Array(500).fill(tea))), undefined);
  assert.match(await refusal(home.register.sale(Array(501).fill(tea))), /500/);
  assert.match(await refusal({ records: Array(501).fill({}) }), /500/);
  assert.match(await refusal({ padding: 'x'.repeat(5 * 1024 * 1024) }), /5 MB/);
});

test('a refused paid sale is kept for review, until a manager approves it', async (t) => {
  const chain = await startChain(t);
  const [cashier, manager, tea] = [
    await chain.addStaff('cashier'),
    await chain.addStaff('manager'),
    await chain.addProduct({ price: 1000 }),
  ];
  const discounted = (subtotalDiscount) =>
    chain.home.register.sale([tea], { employeeId: cashier.id, subtotalDiscount });
  const high = discounted(201);
  assert.deepEqual(
    await statuses(chain.home.register, [discounted(200), high, { ...high, approvedBy: cashier.id }]),
    [201, 403, 403],
  );
  assert.deepEqual(
    (await openAlerts(chain)).map(({ detail }) => JSON.parse(detail).record.total),
    [799],
  );
  assert.equal(await chain.stockOf(chain.home, tea), -1);
  assert.deepEqual(await statuses(chain.home.register, [{ ...high, approvedBy: manager.id }]), [201]);
  assert.deepEqual(await openAlerts(chain), []);
});

test('a changed price, a retired product or a closed store never refuses a paid sale', async (t) => {
  const { home, admin, addProduct } = await startChain(t);
  const tea = await addProduct();
  await admin.patch(`/products/${tea.id}`, { price: 250, status: 'retired' });
  await admin.patch(`/masters/stores/${home.id}`, { open: false });
  const unknown = { ...tea, id: randomUUID() };
  const { results } = await home.register.post('/sales', {
    records: [home.register.sale([tea]), home.register.sale([unknown])],
  });
  assert.deepEqual(
    results.map(({ status, flags }) => [status, flags]),
    [
      [201, undefined],
      [201, ['unknown_product']],
    ],
  );
  assert.deepEqual(
    (await admin.list('/sales')).map((sale) => sale.total),
    [220, 220],
  );
});

test('an employee is judged by their rights at the last sync, or by today’s without one', async (t) => {
  const { home, admin, addStaff, addProduct, enrol } = await startChain(t);
  const [cashier, tea, neverSynced] = [
    await addStaff('cashier'),
    await addProduct(),
    await enrol(home.register.deviceId),
  ];
  await home.register.post('/sync', {});
  await admin.patch(`/masters/employees/${cashier.id}`, { active: false });
  const sellOn = (register) => statuses(register, [register.sale([tea], { employeeId: cashier.id, offline: true })]);
  assert.deepEqual([await sellOn(home.register), await sellOn(neverSynced)], [[201], [403]]);
  await home.register.post('/sync', {});
  assert.deepEqual(await sellOn(home.register), [403]);
});

test('a record belongs to the enrolment it was made under, and no register can sell as another store', async (t) => {
  const { home, admin, addStore, addProduct, enrol } = await startChain(t);
  const [other, tea] = [await addStore('B'), await addProduct()];
  const moved = await enrol(other.register.deviceId, { previousToken: home.register.token });
  const storeOf = async (sender) => {
    const { id, flags } = await sender.post('/sales', home.register.sale([tea]));
    return [(await admin.get(`/sales/${id}`)).storeId, flags];
  };
  assert.deepEqual(await storeOf(moved), [home.id, undefined]);
  assert.deepEqual(await storeOf(other.register), [other.id, ['foreign_prefix']]);
});

test('returns are limited across stores, and an offline one that proves too many is stored and flagged', async (t) => {
  const { home, admin, addStore, addProduct, stockOf } = await startChain(t);
  const [other, soap] = [await addStore('B'), await addProduct({ price: 500 })];
  const sale = await home.register.sell([[soap, 3]], { subtotalDiscount: 100 });
  const units = (qty) => [{ lineIndex: 0, qty }];
  const racing = await Promise.all(
    [home, other].map(({ register }) => statuses(register, [register.refund(sale, units(2))])),
  );
  assert.deepEqual(racing.flat().sort(), [201, 409]);
  const last = other.register.refund(sale, units(1), { returned: [2] });
  const overpaid = { ...last, id: randomUUID(), total: 900, tenders: [{ type: 'cash', amount: 900 }], offline: true };
  assert.deepEqual(await statuses(other.register, [overpaid, last]), [422, 201]);
  assert.equal((await admin.get(`/sales/${sale.id}`)).status, 'returned');

  const late = await home.register.post('/sales', home.register.refund(sale, units(1), { offline: true }));
  assert.deepEqual(late.flags, ['over_returned']);
  assert.equal((await admin.get(`/sales/${late.id}`)).taxes[0].amount, 466);
  assert.equal((await stockOf(home, soap)) + (await stockOf(other, soap)), 1);
});

test('a register settles a day once', async (t) => {
  const chain = await startChain(t);
  const { register } = chain.home;
  const settle = (more) =>
    register.record({ kind: 'settle', denominations: { 1000: 2 }, expected: 2010, counted: 2000, ...more });
  assert.deepEqual(await statuses(register, [settle({ counted: 1 }), settle(), settle()]), [422, 201, 409]);
  assert.deepEqual(await statuses(register, [settle()]), [409]);
  assert.deepEqual(
    (await openAlerts(chain)).map(({ kind, detail }) => [kind, JSON.parse(detail).variance]),
    [['variance', -10]],
  );
});

test('an office device does not sell', async (t) => {
  const { home, admin, addProduct, enrol } = await startChain(t);
  const desk = await enrol(
    (await admin.post('/masters/devices', { storeId: home.id, name: '本部', kind: 'office' })).id,
  );
  assert.deepEqual(await statuses(desk, [desk.sale([await addProduct()])]), [403]);
});
