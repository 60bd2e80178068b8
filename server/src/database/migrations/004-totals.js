import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(
    db,
    'totalDeltas',
    ['storeId', 'seq'],
    { storeId: 'text', seq: 'bigint', lineCount: 'bigint', facts: 'text' },
    { largeRows: true },
  );

  // The largest column comes last, so that SQLite reads the others without walking through it.
  await createTable(
    db,
    'totalChunks',
    ['cell', 'depth'],
    {
      cell: 'text',
      depth: 'bigint',
      size: 'bigint',
      day: 'text',
      hour: 'text',
      department: 'text',
      store: 'text',
      product: 'text',
    },
    { largeRows: true },
  );

  await createTable(db, 'totalKeys', ['number'], { number: 'bigint', key: 'text' });
  await db.schema.createIndex('totalKeys_unique').on('totalKeys').column('key').unique().execute();
}
