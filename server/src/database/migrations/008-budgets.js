import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'budgets', ['storeId', 'month'], { storeId: 'text', month: 'text', amount: 'bigint' });
  await createIndex(db, 'budgets', ['month']);

  await createIndex(db, 'products', ['deptId', 'status', 'search', 'id']);
  for (const column of ['storeId', 'employeeId', 'subject']) await createIndex(db, 'audit', [column, 'at', 'id']);
}
