import { sql } from 'kysely';
import { withinStores } from '../../access/actor.js';

/**
 * Selects `{productId, storeId, units, takings}` for the products that `chosen` selects by `id`, net of returns, with what
 * was sold under ids since merged into them. Cross joins fix SQLite's join order, which keeps it off the whole ledger.
 */
export function tradeByStore(db, chosen, storeIds) {
  const own = db.selectFrom(chosen.as('chosen')).select(['id as productId', 'id as soldAs']);
  const merged = db.selectFrom('products').select(['mergedInto as productId', 'id as soldAs']);
  const query = db
    .selectFrom(own.unionAll(merged.where('mergedInto', 'in', chosen)).as('family'))
    .crossJoin('stockLevels')
    .crossJoin('stockMoves')
    .select(['family.productId', 'stockLevels.storeId'])
    .select([sql`-sum(delta)`.as('units'), sql`sum(amount)`.as('takings')])
    .whereRef('stockLevels.productId', '=', 'family.soldAs')
    .whereRef('stockMoves.storeId', '=', 'stockLevels.storeId')
    .whereRef('stockMoves.productId', '=', 'stockLevels.productId')
    .where('amount', 'is not', null)
    .groupBy(['family.productId', 'stockLevels.storeId']);
  return withinStores(query, storeIds, 'stockLevels.storeId');
}

export const oneProduct = (db, id) => db.selectFrom('products').select('id').where('id', '=', id);
