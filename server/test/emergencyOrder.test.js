import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chunk, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { startChain } from './support/chain.js';
import { emergencyWork, jan } from './support/emergency.js';

const [STORES, CODES] = [4, 4];
const SPELLINGS = [(code) => code, (code) => `0${code}`, (code) => `]E0${code}`, (code) => `(01)0${code}`];

const index = (length) => fc.nat(length - 1);
// What head office does with a code. A number merges it into an earlier code's product.
const fate = (position) => fc.constantFrom('waits', 'completed', 'onFile', ...range(position));
const story = fc.record({
  fates: fc.tuple(...range(CODES).map(fate)),
  entries: fc.array(
    fc.record({
      store: index(STORES),
      code: index(CODES),
      spelling: index(SPELLINGS.length),
      price: fc.integer({ min: 0, max: 999 }),
      sales: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 2 }),
    }),
    { minLength: 4, maxLength: 9 },
  ),
  orders: fc.array(fc.record({ seed: fc.nat(), atOnce: fc.constantFrom(1, 3) }), { minLength: 2, maxLength: 2 }),
});

const rootOf = (fates, code) => (typeof fates[code] === 'number' ? rootOf(fates, fates[code]) : code);
const shuffled = (items, seed) =>
  fc.sample(fc.shuffledSubarray(items, { minLength: items.length }), { seed, numRuns: 1 })[0];

/** The story's ending, worked out without the server: for each code, what its product holds. */
function expectedEnding(fates, entries) {
  return range(CODES).map((code) => {
    const root = rootOf(fates, code);
    const own = entries.filter((entry) => rootOf(fates, entry.code) === root);
    const units = (some) => sumBy(some, ({ sales }) => sumBy(sales, Number));
    return {
      codes: range(CODES).filter((other) => rootOf(fates, other) === root),
      stock: range(STORES).map((store) => 0 - units(own.filter((entry) => entry.store === store))),
      takings: sumBy(own, (entry) => entry.price * units([entry])),
      proposals: fates[root] === 'waits' ? own.length : null,
    };
  });
}

function stepsOf({ chain, stores, work }, codes, fates, entries) {
  const holderOf = async (code) => (await chain.admin.list(`/products?code=${codes[code]}`))[0];
  const uploads = entries.flatMap(({ store, code, spelling, price, sales }) => {
    const { register } = stores[store];
    const request = work.request({ code: SPELLINGS[spelling](codes[code]), price });
    const records = sales.map((qty) => register.sale([[request, qty]], { offline: true }));
    return [() => register.post('/products', request), ...records.map((sale) => () => register.post('/sales', sale))];
  });
  // Head office can act only on what has arrived. Until then its step gives false, and is tried again at the end.
  const decisions = fates.flatMap((outcome, code) => {
    let product;
    const decide = async () => {
      product ??= await holderOf(code);
      const target = typeof outcome === 'number' ? await holderOf(outcome) : product;
      if (!product || !target) return false;
      if (outcome === 'completed') return work.complete(product, { price: 500 });
      return chain.admin.post(`/products/${product.id}/merge`, { intoId: target.id });
    };
    return outcome === 'waits' || outcome === 'onFile' ? [] : [decide];
  });
  return { steps: [...uploads, ...decisions], holderOf };
}

async function playOut(shop, codes, fates, entries, { seed, atOnce }) {
  const { chain, stores, work } = shop;
  for (const code of codes.filter((_, at) => fates[at] === 'onFile')) await chain.addProduct({ code });
  const { steps, holderOf } = stepsOf(shop, codes, fates, entries);
  const resends = shuffled(steps, seed + 1).slice(0, steps.length / 2);
  const putOff = [];
  for (const together of chunk(shuffled([...steps, ...resends], seed), atOnce)) {
    await Promise.all([...new Set(together)].map(async (step) => (await step()) || putOff.push(step)));
  }
  for (const step of putOff) assert.ok(await step());

  const { rows } = await chain.admin.get(`/reports?from=${shop.from}&to=${shop.to}&groupBy=product`);
  const endings = range(CODES).map(async (code) => {
    const product = await holderOf(code);
    const takings = rows.find(({ key }) => key === product.id)?.total ?? 0;
    const entry = product.status === 'provisional' ? await work.entryOf(product) : null;
    if (entry) assert.equal(entry.takings, takings);
    return {
      codes: product.codes.map((held) => codes.indexOf(held)).sort(),
      stock: await Promise.all(stores.map((store) => chain.stockOf(store, product))),
      takings,
      proposals: entry?.proposals.length ?? null,
    };
  });
  return Promise.all(endings);
}

test('registrations, sales, merges, completions and resends end the same in any order', async (t) => {
  const chain = await startChain(t);
  const stores = [chain.home];
  for (const code of range(1, STORES)) stores.push(await chain.addStore(`S${code}`));
  const year = new Date(chain.clock.now()).getUTCFullYear();
  const shop = { chain, stores, work: emergencyWork(chain), from: `${year}-01-01`, to: `${year + 1}-01-01` };
  let serial = 1000;

  const property = fc.asyncProperty(story, async ({ fates, entries: drawn, orders }) => {
    const everyCode = range(CODES).map((code) => ({ store: code % STORES, code, spelling: 0, price: 100, sales: [] }));
    const entries = [...drawn, ...everyCode];
    for (const order of orders) {
      const codes = range(CODES).map(() => jan(`4900000${++serial}`));
      assert.deepEqual(await playOut(shop, codes, fates, entries, order), expectedEnding(fates, entries));
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 15, endOnFailure: true });
});
