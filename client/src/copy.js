import { Mutex } from 'async-mutex';
import { mapValues } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

const UNREAD = { cursor: { seq: 0 }, complete: false, loaded: 0, total: null, revision: 0 };

/**
 * The searchable copy of what the server owns, in SQLite. It can be rebuilt at any time, and never holds a cost.
 * `store` holds each feed's `{complete, loaded, total, revision}`; `revision` changes whenever its rows do.
 */
export async function openCopy({ sql }) {
  await sql.exec(
    'pragma cache_size = -32768; create table if not exists feeds (name text primary key, state text not null)',
  );
  const saved = new Map(
    (await sql.all('select name, state from feeds', [])).map(({ name, state }) => [name, JSON.parse(state)]),
  );
  const store = createStore(() => ({}));
  const feeds = {};
  // One connection: overlapping transactions would commit each other's work.
  const lock = new Mutex();

  const write = (work) =>
    lock.runExclusive(async () => {
      await sql.exec('begin');
      try {
        const result = await work();
        await sql.exec('commit');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some failures, such as a full disk.
        await Promise.allSettled([sql.exec('rollback')]);
        throw error;
      }
    });

  const touch = (name, state) =>
    store.setState(({ [name]: before }) => ({ [name]: { ...before, ...state, revision: before.revision + 1 } }));

  async function applyPage(name, { items, cursor, more, total }) {
    const before = store.getState()[name];
    const state = {
      cursor,
      complete: before.complete || !more,
      loaded: before.loaded + items.length,
      total: total ?? before.total,
    };
    await write(async () => {
      if (items.length > 0) await feeds[name].apply(items);
      await sql.run('insert or replace into feeds values (?, ?)', [name, JSON.stringify(state)]);
    });
    touch(name, state);
  }

  return {
    store,
    write,
    touch,

    /** `tables` maps each name to its definition, and `apply(items)` stores a page inside a transaction. */
    async follow(name, { tables, indexes = [], apply }) {
      const creates = Object.entries(tables).map(
        ([table, definition]) => `create table if not exists ${table} ${definition}`,
      );
      await lock.runExclusive(() =>
        sql.exec([...creates, ...indexes.map((index) => `create index if not exists ${index}`)].join(';')),
      );
      feeds[name] = { tables, apply };
      store.setState({ [name]: { ...UNREAD, ...saved.get(name) } });
    },

    cursors: () => mapValues(store.getState(), (feed) => feed.cursor),

    /** A feed that the answer leaves out has nothing new. */
    async apply(pages) {
      for (const [name, { complete, cursor }] of Object.entries(store.getState())) {
        if (pages[name] || !complete) await applyPage(name, pages[name] ?? { items: [], cursor, more: false });
      }
    },

    async clear() {
      const tables = ['feeds', ...Object.values(feeds).flatMap((feed) => Object.keys(feed.tables))];
      await write(() => sql.exec(tables.map((table) => `delete from ${table}`).join(';')));
      for (const name of Object.keys(feeds)) touch(name, UNREAD);
    },
  };
}
