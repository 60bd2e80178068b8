import { Mutex } from 'async-mutex';
import { openTallies } from './stock/tallies.js';

// Keeps each scan's write small, however many products are counted.
const MOST_WAITING_LINES = 200;

/** This store's stocktakes. Counts wait on the device, where they can be corrected, and then join the queue. */
export async function openStocktakes(client) {
  const { sql, copy, session, records } = client;
  const tallies = await openTallies(client, 'stocktakeTallies');
  const oneAtATime = new Mutex();

  await copy.follow('stocktakes', {
    tables: { stocktakes: '(id text primary key, doc text)' },
    apply: (items) =>
      sql.run("insert or replace into stocktakes select value->>'id', value from json_each(?)", [
        JSON.stringify(items),
      ]),
  });

  const select = async (clauses, params = []) =>
    (await sql.all(`select doc from stocktakes ${clauses}`, params)).map(({ doc }) => JSON.parse(doc));

  const send = (id) =>
    oneAtATime.runExclusive(async () => {
      const lines = tallies.linesOf(id);
      if (lines.length === 0) return;
      session.require('stock.count');
      await records.queue('count', `/stocktakes/${id}/counts`, { lines }, { also: [tallies.cleared(id)] });
    });

  return {
    tallies,
    send,
    all: () => select("order by doc->>'at' desc"),
    byId: async (id) => (await select('where id = ?', [id]))[0],

    async countOne(id, productId) {
      const lines = tallies.linesOf(id);
      if (lines.length >= MOST_WAITING_LINES && lines.every((line) => line.productId !== productId)) await send(id);
      await tallies.addOne(id, productId);
    },
  };
}
