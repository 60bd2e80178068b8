// Head office's queue. These run through `services.read`, so they take and give plain data.
import { markReplaced, standingTerms } from '@pos/domain/proposals';
import { groupBy, keyBy, sumBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { forKeys } from '../../database/bulk.js';
import { slicePage } from '../../database/paging.js';
import { tradeByStore } from './trade.js';

const TERM_COLUMNS = ['productId', 'kind', 'storeId', 'price', 'deptId'];
const ORIGIN_COLUMNS = ['id', 'name', 'deviceId', 'employeeId', 'approvedBy', 'at'];

const oldestFirst = (a, b) => a.registeredAt - b.registeredAt || (a.id < b.id ? -1 : 1);
const ORDERS = { age: oldestFirst, takings: (a, b) => b.takings - a.takings || oldestFirst(a, b) };

const waiting = (db) => db.selectFrom('products').select('products.id').where('status', '=', 'provisional');
const byProduct = (rows) => groupBy(rows, (row) => row.productId);
const withRates = (proposals, ratePctByDept) =>
  markReplaced(proposals.map((proposal) => ({ ...proposal, ratePct: ratePctByDept[proposal.deptId] })));

function entryOf(product, proposals, sales) {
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

/** Those of `ids` that still wait, in that order. `tradeStoreIds` limits the figures to the stores in reach. */
export async function readEntries(db, ids, { tradeStoreIds, ratePctByDept }) {
  const named = (some) => db.selectFrom('products').select('id').where('id', 'in', some);
  const [products, proposals, trade] = await Promise.all([
    forKeys(ids, (some) => named(some).select(['status', 'codes', 'name', 'price', 'deptId', 'version', 'createdAt'])),
    forKeys(ids, (some) =>
      db
        .selectFrom('proposals')
        .select([...TERM_COLUMNS, ...ORIGIN_COLUMNS])
        .where('productId', 'in', some)
        .orderBy('seq'),
    ),
    forKeys(ids, (some) => tradeByStore(db, named(some), tradeStoreIds)),
  ]);
  const [byId, proposed, sold] = [keyBy(products, ({ id }) => id), byProduct(proposals), byProduct(trade)];
  return ids
    .filter((id) => byId[id]?.status === 'provisional')
    .map((id) => entryOf(byId[id], withRates(proposed[id] ?? [], ratePctByDept), sold[id] ?? []));
}

/** Only what it takes to order and filter the whole queue. The details are read for one page. */
async function readStandings(db, { storeId = '', tradeStoreIds }) {
  const isInStore = sql`max(case when "storeId" = ${storeId} then 1 else 0 end)`.as('isInStore');
  const [products, trade] = await Promise.all([
    waiting(db)
      .leftJoin('proposals', 'productId', 'products.id')
      .select([sql`coalesce(min(proposals.at), min("createdAt"))`.as('registeredAt'), isInStore])
      .select(sql`count(*)`.as('proposalCount'))
      .groupBy(['products.search', 'products.id'])
      .execute(),
    db
      .selectFrom(tradeByStore(db, waiting(db), tradeStoreIds).as('trade'))
      .select(['productId', sql`sum(takings)`.as('takings'), isInStore])
      .groupBy('productId')
      .execute(),
  ]);
  const sold = new Map(trade.map((row) => [row.productId, row]));
  for (const product of products) product.takings = sold.get(product.id)?.takings ?? 0;
  return storeId ? products.filter(({ id, isInStore: proposed }) => proposed || sold.get(id)?.isInStore) : products;
}

async function disputedAmong(db, standings, ratePctByDept) {
  const proposals = await forKeys(
    standings.filter(({ proposalCount }) => proposalCount > 1).map(({ id }) => id),
    (ids) => db.selectFrom('proposals').select(TERM_COLUMNS).where('productId', 'in', ids).orderBy('seq'),
  );
  const proposed = byProduct(proposals);
  return standings.filter(
    ({ id }) =>
      proposed[id] && Object.values(standingTerms(withRates(proposed[id], ratePctByDept)).disagrees).includes(true),
  );
}

/** A page of the queue, with the totals of all of it. Without a `limit`, the whole queue. */
export async function readQueue(db, { sort, disagreeing, cursor, limit, ...scope }) {
  const standings = await readStandings(db, scope);
  const disputed = await disputedAmong(db, standings, scope.ratePctByDept);
  const totals = {
    count: standings.length,
    takings: sumBy(standings, (row) => row.takings),
    disagreeing: disputed.length,
  };
  const ids = (disagreeing ? disputed : standings).sort(ORDERS[sort]).map(({ id }) => id);
  const page = limit ? slicePage(ids, { cursor, limit }) : { items: ids };
  return { ...page, items: await readEntries(db, page.items, scope), totals };
}
