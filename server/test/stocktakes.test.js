import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, toInstant } from '@pos/domain/days';
import { addStock, startTwoStores } from './support/stock.js';

/** Store A with 20 of tea at hour 0. `at(hour)` sets the server's clock, and gives that instant. */
async function startCounting(t) {
  const chain = await startTwoStores(t);
  const { a, tea, clock } = chain;
  await addStock(chain, a, tea, 20);
  const startMs = clock.now();
  const instant = (hour) => toInstant(startMs + hour * HOUR_MS);
  const call = ({ id }, action, body) => a.manager.post(`/stocktakes/${id}/${action}`, body);
  return {
    ...chain,
    at: (hour) => (clock.offsetMs = hour * HOUR_MS),
    instant,
    open: (counts) => a.manager.post('/stocktakes', { storeId: a.id, counts }),
    count: (stocktake, ...lines) => call(stocktake, 'counts', { id: randomUUID(), lines }),
    confirm: (stocktake) => call(stocktake, 'confirm'),
    sellLate: (product, qty, hour) => a.register.sell([[product, qty]], { at: instant(hour), offline: true }),
    level: (product = tea) => chain.stockOf(a, product),
  };
}

test('sales during a stocktake, and earlier sales that arrive late, are deducted once', async (t) => {
  const { a, tea, at, open, confirm, sellLate, level } = await startCounting(t);
  at(1);
  const stocktake = await open({ [tea.id]: 18 });
  at(1.5);
  await a.register.sell([[tea, 3]]);
  at(2);
  await Promise.all([confirm(stocktake), confirm(stocktake)]);
  assert.equal(await level(), 15);
  at(3);
  await sellLate(tea, 2, 0.8);
  assert.equal(await level(), 15);
  await sellLate(tea, 1, 1.2);
  assert.equal(await level(), 14);

  const { status, lines } = await a.manager.get(`/stocktakes/${stocktake.id}`);
  assert.deepEqual([status, lines[0].book, lines[0].counted, lines[0].difference], ['confirmed', 20, 18, -2]);
});

test('a late sale is offset once after repeated stocktakes, even where the count agreed', async (t) => {
  const { tea, at, open, confirm, sellLate, level } = await startCounting(t);
  at(1);
  await confirm(await open({ [tea.id]: 20 }));
  at(3);
  const second = await open({ [tea.id]: 17 });
  await sellLate(tea, 1, 0.5);
  await confirm(second);
  at(4);
  await sellLate(tea, 2, 0.6);
  await sellLate(tea, 3, 2);
  assert.equal(await level(), 17);
});

test('of two overlapping stocktakes the later count stands, whichever is confirmed first', async (t) => {
  const { tea, rice, at, open, confirm, level } = await startCounting(t);
  at(1);
  const [earlyTea, earlyRice] = [await open({ [tea.id]: 18 }), await open({ [rice.id]: 5 })];
  at(2);
  const late = await open({ [tea.id]: 16, [rice.id]: 4 });
  for (const stocktake of [earlyTea, late, earlyRice]) await confirm(stocktake);
  assert.deepEqual([await level(tea), await level(rice)], [16, 4]);
});

test('counts add up, a recount replaces earlier ones, and an uncounted product is left alone', async (t) => {
  const chain = await startCounting(t);
  const { a, tea, rice, at, instant, open, count, confirm, level } = chain;
  await addStock(chain, a, rice, 9);
  const stocktake = await open();
  at(5);
  const counted = async () => (await a.manager.get(`/stocktakes/${stocktake.id}`)).counts[tea.id];
  const shelf = { id: randomUUID(), lines: [{ productId: tea.id, qty: 7, at: instant(1) }] };
  for (const body of [shelf, shelf])
    await a.register.post(`/stocktakes/${stocktake.id}/counts`, { ...body, employeeId: a.manager.id, offline: true });
  await count(stocktake, { productId: tea.id, qty: 5, at: instant(2) });
  assert.equal(await counted(), 12);
  await count(stocktake, { productId: tea.id, qty: 11, at: instant(4), recount: true });
  await count(stocktake, { productId: tea.id, qty: 3, at: instant(3) });
  assert.equal(await counted(), 11);
  await confirm(stocktake);
  assert.deepEqual([await level(tea), await level(rice)], [11, 9]);
});

test('a confirmation refuses counts that nobody reviewed, and a closed stocktake takes no more', async (t) => {
  const { a, b, tea, open, count, level } = await startCounting(t);
  const stocktake = await open({ [tea.id]: 1 });
  const codeOf = async (who, action, body) =>
    (await who.send('POST', `/stocktakes/${stocktake.id}/${action}`, body)).body.error?.code;
  await count(stocktake, { productId: tea.id, qty: 2 });
  assert.equal(await codeOf(a.manager, 'confirm', { version: stocktake.version }), 'counts_changed');
  assert.equal(await codeOf(b.manager, 'confirm'), 'forbidden');
  assert.deepEqual(await b.manager.list('/stocktakes'), []);
  assert.equal(await codeOf(a.manager, 'cancel'), undefined);
  assert.equal(await codeOf(a.manager, 'confirm'), 'stocktake_closed');
  assert.equal(
    await codeOf(a.manager, 'counts', { id: 'late', lines: [{ productId: tea.id, qty: 1 }] }),
    'stocktake_closed',
  );
  assert.equal(await level(), 20);
});

test('a count follows its product through a merge, before or after the confirmation', async (t) => {
  const { tea, rice, admin, addProduct, at, open, confirm, sellLate, level } = await startCounting(t);
  at(1);
  const stocktake = await open({ [tea.id]: 18, [rice.id]: 1 });
  at(2);
  await admin.post(`/products/${tea.id}/merge`, { intoId: rice.id });
  await confirm(stocktake);
  assert.equal(await level(rice), 19);
  const survivor = await addProduct();
  await admin.post(`/products/${rice.id}/merge`, { intoId: survivor.id });
  await sellLate(tea, 2, 0.5);
  assert.equal(await level(survivor), 19);
});

test('a backdated count is compared with the book of its own moment', async (t) => {
  const { a, tea, at, instant, level } = await startCounting(t);
  at(2);
  await a.register.sell([[tea, 3]]);
  await a.manager.post('/stocktakes', { counts: { [tea.id]: 18 }, at: instant(1), status: 'confirmed' });
  assert.equal(await level(), 15);
});

test('a queued count that arrives after the confirmation is reported, and changes no stock', async (t) => {
  const { a, tea, open, confirm, level } = await startCounting(t);
  const stocktake = await open({ [tea.id]: 18 });
  await confirm(stocktake);
  for (const id of ['first', 'first', 'second']) {
    const body = { id, lines: [{ productId: tea.id, qty: 2 }], employeeId: a.manager.id, offline: true };
    await a.register.post(`/stocktakes/${stocktake.id}/counts`, body);
  }
  const { lateCounts, counts } = await a.manager.get(`/stocktakes/${stocktake.id}`);
  assert.deepEqual([lateCounts, counts[tea.id], await level()], [2, 18, 18]);
});

test('a late sale that arrives while the confirmation is being prepared is deducted once', async (t) => {
  const { tea, rice, services, at, open, confirm, sellLate, level } = await startCounting(t);
  at(2);
  const stocktake = await open({ [tea.id]: 18, [rice.id]: 4 });
  const { read } = services;
  t.mock.method(services, 'read', async (...request) => {
    const result = await read(...request);
    await sellLate(tea, 2, 1);
    return result;
  });
  await confirm(stocktake);
  assert.deepEqual([services.read.mock.callCount(), await level(tea), await level(rice)], [1, 18, 4]);
});
