const SIGNS = { sale: -1, return: 1, ship: -1, receive: 1 };

export const MARK_TABLE = { stockMark: '(id integer primary key, seq integer)' };

function movesOf({ kind, body, context }) {
  if (!(kind in SIGNS)) return [];
  return body.lines.flatMap((line) => {
    const { productId } = kind === 'return' ? context.original.lines[line.lineIndex] : line;
    return productId ? [{ productId, delta: SIGNS[kind] * line.qty }] : [];
  });
}

/**
 * The stock that this register has moved, and that the levels in its copy do not yet show. A sync round uploads before
 * it pulls, so the levels that it pulls include exactly the entries that the server has acknowledged.
 */
export function createUnpulled({ sql, journal, enrolment, catalogue }) {
  return {
    /** Call it in the transaction that stores the levels. */
    markPulled: () => sql.run('insert or replace into stockMark values (1, ?)', [journal.head.getState().sentThrough]),

    /** A map from each surviving product's id to its change. */
    async deltas() {
      const [{ seq } = { seq: journal.head.getState().sentThrough }] = await sql.all('select seq from stockMark', []);
      const { deviceId } = enrolment.store.getState();
      const counts = (entry) => entry.deviceId === deviceId && journal.stateOf(entry.seq) !== 'refused';
      const moves = [];
      await journal.scan(
        { fromSeq: seq + 1 },
        (entries) => void moves.push(...entries.filter(counts).flatMap(movesOf)),
      );
      const products = await catalogue.byIds([...new Set(moves.map((move) => move.productId))]);
      const deltas = new Map();
      for (const { productId, delta } of moves) {
        const id = products.get(productId)?.id ?? productId;
        deltas.set(id, (deltas.get(id) ?? 0) + delta);
      }
      return deltas;
    },
  };
}
