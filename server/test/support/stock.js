import { randomUUID } from 'node:crypto';
import { startChain } from './chain.js';

export const linesOf = (...pairs) => pairs.map(([product, qty]) => ({ productId: product.id, qty }));

export const addStock = (chain, store, product, delta) =>
  chain.admin.post('/stock/moves', {
    id: randomUUID(),
    storeId: store.id,
    productId: product.id,
    delta,
    reason: 'adjust',
  });

/** A chain with the stores `a` and `b`, a `manager` in each, and the products `tea` and `rice`. */
export async function startTwoStores(t) {
  const chain = await startChain(t);
  const withManager = async (store) => ({ ...store, manager: await chain.addStaff('manager', store) });
  const [a, b] = [await withManager(chain.home), await withManager(await chain.addStore('B'))];
  const [tea, rice] = [await chain.addProduct(), await chain.addProduct({ name: '米', cost: 7319 })];
  const issue = (fields, pairs) =>
    chain.admin.post('/instructions', { toStoreId: b.id, lines: linesOf(...pairs), ...fields });
  return {
    ...chain,
    a,
    b,
    tea,
    rice,
    transfer: (...pairs) => issue({ type: 'transfer', fromStoreId: a.id }, pairs),
    order: (...pairs) => issue({ type: 'order', supplier: '山田食品' }, pairs),
    lookUp: async (store, product) =>
      (await chain.admin.get(`/stock/products/${product.id}`)).stores.find((row) => row.storeId === store.id),
    async alerts() {
      const rows = await chain.services.db.selectFrom('alerts').selectAll().orderBy('id').execute();
      return rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) }));
    },
  };
}
