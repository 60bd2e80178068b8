import { notFound, parseOrRefuse } from '@pos/domain/refusal';
import { union } from 'es-toolkit';
import { revokeTokens } from '../../access/tokens.js';
import { newId } from '../../ids.js';
import { changesBetween, writeAudit } from '../audit/trail.js';
import { requireUnissuedPrefixes } from '../products/barcodes.js';
import { changeMasters } from './change.js';
import { MASTER_KINDS, presentMaster } from './kinds.js';

/** Checks a new master, or an edit of the one with `id`, and returns `{previous, next}`. Call it under the lock. */
export function prepareMaster(directory, actor, kind, id, input) {
  const { schema, editSchema = schema, toStored = (fields) => fields, check } = MASTER_KINDS[kind];
  const previous = id ? directory.get(kind, id) : undefined;
  if (id && !previous) throw notFound(`entry in ${kind}`);
  const fields = previous
    ? parseOrRefuse(editSchema, { ...presentMaster(kind, previous), ...input })
    : parseOrRefuse(schema, input);
  const next = { ...previous, id: id ?? newId(), ...toStored(fields, directory) };
  check?.({ kind, next, previous, directory, actor });
  return { previous, next };
}

/** The one store that a change concerns, if there is just one. */
function storeConcerned(kind, { previous, next }) {
  if (kind === 'stores') return next.id;
  if (kind !== 'employees') return next.storeId;
  const storeIds = union(previous?.storeIds ?? [], next.storeIds);
  return storeIds.length === 1 ? storeIds[0] : null;
}

export function masterAuditEntry(kind, { previous, next }) {
  const changes = changesBetween(previous && presentMaster(kind, previous), presentMaster(kind, next));
  if (previous?.pinHash !== next.pinHash) changes.pin = [null, null];
  return {
    subject: kind,
    subjectId: next.id,
    label: next.name ?? next.value,
    storeId: storeConcerned(kind, { previous, next }),
    changes,
  };
}

function store(services, actor, kind, id, input) {
  return changeMasters(services, async ({ trx, put }) => {
    const change = prepareMaster(services.directory, actor, kind, id, input);
    if (kind === 'settings') await requireUnissuedPrefixes(trx, change.next.barcodeLayouts);
    const hasNewPin = change.previous && change.previous.pinHash !== change.next.pinHash;
    if (hasNewPin && id !== actor.employeeId) await revokeTokens(trx, 'employeeId', id);
    await writeAudit(trx, services, actor, [masterAuditEntry(kind, change)]);
    return presentMaster(kind, put(kind, change.next));
  });
}

/** Creates a master, or edits the one with `id`. */
export async function saveMaster(services, actor, kind, id, input) {
  const attempt = () => store(services, actor, kind, id, input);
  if (kind !== 'employees' && kind !== 'roles') return attempt();
  // "That PIN is taken" gives a PIN away, so clashes are slowed like guesses and leave a trail.
  try {
    return await services.guard(`pin-clash:${actor.employeeId}`, 'pin_taken', attempt, { successForgives: false });
  } catch (error) {
    if (error.code !== 'pin_taken') throw error;
    const label = services.directory.get('employees', actor.employeeId).name;
    await writeAudit(services.db, services, actor, [
      { subject: 'pin-clash', subjectId: id ?? 'new', label, storeId: actor.storeId, changes: { pin: [null, null] } },
    ]);
    throw error;
  }
}
