import { monthOf } from '@pos/domain/reportPeriods';
import { withinStores } from '../../access/actor.js';

export const readBudgets = (db, storeIds, { from, to }) =>
  withinStores(db.selectFrom('budgets').select(['storeId', 'month', 'amount']), storeIds)
    .where('month', '>=', monthOf(from))
    .where('month', '<=', monthOf(to))
    .execute();
