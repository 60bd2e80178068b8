import { sortBy, uniqBy } from 'es-toolkit';
import { upsertRows } from '../../database/bulk.js';
import { groupCommit } from '../../database/groupCommit.js';

const REWRITE_AFTER_MS = 45_000;

/** Rows go in key order, so that two writers cannot deadlock. */
export const saveRegisterStates = (db, rows, merges) =>
  upsertRows(db, 'registerStates', sortBy(rows, ['storeId', 'prefix']), ['storeId', 'prefix'], {
    lastSeenAt: 'greatest',
    ...merges,
  });

/** Records that a register is alive, what it has yet to send, and the oldest rights that its queue relies on. */
export function createPresence({ db, now }) {
  const written = new Map();
  const save = groupCommit((rows) =>
    saveRegisterStates(
      db,
      uniqBy(rows.toReversed(), (row) => row.prefix),
      { unsent: 'replace', flagged: 'replace', rightsSeq: 'greatest' },
    ),
  );

  return async function report({ id: prefix, storeId, deviceId }, { unsent, flagged, rightsSeq }) {
    const state = `${unsent} ${flagged} ${rightsSeq}`;
    const last = written.get(prefix);
    if (last?.state === state && Math.abs(now() - last.atMs) < REWRITE_AFTER_MS) return;
    await save({ storeId, prefix, deviceId, lastSeenAt: now(), unsent, flagged, rightsSeq });
    written.set(prefix, { state, atMs: now() });
  };
}
