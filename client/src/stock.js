/** This store's stock levels, as the server last gave them. */
export async function openStock({ sql, copy }) {
  await copy.follow('stock', {
    tables: { stock: '(productId text primary key, qty integer, updatedAt integer) without rowid' },
    apply: (levels) =>
      sql.run('insert or replace into stock select value->>0, value->>1, value->>2 from json_each(?)', [
        JSON.stringify(levels.map(({ id, qty, updatedAt }) => [id, qty, updatedAt])),
      ]),
  });

  return {
    levelOf: async (productId) =>
      (await sql.all('select qty, updatedAt from stock where productId = ?', [productId]))[0],
  };
}
