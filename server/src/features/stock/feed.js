import { changedSince } from '../sync/cursors.js';

export default {
  name: 'stock',
  counter: 'store',
  changes: (db, storeId, cursor) =>
    changedSince(db.selectFrom('stockLevels').where('storeId', '=', storeId), cursor, 'productId').select([
      'productId as id',
      'seq',
      'qty',
      'updatedAt',
    ]),
};
