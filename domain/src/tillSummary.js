// The figures of a check or a settlement, from one register's own records.
import { groupBy, sumBy } from 'es-toolkit';
import { priceSale } from './pricing.js';
import { netTendered } from './records.js';

const takings = (records) => ({
  count: records.length,
  total: sumBy(records, (record) => record.total),
  tax: sumBy(records, (record) => record.taxTotal),
  cash: sumBy(records, (record) => netTendered(record, 'cash')),
  card: sumBy(records, (record) => netTendered(record, 'card')),
});

function salesFigures(sales) {
  const lines = sales.flatMap((sale) => sale.lines);
  return {
    ...takings(sales),
    listAmount: sumBy(lines, (line) => line.qty * line.unitPrice),
    lineDiscounts: sumBy(lines, (line) => line.lineDiscount),
    subtotalDiscounts: sumBy(sales, (sale) => sale.subtotalDiscount),
    taxAdded: sumBy(sales, (sale) => (sale.taxMode === 'exclusive' ? sale.taxTotal : 0)),
    guests: sumBy(sales, (sale) => sale.guestCount),
    units: sumBy(lines, (line) => line.qty),
  };
}

/** Adds up the tax that each receipt showed. Taxing the day's total instead would differ by the roundings. */
function netTaxes(soldTaxes, refundedTaxes) {
  const refunds = refundedTaxes.map(({ ratePct, amount, tax }) => ({ ratePct, amount: -amount, tax: -tax }));
  return Object.values(groupBy([...soldTaxes, ...refunds], (rate) => rate.ratePct))
    .map((rates) => ({
      ratePct: rates[0].ratePct,
      amount: sumBy(rates, (rate) => rate.amount),
      tax: sumBy(rates, (rate) => rate.tax),
    }))
    .sort((a, b) => b.ratePct - a.ratePct);
}

/**
 * `entries` are `{record}` in the order made, and a return's also has `refund` from `priceReturn`.
 * A later float corrects an earlier one, and `defaultFloat` stands when none was entered.
 */
export function summariseTill(entries, defaultFloat) {
  const byKind = groupBy(entries, (entry) => entry.record.kind);
  const recordsOf = (kind) => (byKind[kind] ?? []).map((entry) => entry.record);
  const amountOf = (kind) => sumBy(recordsOf(kind), (record) => record.amount);
  const sales = salesFigures(recordsOf('sale'));
  const returns = takings(recordsOf('return'));
  return {
    sales,
    returns,
    net: { total: sales.total - returns.total, tax: sales.tax - returns.tax },
    taxes: netTaxes(
      recordsOf('sale').flatMap((sale) => priceSale(sale).taxes),
      (byKind.return ?? []).flatMap((entry) => entry.refund.taxes),
    ),
    float: recordsOf('float').at(-1)?.amount ?? defaultFloat,
    payIn: amountOf('payIn'),
    payOut: amountOf('payOut'),
    changeCount: recordsOf('change').length,
    drawerCount: recordsOf('drawer').length,
  };
}

/** Change-making nets to zero, so it plays no part. */
export const expectedCash = ({ float, sales, returns, payIn, payOut }) =>
  float + sales.cash - returns.cash + payIn - payOut;
