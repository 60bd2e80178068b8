import { DAY_MS, toInstant, wallClock } from '@pos/domain/days';
import * as field from '@pos/domain/fields';
import { SEE_REPORTS } from '@pos/domain/permissions';
import { omit } from 'es-toolkit';
import { readPage } from '../../database/paging.js';

/** What every store shares. Any other entry without a store, such as a roaming employee's, may tell of other stores. */
const SHARED_SUBJECTS = [
  'products',
  'departments',
  'tax-rates',
  'attributes',
  'purchase-categories',
  'settings',
  'roles',
];

const day = field.date.startsWith('2');

export const auditQuery = field.page.extend({
  subject: field.id.optional(),
  subjectId: field.id.optional(),
  storeId: field.id.optional(),
  employeeId: field.id.optional(),
  from: day.optional(),
  to: day.optional(),
});

/** When the day that begins at `utcMs` in UTC begins in a time zone. */
function midnightMs(utcMs, timeZone) {
  const offsetAt = (atMs) => {
    const shown = wallClock(atMs, timeZone);
    return Date.parse(`${shown.date}T${shown.time}Z`) - atMs;
  };
  // Asked twice, since the offset may change between the two midnights.
  return utcMs - offsetAt(utcMs - offsetAt(utcMs));
}

function visibleTo(actor, query) {
  const storeIds = actor.storeIds();
  const permitted = actor.can(SEE_REPORTS) ? query : query.where('subject', '!=', 'budgets');
  if (!storeIds) return permitted;
  return permitted.where((eb) =>
    eb.or([eb('storeId', 'in', storeIds), eb.and([eb('storeId', 'is', null), eb('subject', 'in', SHARED_SUBJECTS)])]),
  );
}

function present({ directory }, actor, row) {
  const changes = JSON.parse(row.changes);
  return {
    ...row,
    at: toInstant(row.at),
    employeeName: directory.get('employees', row.employeeId)?.name ?? null,
    changes: actor.can('cost.view') ? changes : omit(changes, ['cost']),
  };
}

/** Newest first. `from` and `to` are dates where the reader is, and both are included. */
export async function listAudit(services, actor, { from, to, cursor, limit, ...filters }) {
  if (filters.storeId) actor.scope(filters.storeId);
  const { timeZone } = services.directory.get('stores', actor.storeId);
  let query = visibleTo(actor, services.db.selectFrom('audit').selectAll());
  for (const [column, value] of Object.entries(filters)) query = query.where(column, '=', value);
  if (from) query = query.where('at', '>=', midnightMs(Date.parse(from), timeZone));
  if (to) query = query.where('at', '<', midnightMs(Date.parse(to) + DAY_MS, timeZone));
  const { items, next } = await readPage(query, ['at', 'id'], { cursor, limit }, 'desc');
  const entries = items.map((row) => present(services, actor, row));
  return { items: entries.filter(({ changes }) => Object.keys(changes).length > 0), next };
}
