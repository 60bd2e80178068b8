import { toInstant } from '@pos/domain/days';
import { NOTHING_PENDING, PENDING_KINDS } from '@pos/domain/instructions';
import { notFound } from '@pos/domain/refusal';
import { groupBy, keyBy, mapValues, pick, sumBy } from 'es-toolkit';
import { withinStores } from '../../access/actor.js';
import { requireProduct } from '../products/find.js';
import { presentProduct } from '../products/rows.js';
import { aliasesOf } from './products.js';

const STORE_PAGE = new URL('./storePage.js', import.meta.url).href;

const instantOrNull = (atMs) => (atMs ? toInstant(atMs) : null);

export const sumPending = (rows = []) => mapValues(NOTHING_PENDING, (_, kind) => sumBy(rows, (row) => row[kind]));

/** Gives `syncedAt(storeId)`: when any of that store's registers was last heard from. */
async function lastSyncs(db, storeIds) {
  const rows = await withinStores(db.selectFrom('registerStates'), storeIds)
    .select((eb) => ['storeId', eb.fn.max('lastSeenAt').as('lastSeenAt')])
    .groupBy('storeId')
    .execute();
  const byStore = keyBy(rows, (row) => row.storeId);
  return (storeId) => instantOrNull(byStore[storeId]?.lastSeenAt);
}

/** One product in every store in reach. A closed store is listed only while it has some, or some is coming. */
export async function lookUpProduct(services, actor, productId) {
  const { db, directory } = services;
  const product = await requireProduct(db, productId);
  const storeIds = actor.storeIds('stock.others');
  const rowsOf = (table, columns, productIds) =>
    withinStores(db.selectFrom(table), storeIds)
      .select(['storeId', ...columns])
      .where('productId', 'in', productIds)
      .execute();
  const aliases = await aliasesOf(db, [product.id]);
  const [levelRows, pendingRows, syncedAt] = await Promise.all([
    rowsOf('stockLevels', ['qty', 'updatedAt'], [product.id]),
    rowsOf('stockPending', PENDING_KINDS, [...aliases.keys()]),
    lastSyncs(db, storeIds),
  ]);
  const levels = keyBy(levelRows, (row) => row.storeId);
  const pending = groupBy(pendingRows, (row) => row.storeId);
  const stores = directory
    .all('stores')
    .filter(({ id, open }) => actor.reaches(id, 'stock.others') && (open || levels[id]?.qty || pending[id]))
    .map(({ id }) => ({
      storeId: id,
      qty: levels[id]?.qty ?? 0,
      ...sumPending(pending[id]),
      updatedAt: instantOrNull(levels[id]?.updatedAt),
      syncedAt: syncedAt(id),
      isMine: actor.reaches(id),
    }));
  const shown = pick(presentProduct(services, actor, product), ['id', 'name', 'code', 'price', 'status', 'cost']);
  return { product: shown, stores };
}

export async function lookUpStore({ db, directory, read }, actor, storeId, query) {
  const storeIds = actor.scope(storeId, 'stock.others');
  if (!directory.get('stores', storeId)) throw notFound('store');
  const [page, syncedAt] = await Promise.all([
    read(STORE_PAGE, 'readStorePage', { storeId, ...query }),
    lastSyncs(db, storeIds),
  ]);
  return { ...page, syncedAt: syncedAt(storeId) };
}
