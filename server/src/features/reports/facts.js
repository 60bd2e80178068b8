// A fact is what one sale or return adds to the totals, kept in `totalDeltas` until it is folded.
import { addSums, isByLine, noSums, totalOf } from '@pos/domain/reportFigures';

export const DIMENSIONS = ['day', 'hour', 'department', 'store', 'product'];

/** Lines rung on a department key have no product. They get a row of their own, so that product rows add up. */
export const DEPARTMENT_KEY = 'dept:';

const packLine = ({ productId, deptId, amount, tax, qty, discount, cost }) => [
  productId ?? DEPARTMENT_KEY + deptId,
  deptId,
  [1, amount, tax, qty, discount, cost ?? 0, cost === null ? amount - tax : 0],
];

export const packFact = ({ kind, bizDate, hour, guests, lines }) => [
  bizDate,
  hour,
  kind === 'sale' ? guests : null,
  lines.map(packLine),
];

export const factsIn = ({ storeId, facts }) =>
  JSON.parse(facts).map(([day, hour, guests, lines]) => ({ store: storeId, day, hour: String(hour), guests, lines }));

function receiptSums({ guests, lines }) {
  const sums = noSums('product');
  for (const line of lines) addSums(sums, line[2]);
  if (guests === null) sums.push(0, 0, 1, -totalOf(sums));
  else sums.push(1, guests, 0, 0);
  return sums;
}

/** Calls `add(key, sums)` for everything that the fact adds along one dimension. */
export function spread(fact, dimension, add) {
  if (!isByLine(dimension)) add(fact[dimension], (fact.sums ??= receiptSums(fact)));
  else for (const [product, department, sums] of fact.lines) add(dimension === 'product' ? product : department, sums);
}
