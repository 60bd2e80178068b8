import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startChain } from './support/chain.js';

const YAMADA = { name: '山田 花子', kana: 'ヤマダ ハナコ', contact: '090-1234-5678', birthMonth: 4, points: 120 };

test('customers are found by name, any kana or contact, and listed in kana order across pages', async (t) => {
  const { admin } = await startChain(t);
  for (const customer of [YAMADA, { name: '青木 100%', kana: 'あおき', contact: 'Aoki@Example.test' }]) {
    await admin.post('/customers', customer);
  }
  const namesFor = async (q) => (await admin.list(`/customers?q=${encodeURIComponent(q)}`)).map(({ name }) => name);
  for (const q of ['山田花子', 'はなこ やまだ', 'ﾔﾏﾀﾞ', '09012345678', '０９０－１２３４', '090-']) {
    assert.deepEqual(await namesFor(q), ['山田 花子'], q);
  }
  for (const q of ['aoki@', '%']) assert.deepEqual(await namesFor(q), ['青木 100%'], q);
  const first = await admin.get('/customers?limit=1');
  const second = await admin.get(`/customers?limit=1&cursor=${first.next}`);
  assert.deepEqual([first.items[0].kana, second.items[0].kana, second.next], ['あおき', 'ヤマダ ハナコ', null]);
});

test('an edit changes only the fields sent, and a resent registration does not undo it', async (t) => {
  const { admin, home } = await startChain(t);
  const queued = { ...YAMADA, id: 'yamada', employeeId: admin.id, offline: true };
  assert.equal((await home.register.send('POST', '/customers', queued)).status, 201);
  await admin.patch('/customers/yamada', { points: 300 });
  await admin.patch('/customers/yamada', { name: '佐藤 花子' });
  const { status, body } = await home.register.send('POST', '/customers', queued);
  assert.deepEqual([status, body.name, body.points, body.birthMonth], [200, '佐藤 花子', 300, 4]);
});

test('bad details are refused by field', async (t) => {
  const { admin } = await startChain(t);
  for (const bad of [{ name: ' ' }, { birthMonth: 13 }, { points: -1 }, { points: 1.5 }, { contact: 'a\0' }]) {
    const { status, body } = await admin.send('POST', '/customers', { ...YAMADA, ...bad });
    assert.deepEqual([status, body.error.field], [422, Object.keys(bad)[0]]);
  }
  assert.equal((await admin.send('PATCH', '/customers/nobody', { points: 1 })).status, 404);
});

test('reading needs the customer permission, and erasing needs its own', async (t) => {
  const chain = await startChain(t);
  const [cashier, stockClerk] = [await chain.addStaff('cashier'), await chain.addStaff(['stock.view'])];
  const { id } = await cashier.post('/customers', YAMADA);
  assert.equal((await stockClerk.send('GET', '/customers')).status, 403);
  assert.equal((await cashier.send('POST', `/customers/${id}/erase`, {})).status, 403);
});

test('erasing leaves no detail in the database, and keeps the sales of every store', async (t) => {
  const chain = await startChain(t);
  const { admin, home, services } = chain;
  const [branch, tea, cashier] = [await chain.addStore('B'), await chain.addProduct(), await chain.addStaff('cashier')];
  const { id } = await admin.post('/customers', YAMADA);
  await admin.patch(`/customers/${id}`, { contact: '090-1234-0000', points: 5 });
  for (const store of [home, branch]) await store.register.sell([tea], { customerId: id });
  await admin.post(`/customers/${id}/erase`, {});
  await admin.post('/customers', { ...YAMADA, id });

  for (const table of ['customers', 'audit', 'records']) {
    assert.doesNotMatch(
      JSON.stringify(await services.db.selectFrom(table).selectAll().execute()),
      /山田|やまだ|090-?1234/,
    );
  }
  assert.deepEqual(await admin.list('/customers'), []);
  assert.equal((await admin.send('PATCH', `/customers/${id}`, { name: '山田' })).status, 409);
  assert.equal((await cashier.list(`/sales?customerId=${id}`)).length, 2);
});
