import { deviceSchema } from '@pos/domain/masterSchemas';
import { isEqual } from 'es-toolkit';
import { newId } from '../../ids.js';
import { writeAudit } from '../audit/trail.js';
import { changeMasters } from '../masters/change.js';
import { masterAuditEntry, prepareMaster } from '../masters/save.js';

const idsByCode = (directory) => new Map(directory.all('stores').map(({ code, id }) => [code, id]));

function judge({ directory }, items, actor) {
  const ids = idsByCode(directory);
  return items.map(({ code }) =>
    actor.reaches(ids.get(code))
      ? { key: code, isNew: !ids.has(code) }
      : { problem: { code: 'unknown_store', field: 'code', value: code } },
  );
}

/** Stores are few, so one transaction takes them all. A new store gets its first register. */
function applyAll(services, actor, items) {
  return changeMasters(services, async ({ trx, put }) => {
    const ids = idsByCode(services.directory);
    const entries = [];
    function save(kind, change) {
      put(kind, change.next);
      entries.push(masterAuditEntry(kind, change));
    }
    for (const { row, ...fields } of items) {
      const change = prepareMaster(services.directory, actor, 'stores', ids.get(fields.code), fields);
      if (!isEqual(change.previous, change.next)) save('stores', change);
      if (change.previous) continue;
      save('devices', { next: { id: newId(), ...deviceSchema.parse({ storeId: change.next.id, name: 'レジ1' }) } });
    }
    await writeAudit(trx, services, actor, entries);
  });
}

export const stores = { mostRows: 2000, names: () => [], judge, applyAll };
