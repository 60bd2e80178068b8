import { sql } from 'kysely';
import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'products', ['id'], {
    id: 'text',
    codes: 'text',
    name: 'text',
    search: 'text',
    deptId: 'text',
    taxRateId: 'text?',
    price: 'bigint',
    priceChanges: 'text',
    cost: 'bigint?',
    attrIds: 'text',
    purchaseCategoryId: 'text?',
    status: 'text',
    mergedInto: 'text?',
    createdBy: 'text?',
    createdStoreId: 'text?',
    createdAt: 'bigint',
    version: 'bigint',
    seq: 'bigint',
  });
  await createIndex(db, 'products', ['seq', 'id']);
  await createIndex(db, 'products', ['status', 'search', 'id']);
  await createIndex(db, 'products', ['mergedInto'], sql`"mergedInto" is not null`);

  await createTable(db, 'productCodes', ['code'], { code: 'text', productId: 'text' });
  await createIndex(db, 'productCodes', ['productId']);

  await createTable(db, 'storePrices', ['productId', 'storeId'], {
    productId: 'text',
    storeId: 'text',
    changes: 'text',
  });

  // What each store entered for an emergency code. It is kept whichever product survives.
  await createTable(db, 'proposals', ['id'], {
    id: 'text',
    productId: 'text',
    storeId: 'text',
    deviceId: 'text',
    employeeId: 'text',
    approvedBy: 'text?',
    code: 'text',
    name: 'text',
    price: 'bigint',
    deptId: 'text',
    at: 'bigint',
    seq: 'bigint',
  });
  await createIndex(db, 'proposals', ['productId', 'storeId']);
}
