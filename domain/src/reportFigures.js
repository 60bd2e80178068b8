// A report row is built from sums: an array of integers in the order of MEASURES.

const LINE_MEASURES = ['lines', 'total', 'tax', 'qty', 'discount', 'cost', 'uncosted'];
export const MEASURES = [...LINE_MEASURES, 'transactions', 'guests', 'returns', 'refunded'];

/** A receipt spans products and departments, so those two have no count of receipts or customers. */
export const isByLine = (grouping) => grouping === 'product' || grouping === 'department';
export const widthOf = (grouping) => (isByLine(grouping) ? LINE_MEASURES : MEASURES).length;
export const noSums = (grouping) => new Array(widthOf(grouping)).fill(0);

/** Adds `sums` to `into`, and returns it. */
export function addSums(into, sums) {
  for (let index = 0; index < sums.length; index += 1) into[index] += sums[index];
  return into;
}

export function addUnder(sumsByKey, key, sums) {
  const soFar = sumsByKey.get(key);
  if (soFar) addSums(soFar, sums);
  else sumsByKey.set(key, [...sums]);
}

/** The same sums under coarser keys. */
export function regroup(sumsByKey, keyOf) {
  const grouped = new Map();
  for (const [key, sums] of sumsByKey) addUnder(grouped, keyOf(key), sums);
  return grouped;
}

export const totalOf = (sums) => sums?.[MEASURES.indexOf('total')] ?? 0;

/**
 * The named figures of some sums. `net` is without tax. The margin covers only lines that had a cost when they were
 * sold: `uncosted` is the net of the others, and the margin is null when there is nothing else.
 */
export function figuresOf(sums, withCosts, key) {
  const [, total, tax, qty, discount, cost, uncosted, transactions, guests, returns, refunded] = sums;
  const net = total - tax;
  const figures = { key, total, tax, net, qty, discount, transactions, guests, returns, refunded };
  if (withCosts) {
    const hasNoCost = cost === 0 && uncosted === net && net !== 0;
    figures.cost = cost;
    figures.margin = hasNoCost ? null : net - uncosted - cost;
    figures.uncosted = uncosted;
  }
  return figures;
}

/** A share such as 1.05, or null where there is nothing to compare with. */
export const ratio = (amount, base) => (base > 0 && amount !== null ? amount / base : null);

export const marginRatio = ({ margin, net, uncosted }) => ratio(margin, net - uncosted);
export const perCustomer = ({ total, guests }) => (guests > 0 ? Math.round(total / guests) : null);

export const byTotal = (a, b) => b.total - a.total || (a.key < b.key ? -1 : 1);

/** The class of each total, given largest first, by the cumulative share that includes it. */
export function abcClasses(totals) {
  const whole = totals.reduce((sum, total) => sum + Math.max(total, 0), 0);
  let cumulative = 0;
  return totals.map((total, rank) => {
    if (total <= 0) return 'C';
    cumulative += total;
    if (rank === 0 || cumulative * 10 <= whole * 7) return 'A';
    return cumulative * 10 <= whole * 9 ? 'B' : 'C';
  });
}
