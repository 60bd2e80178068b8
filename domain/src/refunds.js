import { sumBy } from 'es-toolkit';
import { scale } from './money.js';
import { groupByRate, priceSale, settleRate, taxOf, totalsOf } from './pricing.js';

/** Units already returned of each of the sale's lines. */
export function returnedQuantities(sale, returns) {
  const returned = sale.lines.map(() => 0);
  for (const { lines } of returns) for (const { lineIndex, qty } of lines) returned[lineIndex] += qty;
  return returned;
}

export const exceedsSale = (sale, returned, lines) =>
  lines.some(({ lineIndex, qty }) => returned[lineIndex] + qty > sale.lines[lineIndex].qty);

export function saleStatus(sale, returned) {
  if (!returned.some(Boolean)) return 'completed';
  return sale.lines.every((line, index) => returned[index] >= line.qty) ? 'returned' : 'partiallyReturned';
}

/**
 * Prices a return of `lines` (`{lineIndex, qty}`) after `returned` units have gone back. It rounds the running
 * total, not each step, so any series of returns adds up to exactly the sale's total and tax.
 */
export function priceReturn(sale, returned, lines) {
  const sold = priceSale(sale).lines;
  const netOf = (index, qty) => scale(sold[index].net, qty, sale.lines[index].qty);
  const priced = lines.map(({ lineIndex, qty }) => {
    const net = netOf(lineIndex, returned[lineIndex] + qty) - netOf(lineIndex, returned[lineIndex]);
    return { lineIndex, qty, net, tax: 0, amount: 0 };
  });
  const taxes = groupByRate(sale.lines).flatMap((rate) => {
    const members = priced.filter((line) => sale.lines[line.lineIndex].ratePct === rate.ratePct);
    if (members.length === 0) return [];
    const before = sumBy(rate.indexes, (index) => netOf(index, returned[index]));
    const after = before + sumBy(members, (line) => line.net);
    const tax = taxOf(after, rate, sale.taxMode) - taxOf(before, rate, sale.taxMode);
    return [settleRate(rate, members, tax, sale.taxMode)];
  });
  return { lines: priced, ...totalsOf(taxes) };
}
