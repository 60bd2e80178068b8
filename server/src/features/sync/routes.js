import { toInstant } from '@pos/domain/days';
import * as field from '@pos/domain/fields';
import { z } from 'zod';
import { registerToken } from '../../access/rules.js';
import { readCounters } from '../../database/counters.js';
import { loadFeatures } from '../../features.js';
import { createPresence } from './presence.js';
import { mastersFor } from './snapshot.js';

const ROWS_PER_PULL = 5000;
const START = { seq: 0 };

const count = z.int().min(0).default(0);
const syncBody = z.object({
  epoch: field.id.nullish(),
  mastersSeq: count,
  rightsSeq: count,
  unsent: count,
  flagged: count,
  cursors: z.record(z.string(), z.object({ seq: count, id: field.id.optional() })).default({}),
});

/** A feed is `{name, counter, changes(db, storeId, cursor), present?}`, and its rows have `seq` and `id`. */
async function readFeed(db, feed, storeId, cursor, latestSeq) {
  if (!cursor.id && cursor.seq === latestSeq) return null;
  const changes = feed.changes(db, storeId, cursor);
  const rows = await changes.limit(ROWS_PER_PULL).execute();
  const items = rows.map(({ seq, ...row }) => feed.present?.(row) ?? row);
  if (rows.length < ROWS_PER_PULL) return { items, cursor: { seq: latestSeq }, more: false };
  const { seq, id } = rows.at(-1);
  const counted =
    cursor.seq === 0 &&
    (await changes.clearSelect().clearOrderBy().select(db.fn.countAll().as('total')).executeTakeFirst());
  return { items, cursor: { seq, id }, more: true, ...counted };
}

export default async function syncRoutes(api, { services }) {
  const { db, directory, now } = services;
  const feeds = await loadFeatures('feed.js');
  const reportPresence = createPresence(services);

  const schema = { summary: "Report a register's state, and pull what has changed", body: syncBody };
  api.post('/sync', { config: registerToken, schema }, async ({ actor, body }) => {
    const { epoch } = directory.organisation;
    const counters = await readCounters(db, actor.storeId);
    const positions = feeds.map((feed) => ({
      feed,
      cursor: body.cursors[feed.name] ?? START,
      latestSeq: counters[feed.counter] ?? 0,
    }));
    // A register that is ahead of us has met a database that was put back by hand.
    const isAhead =
      body.mastersSeq > counters.masters || positions.some(({ cursor, latestSeq }) => cursor.seq > latestSeq);
    if (body.epoch && (body.epoch !== epoch || isAhead)) return { epoch, restored: true };

    await reportPresence(actor.enrolment, { ...body, rightsSeq: Math.min(body.rightsSeq || Infinity, directory.seq) });
    const changed = {};
    for (const { feed, cursor, latestSeq } of positions) {
      const page = await readFeed(db, feed, actor.storeId, cursor, latestSeq);
      if (page) changed[feed.name] = page;
    }
    // After the feeds, so that the masters include every department that their rows name.
    if (Object.keys(changed).length > 0) await directory.catchUp(db);
    const masters = body.mastersSeq === directory.seq ? undefined : await mastersFor(services, actor);
    return { epoch, serverTime: toInstant(now()), masters, feeds: changed };
  });
}
