import { omit } from 'es-toolkit';
import { changedSince } from '../sync/cursors.js';
import { fromRow } from './rows.js';

/** A new register gets only the open ones, and hears of each change from then on. */
export default {
  name: 'instructions',
  counter: 'store',
  changes: (db, storeId, cursor) =>
    changedSince(db.selectFrom('instructions').where('storeId', '=', storeId), cursor)
      .$if(cursor.seq === 0, (query) => query.where('open', '=', 1))
      .select(['id', 'seq', 'doc']),
  present: (row) => omit(fromRow(row), ['pending']),
};
