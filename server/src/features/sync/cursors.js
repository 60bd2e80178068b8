import { after } from '../../database/paging.js';

/** Narrows a feed's query to the rows after a cursor, in order. A cursor without an `id` covers all of its `seq`. */
export const changedSince = (query, { seq, id }, idColumn = 'id', seqColumn = 'seq') =>
  (id ? query.where(after([seqColumn, idColumn], [seq, id])) : query.where(seqColumn, '>', seq))
    .orderBy(seqColumn)
    .orderBy(idColumn);
