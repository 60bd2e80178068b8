import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  // A row here is the promise that all of the import's batches will be applied.
  await createTable(db, 'imports', ['id'], {
    id: 'text',
    ticket: 'text?',
    kind: 'text',
    employeeId: 'text',
    storeId: 'text',
    at: 'bigint',
    rowCount: 'bigint',
    doneCount: 'bigint',
  });
  await createIndex(db, 'imports', ['ticket']);

  const batch = { importId: 'text', position: 'bigint', at: 'bigint', items: 'text' };
  await createTable(db, 'importBatches', ['importId', 'position'], batch, { largeRows: true });
}
