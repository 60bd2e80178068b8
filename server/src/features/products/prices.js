import { addDays } from '@pos/domain/days';
import { conflict, malformed, overLimit } from '@pos/domain/refusal';
import { changeInForce, pendingChanges, settlePrices, withChange, withoutChangeOn } from '@pos/domain/schedules';
import { uniq } from 'es-toolkit';
import { withinStores } from '../../access/actor.js';
import { forKeys, upsertRows } from '../../database/bulk.js';
import { changesBetween, writeAudit } from '../audit/trail.js';
import { requireMaster } from '../masters/references.js';
import { requireProduct } from './find.js';
import { todayFor } from './rows.js';
import { changeCatalogue, productAuditEntry, putProduct } from './write.js';

// The start of an override that is already in force, so that it applies whatever a register's clock says.
const ALREADY = '2000-01-01';
const MOST_PENDING = 50;
// A date has begun in every time zone this many days after it began in one.
const ZONE_SPREAD_DAYS = 2;

/** A store's stored changes in a product's shape: `price` is the override in force, or null. */
const toSchedule = (changes, today) => ({
  price: changeInForce(changes, today)?.price ?? null,
  priceChanges: pendingChanges(changes, today),
});

const toChanges = ({ price, priceChanges }) =>
  price === null ? priceChanges : [{ startsOn: ALREADY, price }, ...priceChanges];

async function overridesOf(db, productId, storeIds) {
  const query = db.selectFrom('storePrices').select(['storeId', 'changes']).where('productId', '=', productId);
  const rows = await withinStores(query, storeIds).execute();
  return new Map(rows.map((row) => [row.storeId, JSON.parse(row.changes)]));
}

/** Adds one store's overrides as the catalogue feed does, so that `priceOn` gives that store's price. */
export async function withStorePrices(db, storeId, products) {
  const rows = await forKeys(
    products.map((product) => product.id),
    (ids) => db.selectFrom('storePrices').selectAll().where('productId', 'in', ids).where('storeId', '=', storeId),
  );
  const overrides = new Map(rows.map((row) => [row.productId, JSON.parse(row.changes)]));
  return products.map((product) => ({ ...product, storePriceChanges: overrides.get(product.id) ?? [] }));
}

export async function readPrices(services, actor, id) {
  const product = await requireProduct(services.db, id);
  const { price, priceChanges } = settlePrices(product, todayFor(services, actor));
  const overrides = await overridesOf(services.db, product.id, actor.storeIds());
  const stores = [...overrides]
    .map(([storeId, changes]) => ({ storeId, ...toSchedule(changes, todayFor(services, { storeId })) }))
    .filter((schedule) => toChanges(schedule).length > 0);
  return { price, priceChanges, stores };
}

function storesNamed({ directory }, actor, { storeIds = [], area }) {
  const inArea = directory.all('stores').filter((store) => store.area === area);
  if (area && inArea.length === 0) throw malformed('unknown_reference', 'area: no store is in it.', { field: 'area' });
  const named = uniq([...storeIds, ...inArea.map((store) => store.id)]);
  for (const storeId of named) actor.scope(requireMaster(directory, 'stores', storeId, 'storeIds').id);
  return named;
}

async function editChainPrice({ services, actor, trx, seq }, product, edit) {
  const today = todayFor(services, actor);
  const pruned = settlePrices(product, addDays(today, -ZONE_SPREAD_DAYS));
  const next = { ...edit(pruned, today), version: product.version + 1 };
  await putProduct(trx, seq, next);
  return [productAuditEntry(settlePrices(product, today), settlePrices(next, today))];
}

async function editStorePrices({ services, trx, seq }, { id: productId, name: label }, storeIds, edit) {
  const overrides = await overridesOf(trx, productId, storeIds);
  const edits = storeIds.map((storeId) => {
    const today = todayFor(services, { storeId });
    const before = toSchedule(overrides.get(storeId) ?? [], today);
    return { storeId, before, after: edit(before, today) };
  });
  const rows = edits.map(({ storeId, after }) => ({ productId, storeId, changes: JSON.stringify(toChanges(after)) }));
  await upsertRows(trx, 'storePrices', rows, ['productId', 'storeId'], { changes: 'replace' });
  await trx.updateTable('products').set({ seq }).where('id', '=', productId).execute();
  return edits.map(({ storeId, before, after }) => ({
    subject: 'store-prices',
    subjectId: productId,
    label,
    storeId,
    changes: changesBetween(before, after),
  }));
}

/** `edit(schedule, today)` gives the new `{price, priceChanges}` of the chain, or of each store that is named. */
function editPrices(services, actor, id, target, edit) {
  return changeCatalogue(services, async (trx, seq) => {
    const product = await requireProduct(trx, id);
    const storeIds = storesNamed(services, actor, target);
    const work = { services, actor, trx, seq };
    const entries = await (storeIds.length > 0
      ? editStorePrices(work, product, storeIds, edit)
      : editChainPrice(work, product, edit));
    await writeAudit(trx, services, actor, entries);
  });
}

export function changePrice(services, actor, id, { price, startsOn, ...target }) {
  if (startsOn && startsOn < todayFor(services, actor)) {
    throw malformed('date_past', 'startsOn: choose today or a later date.', { field: 'startsOn' });
  }
  return editPrices(services, actor, id, target, (schedule, today) => {
    if (!startsOn || startsOn <= today) return { ...settlePrices(schedule, today), price };
    const priceChanges = withChange(schedule.priceChanges, { startsOn, price });
    if (pendingChanges(priceChanges, today).length > MOST_PENDING) throw overLimit('scheduled prices', MOST_PENDING);
    return { ...schedule, priceChanges };
  });
}

export function cancelPriceChange(services, actor, id, { startsOn, ...target }) {
  return editPrices(services, actor, id, target, (schedule, today) => {
    if (startsOn <= today) throw conflict('already_begun', 'That change has begun. Set a new price instead.');
    return { ...schedule, priceChanges: withoutChangeOn(schedule.priceChanges, startsOn) };
  });
}
