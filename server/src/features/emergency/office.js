// What head office reads. Each long read gets the masters that it needs as plain data.
import { defaultName } from '@pos/domain/emergency';
import { notFound } from '@pos/domain/refusal';
import { ratePctOn } from '@pos/domain/schedules';
import { uniq } from 'es-toolkit';
import { presentProduct, todayFor } from '../products/rows.js';
import { presentCorrection, presentEntry } from './present.js';
import { readEntries } from './queue.js';

const byId = (masters, valueOf) => Object.fromEntries(masters.map((master) => [master.id, valueOf(master)]));

function reachOf(services, actor) {
  const { directory } = services;
  const today = todayFor(services, actor);
  const ratePctOf = ({ taxRateId }) => ratePctOn(directory.get('tax-rates', taxRateId), today);
  return { tradeStoreIds: actor.storeIds('reports.all'), ratePctByDept: byId(directory.all('departments'), ratePctOf) };
}

export async function listQueue(services, actor, query) {
  const input = { ...query, ...reachOf(services, actor) };
  const page = await services.read(import.meta.resolve('./queue.js'), 'readQueue', input);
  return { ...page, items: page.items.map((entry) => presentEntry(services, entry)) };
}

export async function requireEntry(services, actor, id) {
  const [entry] = await readEntries(services.db, [id], reachOf(services, actor));
  if (!entry) throw notFound('provisional product');
  return presentEntry(services, entry);
}

export async function listLookAlikes(services, actor, id) {
  const { codes, price, deptId, proposals } = await requireEntry(services, actor, id);
  const typed = proposals.filter(({ name, deptName }) => codes.every((code) => name !== defaultName(deptName, code)));
  const sought = {
    id,
    codes,
    names: uniq(typed.map(({ name }) => name)),
    prices: uniq([price, ...proposals.map((proposal) => proposal.price)]),
    deptIds: uniq([deptId, ...proposals.map((proposal) => proposal.deptId)]),
  };
  const found = await services.read(import.meta.resolve('./lookAlikes.js'), 'findLookAlikes', sought);
  const items = found.map(({ product, reasons }) => ({ ...presentProduct(services, actor, product), reasons }));
  return { items, next: null };
}

export async function listCorrections(services, actor, { storeId, ...query }) {
  const { directory } = services;
  const page = await services.read(import.meta.resolve('./corrections.js'), 'readCorrections', {
    ...query,
    storeIds: actor.scope(storeId, 'reports.all'),
    taxRates: byId(directory.all('tax-rates'), (taxRate) => taxRate),
    timeZones: byId(directory.all('stores'), (store) => store.timeZone),
  });
  return { ...page, items: page.items.map((line) => presentCorrection(services, line)) };
}
