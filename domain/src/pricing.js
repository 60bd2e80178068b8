import { sumBy } from 'es-toolkit';
import { allocate, assertInteger, basisPoints, scale } from './money.js';

export const HIGH_DISCOUNT_PCT = 20;

/** The tax within `amount` when prices include tax, and the tax on top of it when they do not. */
export function taxOf(amount, { ratePct, rounding }, taxMode) {
  const rate = basisPoints(ratePct);
  return scale(amount, rate, taxMode === 'exclusive' ? 10_000 : 10_000 + rate, rounding);
}

export const withTax = (amount, tax, taxMode) => (taxMode === 'exclusive' ? amount + tax : amount);

/** Line indexes by tax rate, highest rate first. A receipt rounds each rate once, by its first line's rule. */
export function groupByRate(lines) {
  const groups = new Map();
  lines.forEach(({ ratePct, rounding, reduced = false }, index) => {
    if (!groups.has(ratePct)) groups.set(ratePct, { ratePct, rounding, reduced, indexes: [] });
    groups.get(ratePct).indexes.push(index);
  });
  return [...groups.values()].sort((a, b) => b.ratePct - a.ratePct);
}

/** Gives each of one rate's lines its share of `tax` and its `amount`, and returns the rate's receipt row. */
export function settleRate({ ratePct, reduced }, lines, tax, taxMode) {
  const nets = lines.map((line) => line.net);
  const shares = allocate(tax, nets.some(Boolean) ? nets : nets.map(() => 1));
  lines.forEach((line, index) => {
    line.tax = shares[index];
    line.amount = withTax(line.net, line.tax, taxMode);
  });
  return { ratePct, reduced, amount: sumBy(lines, (line) => line.amount), tax };
}

export const totalsOf = (taxes) => ({
  taxes,
  taxTotal: sumBy(taxes, (rate) => rate.tax),
  total: sumBy(taxes, (rate) => rate.amount),
});

/**
 * Prices a sale. Each result line has `listAmount`, `lineTotal` (after its own discount), `share` (of the
 * subtotal discount), `net` (after both), `tax`, and `amount` (what was paid for it, tax included).
 */
export function priceSale({ lines, subtotalDiscount, taxMode }) {
  const priced = lines.map(({ qty, unitPrice, lineDiscount }) => {
    const listAmount = assertInteger(qty) * assertInteger(unitPrice);
    const lineTotal = listAmount - assertInteger(lineDiscount);
    return { listAmount, lineTotal, share: 0, net: lineTotal, tax: 0, amount: 0 };
  });
  const rates = groupByRate(lines);
  const rateTotals = rates.map((rate) => sumBy(rate.indexes, (index) => priced[index].lineTotal));
  const rateShares = allocate(assertInteger(subtotalDiscount), rateTotals);
  const taxes = rates.map((rate, position) => {
    const members = rate.indexes.map((index) => priced[index]);
    const lineTotals = members.map((line) => line.lineTotal);
    allocate(rateShares[position], lineTotals).forEach((share, index) => {
      members[index].share = share;
      members[index].net -= share;
    });
    return settleRate(rate, members, taxOf(rateTotals[position] - rateShares[position], rate, taxMode), taxMode);
  });
  return { lines: priced, subtotal: sumBy(priced, (line) => line.lineTotal), subtotalDiscount, ...totalsOf(taxes) };
}

/** Whether a priced line's two discounts pass the limit. An odd yen added by sharing out does not count. */
export function isHighDiscount({ listAmount, lineTotal, net }, { subtotal, subtotalDiscount }) {
  const keptPct = 100 - HIGH_DISCOUNT_PCT;
  if (net * 100 >= listAmount * keptPct) return false;
  if (lineTotal === 0) return true;
  const exactNet = BigInt(lineTotal) * BigInt(subtotal - subtotalDiscount);
  return exactNet * 100n < BigInt(listAmount) * BigInt(subtotal) * BigInt(keptPct);
}

export const hasHighDiscount = (priced) => priced.lines.some((line) => isHighDiscount(line, priced));
