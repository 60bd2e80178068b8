import { classifyCode, normaliseCode } from '@pos/domain/codes';
import { searchText } from '@pos/domain/searchText';
import Fuse from 'fuse.js';

const MOST_CANDIDATES = 60;
const MOST_WORDS = 8;
const LAST_CHARACTER = '\u{10FFFF}';

const onSaleWhere = (conditions) =>
  `select rowid from products indexed by names where ${conditions} status in ('active', 'provisional') limit ${MOST_CANDIDATES}`;

const TABLES = {
  products: '(id text primary key, status text, deptId text, price integer, search text, doc text)',
  codes: '(code text primary key, productId text) without rowid',
};

function fromDoc({ doc }) {
  const product = JSON.parse(doc);
  return { ...product, code: product.codes[0] ?? null };
}

/** The register's copy of the products, as its own store sells them. */
export async function openCatalogue({ sql, copy, masters }) {
  async function store(products) {
    const rows = products.map((product) => [
      product.id,
      product.status,
      product.deptId,
      product.price,
      searchText(product.name),
      JSON.stringify(product),
    ]);
    const codes = products.flatMap((product) => product.codes.map((code) => [code, product.id]));
    await sql.run(
      'insert or replace into products select value->>0, value->>1, value->>2, value->>3, value->>4, value->>5 from json_each(?)',
      [JSON.stringify(rows)],
    );
    await sql.run('insert or replace into codes select value->>0, value->>1 from json_each(?)', [
      JSON.stringify(codes),
    ]);
  }

  await copy.follow('products', {
    tables: TABLES,
    // A search reads only the `names` index, which is a fraction of the table.
    indexes: ["provisional on products (id) where status = 'provisional'", 'names on products (search, status)'],
    apply: store,
  });

  const select = async (clauses, params) => (await sql.all(`select doc from products ${clauses}`, params)).map(fromDoc);

  /** A code's row outlives its removal from the product, which saves an index, so the product has the last word. */
  async function byCode(code) {
    const [product] = await select('where id = (select productId from codes where code = ?)', [code]);
    return product?.codes.includes(code) ? product : undefined;
  }

  /** A map from each known id to its product, or to the product that it was merged into. */
  async function byIds(ids) {
    const load = async (wanted) => {
      const found =
        wanted.length > 0 ? await select('where id in (select value from json_each(?))', [JSON.stringify(wanted)]) : [];
      return new Map(found.map((product) => [product.id, product]));
    };
    const named = await load(ids);
    const survivors = await load([...named.values()].flatMap((product) => product.mergedInto ?? []));
    return new Map([...named].map(([id, product]) => [id, survivors.get(product.mergedInto) ?? product]));
  }

  /** Names that begin with the query are read first, so that a common word cannot crowd out the exact name. */
  function byName(query) {
    const start = searchText(query);
    const words = query.split(/\s+/, MOST_WORDS).map(searchText);
    // `instr` scans in three fifths of the time of `like`.
    const hasEveryWord = words.map(() => 'instr(search, ?) and').join(' ');
    return select(
      `where rowid in (${onSaleWhere('search >= ? and search < ? and')}) or rowid in (${onSaleWhere(hasEveryWord)})`,
      [start, start + LAST_CHARACTER, ...words],
    );
  }

  return {
    byCode,
    byIds,
    byId: async (id) => (await byIds([id])).get(id),
    select,
    isEmpty: async () => (await select('limit 1', [])).length === 0,

    /** Stores products ahead of the feed, in its shape: one registered here, or one found online. */
    async remember(products) {
      await copy.write(() => store(products.map(({ cost, ...product }) => product)));
      copy.touch('products');
    },

    /** What a scan is: `classifyCode`'s answer, with `product` when its code is on file. */
    async identify(spelt) {
      const code = normaliseCode(spelt);
      const product = await byCode(code);
      if (product) return { kind: 'product', code, product };
      const scan = classifyCode(spelt, masters.getState().settings.barcodeLayouts);
      return scan.kind === 'priced' ? { ...scan, product: await byCode(scan.code) } : scan;
    },

    /** Products on sale whose names hold every word of the query, best first. A code finds its product too. */
    async search(query, limit = 50) {
      const [coded, named] = await Promise.all([byCode(normaliseCode(query)), byName(query)]);
      const fuse = new Fuse(named, { keys: [{ name: 'name', getFn: ({ name }) => searchText(name) }], threshold: 1 });
      const ranked = new Set([...fuse.search(searchText(query)).map(({ item }) => item), ...named]);
      return [coded, ...[...ranked].filter(({ id }) => id !== coded?.id)].filter(Boolean).slice(0, limit);
    },
  };
}
