import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  // A transfer has the same row in both of its stores, so that each store's feed reads only its own rows.
  await createTable(
    db,
    'instructions',
    ['storeId', 'id'],
    {
      storeId: 'text',
      id: 'text',
      slipNo: 'text',
      type: 'text',
      toStoreId: 'text',
      status: 'text',
      open: 'bigint',
      at: 'bigint',
      seq: 'bigint',
      doc: 'text',
    },
    { largeRows: true },
  );
  await createIndex(db, 'instructions', ['id']);
  await createIndex(db, 'instructions', ['slipNo']);
  await createIndex(db, 'instructions', ['at', 'id']);
  await createIndex(db, 'instructions', ['open', 'at', 'id']);
  await createIndex(db, 'instructions', ['storeId', 'seq', 'id']);

  // The sums of what open instructions have yet to move.
  await createTable(db, 'stockPending', ['storeId', 'productId'], {
    storeId: 'text',
    productId: 'text',
    inTransit: 'bigint',
    onOrder: 'bigint',
    toReceive: 'bigint',
    toShip: 'bigint',
  });
  await createIndex(db, 'stockPending', ['productId', 'storeId']);

  // `version` is the number of counts that have arrived.
  await createTable(db, 'stocktakes', ['storeId', 'id'], {
    storeId: 'text',
    id: 'text',
    name: 'text',
    status: 'text',
    version: 'bigint',
    at: 'bigint',
    openedSeq: 'bigint',
    createdBy: 'text',
    closedAt: 'bigint?',
    closedBy: 'text?',
    seq: 'bigint',
  });
  await createIndex(db, 'stocktakes', ['id']);
  await createIndex(db, 'stocktakes', ['at', 'id']);

  await createTable(db, 'stocktakeCounts', ['storeId', 'stocktakeId', 'position'], {
    storeId: 'text',
    stocktakeId: 'text',
    position: 'bigint',
    productId: 'text',
    qty: 'bigint',
    recount: 'bigint',
    at: 'bigint',
    deviceId: 'text',
    employeeId: 'text',
  });

  // The review as it stood when it was confirmed.
  await createTable(
    db,
    'stocktakeReviews',
    ['storeId', 'stocktakeId'],
    { storeId: 'text', stocktakeId: 'text', lines: 'text' },
    { largeRows: true },
  );
}
