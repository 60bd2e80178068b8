import { toInstant } from '@pos/domain/days';
import { sql } from 'kysely';
import { forKeys } from '../../database/bulk.js';
import { readPage } from '../../database/paging.js';
import { requireProduct } from '../products/find.js';

/** Where the name of each kind of cause is kept. */
const CAUSES = [
  { reasons: ['sale', 'return'], table: 'records', column: 'receiptNo' },
  { reasons: ['in', 'out'], table: 'instructions', column: 'slipNo' },
  { reasons: ['stocktake'], table: 'stocktakes', column: 'name' },
  { reasons: ['merge'], table: 'products', column: 'name', isShared: true },
];

async function namesOfCauses(db, storeId, moves) {
  const found = CAUSES.map(({ reasons, table, column, isShared }) =>
    forKeys(
      moves.filter((move) => reasons.includes(move.reason)).map((move) => move.refId),
      (ids) =>
        db
          .selectFrom(table)
          .select(['id', `${column} as name`])
          .where('id', 'in', ids)
          .$if(!isShared, (query) => query.where('storeId', '=', storeId)),
    ),
  );
  return new Map((await Promise.all(found)).flat().map(({ id, name }) => [id, name]));
}

/** The ledger shows what a store sells, so `stock.others` alone does not open another store's. */
export async function readLedger({ db, directory }, actor, { storeId, productId, ...page }) {
  actor.scope(storeId, 'reports.all');
  const product = await requireProduct(db, productId);
  const moves = db.selectFrom('stockMoves').where('storeId', '=', storeId).where('productId', '=', product.id);
  const columns = ['seq', 'position', 'delta', 'reason', 'refId', 'at', 'employeeId', 'note'];
  const { items, next } = await readPage(moves.select(columns), ['seq', 'position'], page, 'desc');
  if (items.length === 0) return { items, next };

  const [{ total }, causes] = await Promise.all([
    moves
      .select(db.fn.sum('delta').as('total'))
      .where(sql`(seq, position) <= (${items[0].seq}, ${items[0].position})`)
      .executeTakeFirst(),
    namesOfCauses(db, storeId, items),
  ]);
  let balance = total;
  const describe = ({ seq, position, at, employeeId, ...move }) => {
    const after = balance;
    balance -= move.delta;
    return {
      id: `${seq}:${position}`,
      ...move,
      balance: after,
      at: toInstant(at),
      cause: causes.get(move.refId) ?? null,
      employeeName: directory.get('employees', employeeId)?.name ?? null,
    };
  };
  return { items: items.map(describe), next };
}
