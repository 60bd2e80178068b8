import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { openCounter } from './support/counter.js';

test('a search finds names in any kana and word order, the exact name first, and leaves out retired products', async (t) => {
  const { catalogue } = (await openCounter(t)).register.client;
  const product = (name, status = 'active') => ({ id: name, name, status, codes: [], price: 100 });
  const crowd = range(300).map((index) => product(`あんパン ${index}個`));
  await catalogue.remember([...crowd, product('パン'), product('パン粉', 'retired'), product('果汁 100%')]);
  const names = async (query) => (await catalogue.search(query)).map(({ name }) => name);

  assert.equal((await names('ぱん'))[0], 'パン');
  assert.deepEqual(await names('299個 ｱﾝ'), ['あんパン 299個']);
  assert.deepEqual(await names('パン粉'), []);
  assert.deepEqual(await names('%'), ['果汁 100%']);
  assert.equal((await names('')).length, 50);
});
