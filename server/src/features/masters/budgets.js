import * as field from '@pos/domain/fields';
import { withinStores } from '../../access/actor.js';
import { upsertRows } from '../../database/bulk.js';
import { lockStores } from '../../database/counters.js';
import { readPage } from '../../database/paging.js';
import { writeAudit } from '../audit/trail.js';
import { storeTopics } from '../live/topics.js';
import { requireMaster } from './references.js';

export const budgetQuery = field.page.extend({
  storeId: field.id.optional(),
  from: field.month.optional(),
  to: field.month.optional(),
});

export function listBudgets({ db }, actor, { storeId, from, to, ...page }) {
  let query = withinStores(db.selectFrom('budgets').selectAll(), actor.scope(storeId, 'reports.all'));
  if (from) query = query.where('month', '>=', from);
  if (to) query = query.where('month', '<=', to);
  return readPage(query, ['storeId', 'month'], page);
}

/** Sets some months of one store's budget. A null amount removes that month's. */
export async function saveBudgets(services, actor, { storeId, months }) {
  actor.scope(storeId);
  const store = requireMaster(services.directory, 'stores', storeId, 'storeId');
  await services.db.transaction().execute(async (trx) => {
    await lockStores(trx, [storeId]);
    const rows = await trx.selectFrom('budgets').selectAll().where('storeId', '=', storeId).execute();
    const before = (month) => rows.find((row) => row.month === month)?.amount ?? null;
    const changed = months.filter(({ month, amount }) => amount !== before(month));
    const kept = changed.filter(({ amount }) => amount !== null).map((budget) => ({ storeId, ...budget }));
    await upsertRows(trx, 'budgets', kept, ['storeId', 'month'], { amount: 'replace' });
    for (const { month } of changed.filter(({ amount }) => amount === null)) {
      await trx.deleteFrom('budgets').where('storeId', '=', storeId).where('month', '=', month).execute();
    }
    const changes = Object.fromEntries(changed.map(({ month, amount }) => [month, [before(month), amount]]));
    const entry = { subject: 'budgets', subjectId: storeId, label: store.name, storeId, changes };
    await writeAudit(trx, services, actor, [entry]);
  });
  services.live.publish(storeTopics([storeId]));
  return { storeId, months };
}
