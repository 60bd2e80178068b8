import { groupBy, keyBy } from 'es-toolkit';
import { lockStores } from '../../database/counters.js';
import { writeAudit } from '../audit/trail.js';
import { storeTopics } from '../live/topics.js';
import { applyMoves } from '../stock/moves.js';
import { holdersOf } from './products.js';

const NOTE = '在庫取込';

async function judge({ db }, items) {
  const holders = await holdersOf(db, items, ['id']);
  return items.map(({ store, code }) =>
    holders.has(code)
      ? { key: `${store} ${holders.get(code).id}`, isNew: false }
      : { problem: { code: 'unknown_product', field: 'code', value: code } },
  );
}

/** The products whose level in one store is not yet the file's, each with the `delta` that makes it so. */
async function differences(trx, storeId, items, holders) {
  const wanted = keyBy(
    items
      .filter(({ code }) => holders.has(code))
      .map(({ code, qty }) => ({ id: holders.get(code).id, name: holders.get(code).name, qty })),
    (product) => product.id,
  );
  if (Object.keys(wanted).length === 0) return [];
  const levels = await trx
    .selectFrom('stockLevels')
    .select(['productId', 'qty'])
    .where('storeId', '=', storeId)
    .where('productId', 'in', Object.keys(wanted))
    .execute();
  const onHand = new Map(levels.map(({ productId, qty }) => [productId, qty]));
  return Object.values(wanted)
    .map(({ id, name, qty }) => ({ storeId, productId: id, name, delta: qty - (onHand.get(id) ?? 0) }))
    .filter(({ delta }) => delta !== 0);
}

async function store(trx, services, { importId, actor, items, claim }) {
  const byStore = groupBy(items, (item) => item.store ?? actor.storeId);
  const locks = await lockStores(trx, Object.keys(byStore));
  if (!(await claim(trx))) return [];
  const holders = await holdersOf(trx, items, ['id', 'name']);
  const changes = [];
  for (const [storeId, own] of Object.entries(byStore))
    changes.push(...(await differences(trx, storeId, own, holders)));

  const cause = { reason: 'adjust', refId: importId, at: services.now(), employeeId: actor.employeeId, note: NOTE };
  const moves = changes.map(({ storeId, productId, delta }) => ({ storeId, productId, delta, ...cause }));
  await applyMoves(trx, locks, moves, services.now());
  const entries = changes.map(({ storeId, productId, name, delta }) => ({
    subject: 'stock',
    subjectId: productId,
    label: name,
    storeId,
    changes: { delta: [null, delta], note: [null, NOTE] },
  }));
  await writeAudit(trx, services, actor, entries);
  return changes;
}

export const stock = {
  /** Codes come last, and so win over a name. A name that two stores share is left out. */
  names({ directory }, actor) {
    const stores = directory.all('stores').filter(({ id }) => actor.reaches(id));
    const named = Object.entries(groupBy(stores, ({ name }) => name)).filter(([, alike]) => alike.length === 1);
    return [...named.map(([name, [{ id }]]) => [name, id]), ...stores.map(({ code, id }) => [code, id])];
  },
  judge,
  async apply(services, batch) {
    const changes = await services.db.transaction().execute((trx) => store(trx, services, batch));
    const [storeIds, productIds] = ['storeId', 'productId'].map((key) => changes.map((change) => change[key]));
    services.live.publish(storeTopics(storeIds, productIds));
  },
};
