// Working through the queue: one entry leads to the next, in the order that the list showed.
import { router } from 'expo-router';
import { noop } from 'es-toolkit';
import { client } from '../../../stores';

let run = { ids: [], filter: {} };

export function openEntry(id, entries, filter) {
  run = { ids: entries.map((entry) => entry.id), filter };
  router.push(`/provisional/${id}`);
}

/** The register's live catalogue tells which of them a colleague has settled meanwhile. */
async function nextListed(id) {
  const later = run.ids.slice(run.ids.indexOf(id) + 1).filter((other) => other !== id);
  const products = await client.catalogue.byIds(later);
  return later.find((other) => products.get(other)?.id === other && products.get(other).status === 'provisional');
}

/** Past the end of what the list had loaded, the server gives the rest. */
async function firstWaiting(id) {
  const page = await client.api.get('/provisional', run.filter).catch(noop);
  run = { ...run, ids: page?.items.map((entry) => entry.id) ?? [] };
  return run.ids.find((other) => other !== id);
}

/** Moves on from an entry, or back to the list when no other waits. */
export async function openNextAfter(id) {
  const nextId = (await nextListed(id)) ?? (await firstWaiting(id));
  if (nextId) router.replace(`/provisional/${nextId}`);
  else router.dismissTo('/provisional');
}
