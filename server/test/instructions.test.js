import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { linesOf, startTwoStores } from './support/stock.js';

const step = (...pairs) => ({ id: randomUUID(), lines: linesOf(...pairs) });
const queued = (employee, body) => ({ ...body, employeeId: employee.id, offline: true });
const path = ({ id }, action) => `/instructions/${id}/${action}`;
const tally = ({ lines }) => lines.map((line) => [line.qty, line.shippedQty, line.receivedQty, line.difference]);
const pending = (row) => pick(row, ['qty', 'inTransit', 'onOrder', 'toShip', 'toReceive']);
const NONE = { qty: 0, inTransit: 0, onOrder: 0, toShip: 0, toReceive: 0 };

test('a short receipt submitted twice moves stock once and logs one difference', async (t) => {
  const { a, b, tea, transfer, lookUp, alerts, admin } = await startTwoStores(t);
  const issued = await transfer([tea, 10]);
  assert.match(issued.slipNo, /^SLIP-[2-9A-Z]{6}$/);
  assert.deepEqual(pending(await lookUp(a, tea)), { ...NONE, toShip: 10 });
  assert.deepEqual(pending(await lookUp(b, tea)), { ...NONE, toReceive: 10 });

  await a.manager.post(path(issued, 'ship'), step([tea, 10]));
  assert.deepEqual(pending(await lookUp(b, tea)), { ...NONE, inTransit: 10 });

  const receipt = step([tea, 8]);
  await Promise.all([1, 2].map(() => b.manager.post(path(issued, 'receive'), receipt)));
  assert.equal((await b.manager.send('POST', path(issued, 'receive'), step([tea, 8]))).status, 409);

  assert.deepEqual(pending(await lookUp(a, tea)), { ...NONE, qty: -10 });
  assert.deepEqual(pending(await lookUp(b, tea)), { ...NONE, qty: 8 });
  const ended = await admin.get(`/instructions/${issued.id}`);
  assert.deepEqual([ended.status, tally(ended)], ['received', [[10, 10, 8, 2]]]);
  assert.deepEqual(
    (await alerts()).map(({ kind, storeId, refId, detail }) => [kind, storeId, refId, detail.short]),
    [['difference', b.id, issued.id, 2]],
  );
});

test('short, over and unlisted goods are logged at the store that found them', async (t) => {
  const { a, b, tea, rice, transfer, alerts } = await startTwoStores(t);
  const issued = await transfer([tea, 5]);
  await a.manager.post(path(issued, 'ship'), step([tea, 4]));
  const ended = await b.manager.post(path(issued, 'receive'), step([tea, 6], [rice, 1]));
  assert.deepEqual(tally(ended), [
    [5, 4, 6, -2],
    [0, 0, 1, -1],
  ]);
  assert.deepEqual(
    (await alerts()).map(({ storeId, detail }) => [storeId, detail.short, detail.over]),
    [
      [a.id, 1, 0],
      [b.id, 0, 3],
    ],
  );
});

test('a step out of turn is refused unless a register queued it', async (t) => {
  const { a, b, tea, transfer, order, admin } = await startTwoStores(t);
  const statusOf = async (caller, ...request) => (await caller.send('POST', ...request)).status;
  const issued = await transfer([tea, 5]);
  assert.equal(await statusOf(b.manager, path(issued, 'receive'), queued(b.manager, step([tea, 5]))), 409);
  assert.equal(
    await statusOf(b.register, path(issued, 'receive'), { ...step([tea, 5]), employeeId: b.manager.id }),
    409,
  );
  assert.equal(await statusOf(a.manager, path(issued, 'ship'), step([tea, 0])), 422);
  await a.manager.post(path(issued, 'ship'), step([tea, 5]));
  assert.equal(await statusOf(admin, path(issued, 'cancel'), step()), 409);
  assert.equal(await statusOf(admin, path(await order([tea, 1]), 'ship'), step([tea, 1])), 409);
});

test('queued steps give the same stock in every order of arrival', async (t) => {
  const { a, b, admin, addProduct, transfer, lookUp, alerts } = await startTwoStores(t);
  const senders = { ship: [a, a.manager, 10], receive: [b, b.manager, 8], cancel: [a, admin, 0] };
  const actions = Object.keys(senders);
  const orders = actions.flatMap((first) => {
    const rest = actions.filter((action) => action !== first);
    return [rest, rest.toReversed()].map((others) => [first, ...others]);
  });
  for (const arrival of orders) {
    const product = await addProduct();
    const issued = await transfer([product, 10]);
    for (const action of arrival) {
      const [store, employee, qty] = senders[action];
      await store.register.post(path(issued, action), queued(employee, step([product, qty])));
    }
    const ended = await admin.get(`/instructions/${issued.id}`);
    assert.deepEqual([ended.stage, ended.flags, tally(ended)], ['received', ['out_of_turn'], [[10, 10, 8, 2]]]);
    assert.deepEqual(pending(await lookUp(a, product)), { ...NONE, qty: -10 });
    assert.deepEqual(pending(await lookUp(b, product)), { ...NONE, qty: 8 });
    const kinds = (await alerts()).filter((alert) => alert.refId === issued.id).map((alert) => alert.kind);
    assert.equal(kinds.filter((kind) => kind === 'difference').length, 1, arrival.join());
    assert.ok(kinds.includes('out_of_turn'));
  }
});

test('an order arrives in parts, and can be closed short', async (t) => {
  const { b, tea, rice, order, lookUp, alerts, admin } = await startTwoStores(t);
  const whole = await order([tea, 10]);
  assert.equal((await b.manager.post(path(whole, 'receive'), step([tea, 4]))).status, 'issued');
  assert.deepEqual(pending(await lookUp(b, tea)), { ...NONE, qty: 4, onOrder: 6 });
  assert.equal((await admin.send('POST', path(whole, 'cancel'), step())).status, 409);
  assert.equal((await b.manager.post(path(whole, 'receive'), step([tea, 6]))).status, 'received');
  assert.deepEqual(await alerts(), []);

  const short = await order([rice, 10]);
  await b.manager.post(path(short, 'receive'), step([rice, 7]));
  assert.deepEqual(tally(await admin.post(path(short, 'receive'), { ...step(), final: true })), [[10, 0, 7, 3]]);
  assert.deepEqual(pending(await lookUp(b, rice)), { ...NONE, qty: 7 });
  assert.equal((await alerts())[0].detail.short, 3);
});

test('a product merged while in transit arrives as its survivor', async (t) => {
  const { a, b, tea, rice, transfer, lookUp, alerts, admin, services } = await startTwoStores(t);
  const issued = await transfer([tea, 5]);
  await a.manager.post(path(issued, 'ship'), step([tea, 5]));
  await admin.post(`/products/${tea.id}/merge`, { intoId: rice.id });
  assert.equal((await lookUp(b, rice)).inTransit, 5);
  const { items } = await admin.get(`/stock/stores/${b.id}?only=pending`);
  assert.deepEqual([items.length, items[0].productId, items[0].inTransit], [1, rice.id, 5]);

  const ended = await b.manager.post(path(issued, 'receive'), step([tea, 2], [rice, 3]));
  assert.deepEqual([ended.lines[0].productId, tally(ended)], [rice.id, [[5, 5, 5, 0]]]);
  assert.deepEqual(pending(await lookUp(b, tea)), { ...NONE, qty: 5 });
  assert.deepEqual(await alerts(), []);
  assert.deepEqual(await services.db.selectFrom('stockPending').selectAll().execute(), []);
});

test('a distribution issues every transfer or none, once', async (t) => {
  const { a, b, tea, admin, addStore, lookUp } = await startTwoStores(t);
  const c = await addStore('C');
  const target = (store, product, qty) => ({ toStoreId: store.id, lines: linesOf([product, qty]) });
  const send = (targets) =>
    admin.send('POST', '/instructions/distribute', { id: 'spring', fromStoreId: a.id, targets });
  assert.equal((await send([target(b, tea, 3), target(c, { id: 'nothing' }, 4)])).status, 422);
  assert.equal((await send([target(a, tea, 3)])).status, 422);

  const targets = [target(b, tea, 3), target(c, tea, 4)];
  const [first, again] = [await send(targets), await send(targets)];
  assert.deepEqual([first.status, again.status, again.body], [201, 200, first.body]);
  assert.equal((await send([target(b, tea, 9)])).status, 409);
  assert.equal((await admin.list('/instructions?open=1')).length, 2);
  assert.equal((await lookUp(a, tea)).toShip, 7);
});

test('a store sees and works only its own side', async (t) => {
  const { a, b, tea, transfer, admin, addStore, addStaff } = await startTwoStores(t);
  const c = await addStore('C');
  const [outsider, cashier] = [await addStaff('manager', c), await addStaff('cashier', a)];
  const issued = await transfer([tea, 5]);
  const counts = [admin, a.manager, b.manager, outsider].map(async (who) => (await who.list('/instructions')).length);
  assert.deepEqual(await Promise.all(counts), [1, 1, 1, 0]);
  assert.equal((await b.manager.list(`/instructions?slipNo=${issued.slipNo}`))[0].id, issued.id);

  for (const [who, ...request] of [
    [outsider, 'GET', `/instructions/${issued.id}`],
    [outsider, 'GET', `/instructions?storeId=${a.id}`],
    [b.manager, 'POST', path(issued, 'ship'), step([tea, 5])],
    [b.register, 'POST', path(issued, 'ship'), queued(admin, step([tea, 5]))],
    [a.register, 'POST', path(issued, 'ship'), queued(cashier, step([tea, 5]))],
    [a.manager, 'POST', path(issued, 'cancel'), step()],
    [cashier, 'GET', '/instructions'],
  ]) {
    assert.equal((await who.send(...request)).status, 403, request.slice(0, 2).join(' '));
  }
});

test('a transfer needs two different stores, and an open destination', async (t) => {
  const { a, b, tea, admin } = await startTwoStores(t);
  const refusalOf = async (fields) => {
    const { body } = await admin.send('POST', '/instructions', {
      type: 'transfer',
      lines: linesOf([tea, 1]),
      ...fields,
    });
    return [body.error.code, body.error.field];
  };
  assert.deepEqual(await refusalOf({ toStoreId: b.id }), ['invalid', 'fromStoreId']);
  assert.deepEqual(await refusalOf({ fromStoreId: b.id, toStoreId: b.id }), ['invalid', 'toStoreId']);
  await admin.patch(`/masters/stores/${b.id}`, { open: false });
  assert.deepEqual(await refusalOf({ fromStoreId: a.id, toStoreId: b.id }), ['destination_closed', 'toStoreId']);
});
