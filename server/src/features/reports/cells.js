// A cell holds the totals of one store, or of the chain, for one day, month or year. A store has no year cells:
// every cell that a sale touches adds to the cost of folding it.
import { datesIn, monthOf, wholeMonth, wholeYear } from '@pos/domain/reportPeriods';
import { range } from 'es-toolkit';

const CHAIN = '*';

// The span comes first, so that today's writes lie together.
const LEVELS = { 4: 'Y', 7: 'M', 10: 'D' };
const cellOf = (span, scope) => `${LEVELS[span.length]} ${span} ${scope}`;

export const cellsHolding = (storeId, date) => [
  cellOf(date, storeId),
  cellOf(monthOf(date), storeId),
  cellOf(date, CHAIN),
  cellOf(monthOf(date), CHAIN),
  cellOf(date.slice(0, 4), CHAIN),
];

export async function yearsWithSales(db) {
  const rows = await db
    .selectFrom('totalChunks')
    .select('cell')
    .where('cell', '>', 'Y')
    .where('depth', '=', 0)
    .execute();
  return rows.map(({ cell }) => cell.split(' ')[1]);
}

const isYear = (span) => span.length === 4;
const partsOf = (span) =>
  isYear(span) ? range(1, 13).map((month) => `${span}-${String(month).padStart(2, '0')}`) : datesIn(wholeMonth(span));

function periodOf(span) {
  if (isYear(span)) return wholeYear(span);
  return span.length === 7 ? wholeMonth(span) : { from: span, to: span };
}

const negated = (terms) => terms.map(([name, sign]) => [name, -sign]);
const shorter = (terms, others) => (others.length < terms.length ? others : terms);

/** The fewest `[span, sign]` that add up to what lies `inside` the period, and `outside` it, within one span. */
function split(span, period, hasYears) {
  const { from, to } = periodOf(span);
  const isStored = hasYears || !isYear(span);
  if (isStored && (to < period.from || from > period.to)) return { inside: [], outside: [[span, 1]] };
  if (isStored && from >= period.from && to <= period.to) return { inside: [[span, 1]], outside: [] };
  const parts = partsOf(span).map((part) => split(part, period, hasYears));
  const [inside, outside] = [parts.flatMap((part) => part.inside), parts.flatMap((part) => part.outside)];
  if (!isStored) return { inside, outside };
  return {
    inside: shorter(inside, [[span, 1], ...negated(outside)]),
    outside: shorter(outside, [[span, 1], ...negated(inside)]),
  };
}

function scopesOf({ storeIds, otherStoreIds }) {
  if (!storeIds) return [[CHAIN, 1]];
  const each = (ids) => ids.map((id) => [id, 1]);
  return otherStoreIds.length < storeIds.length ? [[CHAIN, 1], ...negated(each(otherStoreIds))] : each(storeIds);
}

/**
 * A map from cell to sign that adds up to the period in those stores. Most of a month is the month less its other
 * days, and most of the chain is the chain less its other stores.
 */
export function cellsCovering(period, stores, years) {
  const spansWith = (hasYears) => years.flatMap((year) => split(year, period, hasYears).inside);
  const [chainSpans, storeSpans] = [spansWith(true), stores.storeIds ? spansWith(false) : []];
  const cells = new Map();
  for (const [scope, scopeSign] of scopesOf(stores)) {
    for (const [span, sign] of scope === CHAIN ? chainSpans : storeSpans)
      cells.set(cellOf(span, scope), scopeSign * sign);
  }
  return cells;
}
