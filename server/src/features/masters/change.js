import { insertRows } from '../../database/bulk.js';
import { lockCounter } from '../../database/counters.js';

/**
 * The one way to change masters. `work({trx, put})` runs with the masters locked and the directory up to date,
 * so its checks cannot be overtaken. `put(kind, master)` stores a new version when the work is done.
 */
export async function changeMasters({ db, directory, live }, work) {
  const result = await db.transaction().execute(async (trx) => {
    const seq = await lockCounter(trx, 'masters');
    await directory.catchUp(trx);
    const rows = [];
    const put = (kind, master) => {
      const { id, ...data } = master;
      rows.push({ seq, kind, id, data: JSON.stringify(data) });
      return master;
    };
    const outcome = await work({ trx, put });
    await insertRows(trx, 'masters', rows);
    return outcome;
  });
  await directory.catchUp(db);
  live.publish(['masters']);
  return result;
}
