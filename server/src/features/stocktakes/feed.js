import { toInstant } from '@pos/domain/days';
import { changedSince } from '../sync/cursors.js';

/** Lets a device go on counting without the network. */
export default {
  name: 'stocktakes',
  counter: 'store',
  changes: (db, storeId, cursor) =>
    changedSince(db.selectFrom('stocktakes').where('storeId', '=', storeId), cursor).select([
      'id',
      'seq',
      'storeId',
      'name',
      'status',
      'at',
    ]),
  present: (row) => ({ ...row, at: toInstant(row.at) }),
};
