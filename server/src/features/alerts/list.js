// Stored alerts and present concerns as one list. These run through `services.read`, on the result of `reachOf`.
import { byUrgency } from '@pos/domain/board';
import { omit } from 'es-toolkit';
import { withinStores } from '../../access/actor.js';
import { forKeys } from '../../database/bulk.js';
import { readConcerns } from '../board/concerns.js';
import { missingReceiptNos, readRegisters } from '../board/registers.js';

/** Older ones come into view as these are cleared, or under a store or a kind. */
const MOST_LISTED = 2000;

const unpack = (row) => ({ ...row, detail: JSON.parse(row.detail) });
const isSame = (one, other) => one.id === other.id && one.storeId === other.storeId;

export const openConcerns = async (db, reach) => readConcerns(db, reach, await readRegisters(db, reach));

/** Every entry in order, the stored ones still without their detail. */
export async function listEntries(db, { kind, cleared, ...reach }) {
  const stored = withinStores(db.selectFrom('alerts').select(['storeId', 'id', 'kind', 'at']), reach.scope.storeIds)
    .$if(Boolean(kind), (query) => query.where('kind', '=', kind))
    .limit(MOST_LISTED);
  if (cleared) return stored.where('clearedBy', 'is not', null).orderBy('clearedAt', 'desc').orderBy('id').execute();
  const alerts = await stored.where('clearedAt', 'is', null).orderBy('at', 'desc').orderBy('id').execute();
  const concerns = (await openConcerns(db, reach)).filter((concern) => !kind || concern.kind === kind);
  return [...alerts, ...concerns].sort(byUrgency);
}

/** Fills in a page's details. A refused record's copy is large, so only its total is given. */
export async function withDetails(db, entries) {
  const ids = entries.flatMap(({ id, detail }) => (detail ? [] : id));
  const rows = await forKeys(ids, (some) => db.selectFrom('alerts').selectAll().where('id', 'in', some));
  return entries.map((entry) => {
    if (entry.detail) return entry;
    const { detail, ...alert } = unpack(rows.find((row) => isSame(row, entry)));
    const total = Number.isSafeInteger(detail.record?.total) ? detail.record.total : detail.total;
    return { ...alert, detail: { ...omit(detail, ['record']), total } };
  });
}

export async function findEntry(db, { id, ...reach }) {
  const [storeId] = reach.scope.storeIds;
  const row = await db
    .selectFrom('alerts')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('id', '=', id)
    .executeTakeFirst();
  const entry = row ? unpack(row) : (await openConcerns(db, reach)).find((concern) => concern.id === id);
  if (entry?.kind !== 'gap') return entry;
  const receiptNos = await missingReceiptNos(db, { storeId, prefix: entry.detail.prefix });
  return { ...entry, detail: { ...entry.detail, receiptNos } };
}
