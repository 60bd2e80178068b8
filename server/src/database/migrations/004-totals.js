import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(
    db,
    'totalDeltas',
    ['storeId', 'seq'],
    { storeId: 'text', seq: 'bigint', facts: 'text' },
    { largeRows: true },
  );
}
