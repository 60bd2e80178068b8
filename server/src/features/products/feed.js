import { sql } from 'kysely';
import { changedSince } from '../sync/cursors.js';

const unlessEmpty = (json) => (json && json !== '[]' ? JSON.parse(json) : undefined);

const ownProposal = (db, storeId, column) =>
  sql`case when status = 'provisional' then ${db.selectFrom('proposals').select(`proposals.${column}`).whereRef('productId', '=', 'products.id').where('storeId', '=', storeId).orderBy('proposals.seq', 'desc').limit(1)} end`;

/** The catalogue as one store sells it, with its own prices and proposals. It never holds a cost. */
export default {
  name: 'products',
  counter: 'catalogue',
  changes: (db, storeId, cursor) =>
    changedSince(db.selectFrom('products'), cursor).select([
      ...[
        'id',
        'seq',
        'codes',
        'name',
        'price',
        'priceChanges',
        'deptId',
        'taxRateId',
        'attrIds',
        'status',
        'mergedInto',
      ],
      db
        .selectFrom('storePrices')
        .select('changes')
        .whereRef('productId', '=', 'products.id')
        .where('storeId', '=', storeId)
        .as('storePriceChanges'),
      ...['name', 'price', 'deptId', 'employeeId'].map((column) =>
        ownProposal(db, storeId, column).as(`own_${column}`),
      ),
    ]),
  present: (row) => ({
    id: row.id,
    codes: JSON.parse(row.codes),
    name: row.name,
    price: row.price,
    deptId: row.deptId,
    status: row.status,
    taxRateId: row.taxRateId ?? undefined,
    mergedInto: row.mergedInto ?? undefined,
    attrIds: unlessEmpty(row.attrIds),
    priceChanges: unlessEmpty(row.priceChanges),
    storePriceChanges: unlessEmpty(row.storePriceChanges),
    proposal: row.own_deptId
      ? { name: row.own_name, price: row.own_price, deptId: row.own_deptId, employeeId: row.own_employeeId }
      : undefined,
  }),
};
