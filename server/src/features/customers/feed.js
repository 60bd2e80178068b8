import { changedSince } from '../sync/cursors.js';
import { fromRow, SHOWN_COLUMNS } from './rows.js';

/** An erased customer travels as a blank row, which overwrites each register's copy. */
export default {
  name: 'customers',
  counter: 'customers',
  changes: (db, _storeId, cursor) => changedSince(db.selectFrom('customers'), cursor).select([...SHOWN_COLUMNS, 'seq']),
  present: fromRow,
};
