import { normaliseCode } from '@pos/domain/codes';
import { NOTHING_PENDING } from '@pos/domain/instructions';
import { likePatterns } from '@pos/domain/searchText';
import { createOtherStores, OTHER_STORE_TABLES } from './stock/otherStores.js';
import { createUnpulled, MARK_TABLE } from './stock/unpulled.js';

const OWN_LEVELS = `select productId, sum(qty) as qty from (
  select productId, qty from stock union all select value->>0, value->>1 from json_each(?)) group by productId`;
const OTHER_LEVELS = 'select productId, qty from otherStock where storeId = ?';

/** A search covers the whole catalogue. Without one, only what the store has held or expects is listed. */
function conditionsFor({ q, only }, pendingIds) {
  const isPending = ['id in (select value from json_each(?))', JSON.stringify(pendingIds)];
  const isListed = [`id in (select productId from levels union all select value from json_each(?))`, isPending[1]];
  const patterns = likePatterns(q);
  const words = patterns.map(() => "search like ? escape '!'").join(' and ');
  return [
    { negative: ['qty < 0'], pending: isPending }[only] ?? (!q && isListed),
    q && [`((${words}) or id = (select productId from codes where code = ?))`, ...patterns, normaliseCode(q)],
  ].filter(Boolean);
}

/** Stock as this device knows it. Its own store's figures include what it has not yet sent. */
export async function openStock(client) {
  const { sql, copy, masters, session, catalogue } = client;
  const unpulled = createUnpulled(client);
  const others = createOtherStores(client);

  await copy.follow('stock', {
    tables: {
      stock: '(productId text primary key, qty integer, updatedAt integer) without rowid',
      ...MARK_TABLE,
      ...OTHER_STORE_TABLES,
    },
    async apply(levels) {
      await sql.run('insert or replace into stock select value->>0, value->>1, value->>2 from json_each(?)', [
        JSON.stringify(levels.map(({ id, qty, updatedAt }) => [id, qty, updatedAt])),
      ]);
      await unpulled.markPulled();
    },
  });

  /** `unsent` is the part of `qty` that the server's figure lacks. */
  async function levelOf(productId) {
    const unsent = (await unpulled.deltas()).get(productId) ?? 0;
    const [level] = await sql.all('select qty from stock where productId = ?', [productId]);
    return { qty: (level?.qty ?? 0) + unsent, unsent };
  }

  return {
    levelOf,
    others,

    /** `{product, own, others}`: this store's figures, and other stores' as last known. Null for an unknown product. */
    async lookUp(productId) {
      const product = await catalogue.byId(productId);
      if (!product) return null;
      const pending = (await client.instructions.pending()).get(product.id) ?? NOTHING_PENDING;
      const own = { storeId: masters.getState().store.id, ...(await levelOf(product.id)), ...pending };
      return { product, own, others: await others.lastKnown(product.id) };
    },

    /** One store's products by name, as the API lists them. `only` is `negative` or `pending`. */
    async inStore(storeId, { q = '', only, limit }) {
      const isOwn = storeId === masters.getState().store.id;
      if (!isOwn) session.require('stock.others');
      const asOf = isOwn ? null : await others.asOf(storeId);
      if (!isOwn && !asOf) return { items: [], isUnknown: true };
      const pending = isOwn ? await client.instructions.pending() : new Map();
      const conditions = conditionsFor({ q: q.trim(), only }, [...pending.keys()]);
      const rows = await sql.all(
        `with levels as (${isOwn ? OWN_LEVELS : OTHER_LEVELS})
         select id as productId, doc->>'name' as name, doc->>'$.codes[0]' as code, coalesce(qty, 0) as qty
         from products left join levels on levels.productId = id
         where status != 'merged' and ${conditions.map(([text]) => text).join(' and ')} order by search, id limit ?`,
        [
          isOwn ? JSON.stringify([...(await unpulled.deltas())]) : storeId,
          ...conditions.flatMap(([, ...values]) => values),
          limit,
        ],
      );
      return { items: rows.map((row) => ({ ...row, ...pending.get(row.productId) })), asOf };
    },
  };
}
