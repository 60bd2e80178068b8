import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'customers', ['id'], {
    id: 'text',
    name: 'text',
    kana: 'text',
    contact: 'text',
    birthMonth: 'bigint?',
    points: 'bigint',
    search: 'text',
    sortKey: 'text',
    erased: 'bigint',
    createdAt: 'bigint',
    seq: 'bigint',
  });
  await createIndex(db, 'customers', ['seq', 'id']);
  // It holds the searched text, so that a search reads the index in order and stops at a full page.
  await createIndex(db, 'customers', ['erased', 'sortKey', 'id', 'search']);
}
