import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@pos/domain/days';
import { openCounter } from './support/counter.js';

const summary = ({ items }) => items.map(({ id, syncState }) => [id, syncState]);

test("online a search has the store's sales and this register's unsent ones; offline, only its own", async (t) => {
  const { chain, register, tea, setOffline } = await openCounter(t);
  const { body: sent } = await register.sell(tea.code);
  await register.sync();
  const neighbour = await (
    await chain.enrol((await chain.admin.post('/masters/devices', { storeId: chain.home.id, name: 'レジ2' })).id)
  ).sell([tea]);
  const { body: unsent } = await register.sell(tea.code);
  const { sales } = register.client;

  assert.deepEqual(summary(await sales.search({})), [
    [unsent.id, 'unsent'],
    [neighbour.id, 'sent'],
    [sent.id, 'sent'],
  ]);
  assert.equal((await sales.byId(unsent.id)).total, 220);
  await setOffline(true);
  const local = await sales.search({});
  assert.deepEqual(
    [summary(local), local.isLocal],
    [
      [
        [unsent.id, 'unsent'],
        [sent.id, 'sent'],
      ],
      true,
    ],
  );
  await assert.rejects(sales.byId(neighbour.id), { code: 'not_found' });
});

test('offline, a search pages through the journal, and filters by date, number and customer', async (t) => {
  const { register, tea, setOffline } = await openCounter(t);
  const { sales, cart } = register.client;
  await setOffline(true);
  cart.change((current) => ({ ...current, customer: { id: 'regular' } }));
  const { body: first } = await register.sell(tea.code);
  for (let count = 0; count < 60; count += 1) await register.sell(tea.code);

  const page = await sales.search({ from: first.bizDate, to: first.bizDate });
  const rest = await sales.search({}, page.next);
  assert.deepEqual([page.items.length, rest.items.length, rest.items.at(-1).id, rest.next], [50, 11, first.id, null]);
  assert.deepEqual((await sales.search({ from: addDays(first.bizDate, 1) })).items, []);
  for (const filter of [
    { customerId: 'regular' },
    { receiptNo: sales.receiptNoFrom('１') },
    { receiptNo: sales.receiptNoFrom(first.receiptNo.toLowerCase()) },
  ]) {
    assert.deepEqual(summary(await sales.search(filter)), [[first.id, 'unsent']]);
  }
});
