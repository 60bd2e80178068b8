// Head office's queue. These run through `services.read`, so they take and give plain data.
import { markReplaced, standingTerms } from '@pos/domain/proposals';
import { groupBy, sumBy, uniq } from 'es-toolkit';
import { slicePage } from '../../database/paging.js';
import { tradeByStore } from './trade.js';

const PROPOSAL_COLUMNS = ['id', 'productId', 'kind', 'storeId', 'deviceId', 'employeeId', 'approvedBy', 'at'];

const oldestFirst = (a, b) => a.registeredAt - b.registeredAt || (a.id < b.id ? -1 : 1);
const ORDERS = { age: oldestFirst, takings: (a, b) => b.takings - a.takings || oldestFirst(a, b) };

function entryOf(product, proposed = [], sales = [], ratePctByDept) {
  const proposals = markReplaced(proposed.map((one) => ({ ...one, ratePct: ratePctByDept[one.deptId] })));
  return {
    ...product,
    proposals,
    sales,
    ...standingTerms(proposals),
    registeredAt: Math.min(product.createdAt, ...proposals.map(({ at }) => at)),
    units: sumBy(sales, (sale) => sale.units),
    takings: sumBy(sales, (sale) => sale.takings),
    storeIds: uniq([...proposals, ...sales].map(({ storeId }) => storeId)),
  };
}

/** The waiting products, or the one with `id`. `tradeStoreIds` limits the figures to the stores in reach. */
export async function readEntries(db, { id, tradeStoreIds, ratePctByDept }) {
  const waiting = db
    .selectFrom('products')
    .select('id')
    .where('status', '=', 'provisional')
    .$if(Boolean(id), (query) => query.where('id', '=', id));
  const [products, proposals, trade] = await Promise.all([
    waiting.select(['codes', 'name', 'price', 'deptId', 'version', 'createdAt']).execute(),
    db
      .selectFrom('proposals')
      .select([...PROPOSAL_COLUMNS, 'name', 'price', 'deptId'])
      .where('productId', 'in', waiting)
      .orderBy('seq')
      .execute(),
    tradeByStore(db, waiting, tradeStoreIds),
  ]);
  const [proposed, sold] = [proposals, trade].map((rows) => groupBy(rows, (row) => row.productId));
  return products.map((product) => entryOf(product, proposed[product.id], sold[product.id], ratePctByDept));
}

const disagrees = (entry) => entry.disagrees.price || entry.disagrees.tax;

/** A page of the queue, with the totals of all of it. Without a `limit`, the whole queue. */
export async function readQueue(db, { sort, storeId, disagreeing, cursor, limit, ...reach }) {
  const inStore = (await readEntries(db, reach)).filter((entry) => !storeId || entry.storeIds.includes(storeId));
  const totals = {
    count: inStore.length,
    takings: sumBy(inStore, (entry) => entry.takings),
    disagreeing: inStore.filter(disagrees).length,
  };
  const entries = (disagreeing ? inStore.filter(disagrees) : inStore).sort(ORDERS[sort]);
  return { ...(limit ? slicePage(entries, { cursor, limit }) : { items: entries }), totals };
}
