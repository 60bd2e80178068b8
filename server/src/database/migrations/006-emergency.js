import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  const proposals = db.schema.alterTable('proposals');
  await proposals.addColumn('kind', 'text', (column) => column.notNull().defaultTo('registered')).execute();
  // What the proposal's store was to sell the product on, once head office had settled it.
  await proposals.addColumn('finalPrice', 'bigint').execute();
  await proposals.addColumn('finalTaxRateId', 'text').execute();
  await proposals.addColumn('finalAt', 'bigint').execute();

  // The sale and return lines that were rung on provisional terms. A return's `qty` and `amount` are negative.
  await createTable(db, 'provisionalLines', ['storeId', 'recordId', 'position'], {
    storeId: 'text',
    recordId: 'text',
    position: 'bigint',
    productId: 'text',
    receiptNo: 'text',
    bizDate: 'text',
    at: 'bigint',
    soldAt: 'bigint',
    name: 'text',
    qty: 'bigint',
    unitPrice: 'bigint',
    rateBp: 'bigint',
    rounding: 'text',
    amount: 'bigint',
  });
  await createIndex(db, 'provisionalLines', ['bizDate']);
}
