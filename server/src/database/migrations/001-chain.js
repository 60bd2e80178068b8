import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'counters', ['name'], { name: 'text', seq: 'bigint' });
  await createTable(db, 'storeCounters', ['storeId'], { storeId: 'text', seq: 'bigint', countedAt: 'bigint?' });

  // Every version of every master. The latest is current, and earlier ones tell what rights an employee had.
  await createTable(db, 'masters', ['seq', 'kind', 'id'], { seq: 'bigint', kind: 'text', id: 'text', data: 'text' });

  await createTable(db, 'tokens', ['hash'], {
    hash: 'text',
    kind: 'text',
    prefix: 'text?',
    deviceId: 'text?',
    employeeId: 'text?',
    expiresAt: 'bigint?',
  });
  await createIndex(db, 'tokens', ['expiresAt']);
  await createTable(db, 'misses', ['key'], { key: 'text', count: 'bigint', lastAt: 'bigint' });

  await createTable(db, 'registerStates', ['storeId', 'prefix'], {
    storeId: 'text',
    prefix: 'text',
    deviceId: 'text',
    lastSeenAt: 'bigint',
    unsent: 'bigint?',
    flagged: 'bigint?',
    rightsSeq: 'bigint?',
    recordCount: 'bigint?',
    lastNumber: 'bigint?',
    lastSaleDate: 'text?',
    lastSettledDate: 'text?',
  });

  await createTable(
    db,
    'alerts',
    ['storeId', 'id'],
    {
      storeId: 'text',
      id: 'text',
      kind: 'text',
      refId: 'text?',
      receiptNo: 'text?',
      detail: 'text',
      at: 'bigint',
      clearedAt: 'bigint?',
      clearedBy: 'text?',
    },
    { largeRows: true },
  );
  await createIndex(db, 'alerts', ['clearedAt', 'storeId', 'kind']);

  await createTable(
    db,
    'audit',
    ['at', 'id'],
    {
      at: 'bigint',
      id: 'text',
      employeeId: 'text?',
      storeId: 'text?',
      subject: 'text',
      subjectId: 'text',
      label: 'text',
      changes: 'text',
    },
    { largeRows: true },
  );
  await createIndex(db, 'audit', ['subjectId', 'at']);

  await createTable(db, 'handledRequests', ['storeId', 'id'], { storeId: 'text', id: 'text' });
}
