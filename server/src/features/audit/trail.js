import { isDeepStrictEqual } from 'node:util';
import { insertRows } from '../../database/bulk.js';
import { newId } from '../../ids.js';

/** `{field: [before, after]}` for each field that differs. */
export function changesBetween(before = {}, after) {
  const pairs = Object.keys(after).map((field) => [field, [before[field] ?? null, after[field] ?? null]]);
  return Object.fromEntries(pairs.filter(([field, [from, to]]) => field !== 'id' && !isDeepStrictEqual(from, to)));
}

/** Entries are `{subject, subjectId, label, storeId?, changes}`. One that changes nothing is left out. */
export function writeAudit(trx, { now }, actor, entries) {
  const at = now();
  const rows = entries
    .filter(({ changes }) => Object.keys(changes).length > 0)
    .map(({ storeId = null, changes, ...entry }) => ({
      ...entry,
      storeId,
      id: newId(),
      at,
      employeeId: actor.employeeId ?? null,
      changes: JSON.stringify(changes),
    }));
  return insertRows(trx, 'audit', rows);
}
