import { HOUR_MS } from '@pos/domain/days';
import { lockMsAfter } from '@pos/domain/pins';
import { Refusal } from '@pos/domain/refusal';
import { upsertRows } from '../database/bulk.js';

const FORGET_AFTER_MS = HOUR_MS;

/**
 * Slows down guessing. `guard(key, missCode, attempt)` runs the attempt unless `key` is locked, and counts a refusal
 * with `missCode` as a miss. The count is in the database, so it holds across restarts and API processes.
 */
export function createGuessGuard(db, now) {
  const turns = new Map();

  async function attemptOnce(key, missCode, attempt, { successForgives = true }) {
    const row = await db.selectFrom('misses').selectAll().where('key', '=', key).executeTakeFirst();
    const count = row && now() - row.lastAt < FORGET_AFTER_MS ? row.count : 0;
    const retryAfterMs = lockMsAfter(count) && row.lastAt + lockMsAfter(count) - now();
    if (retryAfterMs > 0)
      throw new Refusal(429, 'locked', 'Too many wrong tries. Wait, then try again.', { retryAfterMs });
    try {
      const result = await attempt();
      if (row && successForgives) await db.deleteFrom('misses').where('key', '=', key).execute();
      return result;
    } catch (error) {
      if (error.code !== missCode) throw error;
      await db
        .deleteFrom('misses')
        .where('lastAt', '<', now() - FORGET_AFTER_MS)
        .execute();
      await upsertRows(db, 'misses', [{ key, count: 1, lastAt: now() }], ['key'], { count: 'add', lastAt: 'replace' });
      throw error;
    }
  }

  // One attempt at a time for a key, or a burst of guesses would all start before the first miss is counted.
  return function guard(key, missCode, attempt, options = {}) {
    const result = Promise.resolve(turns.get(key)).then(() => attemptOnce(key, missCode, attempt, options));
    const turn = Promise.allSettled([result]).then(() => turns.get(key) === turn && turns.delete(key));
    turns.set(key, turn);
    return result;
  };
}
