import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startChain } from '../../server/test/support/chain.js';
import { openRegister } from './support/register.js';

const YAMADA = { name: '山田 花子', kana: 'ヤマダ ハナコ', contact: '090-1234-5678' };
const namesFor = async ({ client }, query) => (await client.customers.search(query)).map(({ name }) => name);

test('a customer registered offline is found at once, and reaches another store with their sale', async (t) => {
  const chain = await startChain(t);
  const tea = await chain.addProduct();
  const [here, there] = [
    await openRegister(t, chain),
    await openRegister(t, chain, { store: await chain.addStore('B') }),
  ];
  here.network.offline = true;
  const customer = await here.client.customers.register(YAMADA);
  here.client.cart.change((cart) => ({ ...cart, customer }));
  await here.sell(tea.code);
  await here.restart();
  assert.deepEqual(await namesFor(here, 'やまだ'), ['山田 花子']);

  here.network.offline = false;
  await here.client.customers.edit(customer.id, { points: 50 });
  await there.sync();
  assert.equal((await there.client.customers.search('12345678'))[0].points, 50);
  assert.equal((await chain.admin.list(`/sales?customerId=${customer.id}`)).length, 1);
});

test('the list is in kana order, and a search puts the closest name first', async (t) => {
  const register = await openRegister(t, await startChain(t));
  for (const [name, kana] of [
    ['田中', 'たなか'],
    ['大田中 一郎', 'オオタナカ'],
    ['鈴木', 'すずき'],
  ]) {
    await register.client.customers.register({ name, kana });
  }
  assert.deepEqual(await namesFor(register, ''), ['大田中 一郎', '鈴木', '田中']);
  assert.deepEqual(await namesFor(register, '田中'), ['田中', '大田中 一郎']);
});

test('an erasure made elsewhere reaches the copy, the journal, the cart and the held sales', async (t) => {
  const chain = await startChain(t);
  const tea = await chain.addProduct();
  const register = await openRegister(t, chain);
  const { customers, cart, holds } = register.client;
  const customer = await customers.register(YAMADA);
  const ringUp = async () => {
    await register.scan(tea.code);
    cart.change((current) => ({ ...current, customer }));
  };
  await ringUp();
  await holds.hold();
  await ringUp();
  await register.sync();

  await chain.admin.post(`/customers/${customer.id}/erase`, {});
  await register.sync();
  const stored = [
    ...register.storage.values.values(),
    JSON.stringify(await register.sql.all('select * from customers')),
  ];
  assert.doesNotMatch(stored.join(), /山田|ヤマダ|やまだ|090-?1234/);
  assert.deepEqual(await namesFor(register, ''), []);
  assert.equal((await customers.byId(customer.id)).erased, true);
  assert.equal(holds.store.getState().carts[0].cart.lines.length, 1);
});
