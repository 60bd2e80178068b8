import { sortBy, sumBy } from 'es-toolkit';

/** One product's counts `{qty, at, recount}`, from any devices in any order, as `{counted, countedAt}`. */
export function totalOfCounts(counts) {
  const inOrder = sortBy(counts, ['at']);
  const lastRecount = inOrder.findLastIndex((count) => count.recount);
  return {
    counted: sumBy(inOrder.slice(Math.max(lastRecount, 0)), (count) => count.qty),
    countedAt: inOrder.at(-1).at,
  };
}

/**
 * Compares a product's count with the book as it stood at that moment: today's level less the moves made since.
 * A count older than one already confirmed (`lastCountedAt`) is superseded, and corrects nothing.
 */
export function reviewCount({ counted, countedAt }, { qty, lastCountedAt }, moves) {
  const book = qty - sumBy(moves, (move) => (move.at > countedAt ? move.delta : 0));
  const superseded = (lastCountedAt ?? -Infinity) > countedAt;
  return { counted, countedAt, book, superseded, difference: superseded ? 0 : counted - book };
}
