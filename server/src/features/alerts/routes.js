import { ATTENTION_KINDS } from '@pos/domain/board';
import { toInstant } from '@pos/domain/days';
import * as field from '@pos/domain/fields';
import { LIMITS } from '@pos/domain/limits';
import { SEE_REPORTS } from '@pos/domain/permissions';
import { notFound } from '@pos/domain/refusal';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { staff } from '../../access/rules.js';
import { slicePage } from '../../database/paging.js';
import { reachOf } from '../board/reach.js';
import { storeTopics } from '../live/topics.js';
import { clearAlert, raiseAlerts } from './raise.js';

const LIST = new URL('./list.js', import.meta.url).href;

const alertKey = z.object({ storeId: field.id, id: field.name });
const listQuery = field.page.extend({
  storeId: field.id.optional(),
  kind: z.enum(ATTENTION_KINDS).optional(),
  cleared: z.stringbool().default(false),
});
const clearBody = z.object({ items: z.array(alertKey).min(1).max(LIMITS.rowsPerPage) });

const present = (directory, { at, clearedAt, clearedBy, ...entry }) => ({
  ...entry,
  at: toInstant(at),
  storeName: directory.get('stores', entry.storeId).name,
  deviceName: directory.get('devices', entry.detail.deviceId)?.name ?? null,
  clearedAt: clearedAt ? toInstant(clearedAt) : null,
  clearedByName: directory.get('employees', clearedBy)?.name ?? null,
});

/** Clearing twice, or clearing a concern whose cause has gone, changes nothing. */
async function clearEntries(services, actor, keys) {
  const { db, live, now, read } = services;
  const storeIds = keys.flatMap(({ storeId }) => actor.scope(storeId, 'reports.all'));
  const wanted = new Set(keys.map(({ storeId, id }) => `${storeId} ${id}`));
  const concerns = await read(LIST, 'openConcerns', reachOf(services, actor));
  const inLockOrder = (items) => sortBy(items, ['storeId', 'id']);
  await db.transaction().execute(async (trx) => {
    await raiseAlerts(trx, inLockOrder(concerns.filter(({ storeId, id }) => wanted.has(`${storeId} ${id}`))));
    for (const key of inLockOrder(keys)) await clearAlert(trx, key, now(), actor.employeeId);
  });
  live.publish(storeTopics(storeIds));
}

export default async function alertRoutes(api, { services }) {
  const { directory, read } = services;
  const config = staff(SEE_REPORTS);

  const listSchema = {
    summary: 'What needs attention, most urgent first, or what was cleared',
    querystring: listQuery,
  };
  api.get('/alerts', { config, schema: listSchema }, async ({ actor, query: { storeId, kind, cleared, ...page } }) => {
    const entries = await read(LIST, 'listEntries', { ...reachOf(services, actor, storeId), kind, cleared });
    const { items, next } = slicePage(entries, page);
    return { items: (await read(LIST, 'withDetails', items)).map((entry) => present(directory, entry)), next };
  });

  const oneSchema = {
    summary: "One alert, with a refused record's copy or the missing numbers",
    querystring: alertKey,
  };
  api.get('/alerts/detail', { config, schema: oneSchema }, async ({ actor, query: { storeId, id } }) => {
    const entry = await read(LIST, 'findEntry', { ...reachOf(services, actor, storeId), id });
    if (!entry) throw notFound('alert');
    return present(directory, entry);
  });

  const clearSchema = { summary: 'Mark alerts as dealt with', body: clearBody };
  api.post(
    '/alerts/clear',
    { config: staff('records.approve'), schema: clearSchema },
    async ({ actor, body }, reply) => {
      actor.require(SEE_REPORTS);
      await clearEntries(services, actor, body.items);
      return reply.status(204).send();
    },
  );
}
