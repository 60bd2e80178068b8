import { sql } from 'kysely';
import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  // `body` is the record as the register sent it. `derived` is what the server worked out, costs included.
  await createTable(
    db,
    'records',
    ['id', 'storeId'],
    {
      id: 'text',
      storeId: 'text',
      deviceId: 'text',
      kind: 'text',
      receiptNo: 'text',
      employeeId: 'text',
      customerId: 'text?',
      originalSaleId: 'text?',
      bizDate: 'text',
      at: 'bigint',
      total: 'bigint',
      flags: 'text',
      body: 'text',
      derived: 'text',
    },
    { largeRows: true },
  );
  await createIndex(db, 'records', ['receiptNo']);
  await createIndex(db, 'records', ['storeId', 'bizDate', 'at']);
  await createIndex(db, 'records', ['customerId', 'at'], sql`"customerId" is not null`);
  await createIndex(db, 'records', ['originalSaleId'], sql`"originalSaleId" is not null`);
  await createIndex(db, 'records', ['storeId', 'deviceId', 'bizDate'], sql`kind = 'settle'`);

  // A sale's or return's move also says what its line was rung at, with the rate in hundredths of a percent.
  await createTable(db, 'stockMoves', ['storeId', 'productId', 'seq', 'position'], {
    storeId: 'text',
    productId: 'text',
    seq: 'bigint',
    position: 'bigint',
    delta: 'bigint',
    reason: 'text',
    refId: 'text',
    at: 'bigint',
    employeeId: 'text?',
    note: 'text?',
    unitPrice: 'bigint?',
    rateBp: 'bigint?',
    amount: 'bigint?',
  });

  await createTable(db, 'stockLevels', ['storeId', 'productId'], {
    storeId: 'text',
    productId: 'text',
    qty: 'bigint',
    updatedAt: 'bigint',
    seq: 'bigint',
    countedAt: 'bigint?',
    stocktakeId: 'text?',
  });
  await createIndex(db, 'stockLevels', ['productId', 'storeId']);
  await createIndex(db, 'stockLevels', ['storeId', 'seq', 'productId']);
  await createIndex(db, 'stockLevels', ['storeId'], sql`qty < 0`);
}
