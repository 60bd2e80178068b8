import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStock, linesOf, startTwoStores } from '../../server/test/support/stock.js';
import { openRegister } from './support/register.js';

const openAt = (t, chain, store) => openRegister(t, chain, { store, pin: store.manager.pin });

test("a register's own figure counts each unsent sale once, through a lost reply and a failed pull", async (t) => {
  const chain = await startTwoStores(t);
  const { a, tea } = chain;
  await addStock(chain, a, tea, 1);
  const till = await openAt(t, chain, a);
  const figures = async () => {
    const { items } = await till.client.stock.inStore(a.id, { only: 'negative', limit: 10 });
    return [(await till.client.stock.lookUp(tea.id)).own.qty, items[0].qty];
  };
  await till.sell(tea.code, tea.code, tea.code);
  for (const [path, fate] of [['/sales', 'lose-reply'], ['/sync', 'lose-request'], []]) {
    till.network.interfere = (request) => request.path === path && fate;
    await till.sync();
    await till.restart();
    assert.deepEqual(await figures(), [-2, -2]);
  }
  assert.deepEqual(await till.client.stock.levelOf(tea.id), { qty: -2, unsent: 0 });
});

test('other stores are copied own area first, up to the bound, and hidden from a cashier', async (t) => {
  const chain = await startTwoStores(t);
  const { a, b, tea, rice, admin, addStore, addStaff } = chain;
  await admin.patch(`/masters/stores/${a.id}`, { area: '関東' });
  const near = await addStore('Z', { area: '関東' });
  await addStock(chain, near, tea, 7);
  await addStock(chain, b, tea, 3);
  const cashier = await addStaff('cashier', a);
  const till = await openAt(t, chain, a);
  const { stock, session } = till.client;
  const known = async (product) =>
    Object.fromEntries((await stock.lookUp(product.id)).others.map((row) => [row.storeId, row.qty]));

  await stock.others.refresh(1);
  assert.deepEqual([await known(tea), await known(rice)], [{ [near.id]: 7 }, { [near.id]: 0 }]);
  assert.equal((await stock.inStore(b.id, { limit: 10 })).isUnknown, true);
  await near.register.sell([tea]);
  await stock.others.refresh();
  till.network.offline = true;
  assert.deepEqual(await known(tea), { [near.id]: 6, [b.id]: 3 });
  assert.equal((await stock.inStore(b.id, { q: '緑', limit: 10 })).items[0].qty, 3);

  await session.signIn(cashier.pin);
  assert.deepEqual(await known(tea), {});
  await assert.rejects(stock.inStore(b.id, { limit: 10 }), { code: 'forbidden' });
});

test('goods shipped offline survive a restart, and win over a cancellation', async (t) => {
  const chain = await startTwoStores(t);
  const { a, b, tea, transfer, admin, lookUp } = chain;
  const issued = await transfer([tea, 2]);
  const till = await openAt(t, chain, a);
  till.network.offline = true;
  await till.client.instructions.tallies.addOne(issued.id, tea.id);
  await till.restart();
  assert.equal(till.client.counts.getState().instructions, 1);
  await till.client.instructions.tallies.addOne(await till.client.instructions.idOfSlip(issued.slipNo), tea.id);
  await Promise.allSettled([1, 2].map(() => till.client.instructions.submit(issued.id, 'ship')));
  await till.restart();
  assert.equal((await till.client.instructions.byId(issued.id)).status, 'shipped');
  assert.deepEqual([till.client.counts.getState().instructions, till.status().unsent], [0, 1]);
  assert.equal((await till.client.stock.levelOf(tea.id)).qty, -2);

  await admin.post(`/instructions/${issued.id}/cancel`);
  till.network.offline = false;
  await till.sync();
  const { status, flags, lines } = await till.client.instructions.byId(issued.id);
  assert.deepEqual([status, flags, lines[0].shippedQty], ['shipped', ['out_of_turn'], 2]);
  assert.equal((await lookUp(b, tea)).inTransit, 2);
});

test('a connected device does not receive what another has just received', async (t) => {
  const chain = await startTwoStores(t);
  const { b, tea, order, stockOf } = chain;
  const issued = await order([tea, 1]);
  const { client } = await openAt(t, chain, b);
  assert.equal((await client.stock.inStore(b.id, { limit: 10 })).items[0].onOrder, 1);
  await client.instructions.tallies.addOne(issued.id, tea.id);
  await b.manager.post(`/instructions/${issued.id}/receive`, { id: 'first', lines: linesOf([tea, 1]) });
  await assert.rejects(client.instructions.submit(issued.id, 'receive'), { code: 'out_of_turn' });
  assert.equal(await stockOf(b, tea), 1);
});

test('two devices count into one stocktake, one of them offline and across a restart', async (t) => {
  const chain = await startTwoStores(t);
  const { a, tea, admin, enrol } = chain;
  const { id } = await a.manager.post('/stocktakes', {});
  const second = await admin.post('/masters/devices', { storeId: a.id, name: 'レジ2' });
  const tills = [await openAt(t, chain, a), await openAt(t, chain, { ...a, register: await enrol(second.id) })];
  tills[1].network.offline = true;
  for (const till of tills) {
    await till.client.stocktakes.countOne(id, tea.id);
    await till.restart();
    assert.equal((await till.client.stocktakes.byId(id)).status, 'open');
    await till.client.stocktakes.countOne(id, tea.id);
    await Promise.all([till.client.stocktakes.send(id), till.client.stocktakes.send(id)]);
    till.network.offline = false;
    await till.sync();
  }
  assert.deepEqual((await tills[1].client.api.get(`/stocktakes/${id}`)).counts, { [tea.id]: 4 });
});
