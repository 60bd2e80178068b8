import { formatYen } from '../money.js';
import { originRows, printedDate, recordDocument, taxRows, yenRow } from './parts.js';
import { box, centred, pair, rule, title } from './rows.js';
import { wordingFor } from './wording.js';

const BOLD = { bold: true };

const salesRows = ({ sales, returns, net, taxes }, words) => [
  yenRow(words.beforeDiscounts, sales.listAmount),
  yenRow(words.lineDiscounts, -sales.lineDiscounts),
  yenRow(words.subtotalDiscount, -sales.subtotalDiscounts),
  sales.taxAdded > 0 && yenRow(words.taxAdded, sales.taxAdded),
  yenRow(words.counted(words.sales, sales.count), sales.total),
  yenRow(words.counted(words.returns, returns.count), -returns.total),
  yenRow(words.netSales, net.total, BOLD),
  taxRows(taxes, words),
  pair(words.guests, sales.guests),
  pair(words.units, sales.units),
];

const tenderRows = ({ sales, returns, float, payIn, payOut }, words) => [
  yenRow(words.cardSales, sales.card),
  yenRow(words.refundBy.card, -returns.card),
  rule(),
  yenRow(words.float, float),
  yenRow(words.cashSales, sales.cash),
  yenRow(words.refundBy.cash, -returns.cash),
  yenRow(words.payIn, payIn),
  yenRow(words.payOut, -payOut),
];

const pieceRows = (denominations) =>
  Object.entries(denominations)
    .map(([value, count]) => [Number(value), count])
    .filter(([, count]) => count > 0)
    .sort(([a], [b]) => b - a)
    .map(([value, count]) => yenRow(`  ${formatYen(value)} × ${count}`, value * count));

/** The sheet of a `check` or `settle` record, from the `summary` that the record carries. */
export function countSheet(record, context) {
  const words = wordingFor(context.language);
  const { kind, summary, expected, counted } = record;
  return recordDocument(kind, record, context, [
    centred(context.store.name, BOLD),
    title(words[kind]),
    pair(words.businessDay, printedDate(record.bizDate), BOLD),
    originRows(record, context),
    rule(),
    salesRows(summary, words),
    rule(),
    tenderRows(summary, words),
    yenRow(words.expectedCash, expected, BOLD),
    yenRow(words.countedCash, counted, BOLD),
    pieceRows(record.denominations),
    yenRow(words.variance, counted - expected, { bold: true, large: true }),
    rule(),
    pair(words.changeMaking, summary.changeCount),
    pair(words.drawerOpenings, summary.drawerCount),
    summary.heldDiscarded > 0 && pair(words.heldDiscarded, summary.heldDiscarded),
    box(words.signature),
  ]);
}
