import { NO_DETAILS } from '@pos/domain/customers';
import { conflict } from '@pos/domain/refusal';
import { lockCounter } from '../../database/counters.js';
import { newId } from '../../ids.js';
import { changesBetween, writeAudit } from '../audit/trail.js';
import { findRow, requireRow } from './find.js';
import { detailColumns, fromRow } from './rows.js';

async function withCustomersLocked({ db, live }, work) {
  const result = await db.transaction().execute(async (trx) => work(trx, await lockCounter(trx, 'customers')));
  live.publish(['customers']);
  return result;
}

/** A resend changes nothing, so it can undo neither an edit nor an erasure. */
export const registerCustomer = (services, { id = newId(), at, ...details }) =>
  withCustomersLocked(services, async (trx, seq) => {
    const stored = await findRow(trx, id);
    if (stored) return { customer: fromRow(stored), isNew: false };
    const row = { id, ...detailColumns(details), erased: 0, createdAt: at ? Date.parse(at) : services.now(), seq };
    await trx.insertInto('customers').values(row).execute();
    return { customer: fromRow(row), isNew: true };
  });

// The audit trail outlives an erasure, so it never holds a personal detail.
const audited = ({ points, erased }) => ({ points, erased: Boolean(erased) });

const updateCustomer = (services, actor, id, change) =>
  withCustomersLocked(services, async (trx, seq) => {
    const before = await requireRow(trx, id);
    const after = { ...before, ...change(before) };
    const columns = { ...detailColumns(after), erased: after.erased, seq };
    await trx.updateTable('customers').set(columns).where('id', '=', id).execute();
    const changes = changesBetween(audited(before), audited(after));
    await writeAudit(trx, services, actor, [{ subject: 'customers', subjectId: id, label: id, changes }]);
    return fromRow(after);
  });

export const editCustomer = (services, actor, id, changes) =>
  updateCustomer(services, actor, id, ({ erased }) => {
    if (erased) throw conflict('customer_erased', 'This customer’s details have been erased.');
    return changes;
  });

/** The row stays, blank, so that the customer's sales still belong together. */
export const eraseCustomer = (services, actor, id) =>
  updateCustomer(services, actor, id, () => ({ ...NO_DETAILS, erased: 1 }));
