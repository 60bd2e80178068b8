import { createIndex } from '../tables.js';

export async function up(db) {
  await createIndex(db, 'alerts', ['id']);
}
