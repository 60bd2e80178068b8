import { MINUTE_MS, toInstant } from '@pos/domain/days';
import { nearestFirst } from '@pos/domain/storeOrder';
import { Mutex } from 'async-mutex';
import { keyBy, noop } from 'es-toolkit';

const REFRESH_MS = 15 * MINUTE_MS;
const MOST_LEVELS = 100_000;
const MOST_STORES = 1000;
const MOST_LOOK_UPS = 200;

export const OTHER_STORE_TABLES = {
  otherStock: '(storeId text, productId text, qty integer, primary key (storeId, productId)) without rowid',
  otherStores: '(storeId text primary key, cursor text, levels integer, asOf integer)',
  lookUps: '(productId text primary key, asOf integer, stores text)',
};

/**
 * Other stores' stock, for when the network is down: whole stores, nearest first, up to a bound, and the latest
 * products looked up. It is fetched under an employee's token, and given out only with `stock.others`.
 */
export function createOtherStores({ sql, copy, masters, session, sync, now }) {
  const lock = new Mutex();
  let refreshedMs = -Infinity;

  const copies = async () => keyBy(await sql.all('select * from otherStores', []), (row) => row.storeId);

  /** The stores that fit. One not yet copied takes no room, so the last may pass the bound. */
  function fitting(copied, mostLevels) {
    const { store, stores } = masters.getState();
    const ids = [];
    let levels = 0;
    for (const { id, open } of nearestFirst(stores, store)) {
      if (id === store.id || !open || levels >= mostLevels || ids.length === MOST_STORES) continue;
      ids.push(id);
      levels += copied[id]?.levels ?? 0;
    }
    return ids;
  }

  async function keep({ storeId, levels, cursor, more }, before) {
    const rows = [storeId, JSON.stringify(levels)];
    await sql.run('insert or replace into otherStock select ?, value->>0, value->>1 from json_each(?)', rows);
    await sql.run('insert or replace into otherStores select ?, ?, count(*), ? from otherStock where storeId = ?', [
      storeId,
      JSON.stringify(cursor),
      more ? (before?.asOf ?? null) : now(),
      storeId,
    ]);
  }

  async function pull(mostLevels) {
    const done = new Set();
    for (;;) {
      const copied = await copies();
      const wanted = fitting(copied, mostLevels);
      const cursors = wanted
        .filter((storeId) => !done.has(storeId))
        .map((storeId) => ({ storeId, ...JSON.parse(copied[storeId]?.cursor ?? '{"seq":0}') }));
      if (cursors.length === 0) return wanted;
      session.require('stock.others');
      const { stores } = await session.api.post('/stock/changes', { cursors });
      await copy.write(async () => {
        for (const page of stores) await keep(page, copied[page.storeId]);
      });
      for (const { storeId, more } of stores) if (!more) done.add(storeId);
    }
  }

  const refresh = (mostLevels = MOST_LEVELS) =>
    lock.runExclusive(async () => {
      const kept = JSON.stringify(await pull(mostLevels));
      await copy.write(async () => {
        for (const table of ['otherStock', 'otherStores'])
          await sql.run(`delete from ${table} where storeId not in (select value from json_each(?))`, [kept]);
      });
      copy.touch('stock');
    });

  return {
    refresh,

    /** A failure only leaves the copy older, which its time shows. */
    refreshIfDue() {
      // Without a token the request would be refused, and sign the employee out.
      const isPossible =
        sync.store.getState().online &&
        session.credential.getState().token &&
        session.can('stock.others') &&
        masters.getState().stores;
      if (!isPossible || Math.abs(now() - refreshedMs) < REFRESH_MS) return;
      refreshedMs = now();
      refresh().catch(() => (refreshedMs -= REFRESH_MS - MINUTE_MS));
    },

    /** Keeps the server's answer for one product. */
    async remember({ product, stores }) {
      if (!session.can('stock.others')) return;
      const levels = JSON.stringify(Object.fromEntries(stores.map(({ storeId, qty }) => [storeId, qty])));
      await copy
        .write(async () => {
          await sql.run('insert or replace into lookUps values (?, ?, ?)', [product.id, now(), levels]);
          await sql.run(
            'delete from lookUps where rowid not in (select rowid from lookUps order by asOf desc limit ?)',
            [MOST_LOOK_UPS],
          );
        })
        .catch(noop);
    },

    /** When a store's levels were last copied in full, or null. */
    async asOf(storeId) {
      const asOf = (await copies())[storeId]?.asOf;
      return asOf ? toInstant(asOf) : null;
    },

    /** `{storeId, qty, asOf}` for each store whose figure is known. */
    async lastKnown(productId) {
      if (!session.can('stock.others')) return [];
      const copied = await sql.all(
        `select otherStores.storeId, coalesce(qty, 0) as qty, asOf from otherStores
         left join otherStock on otherStock.storeId = otherStores.storeId and productId = ? where asOf is not null`,
        [productId],
      );
      const [seen] = await sql.all('select asOf, stores from lookUps where productId = ?', [productId]);
      const lookedUp = Object.entries(JSON.parse(seen?.stores ?? '{}')).map(([storeId, qty]) => ({
        storeId,
        qty,
        asOf: seen.asOf,
      }));
      const oldestFirst = [...copied, ...lookedUp].sort((a, b) => a.asOf - b.asOf);
      const latest = Object.values(keyBy(oldestFirst, (row) => row.storeId));
      return latest.map((row) => ({ ...row, asOf: toInstant(row.asOf) }));
    },
  };
}
