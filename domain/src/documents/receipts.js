import { formatYen, scale } from '../money.js';
import { priceSale } from '../pricing.js';
import { netTendered } from '../records.js';
import { issuerRows, originRows, printedTime, recordDocument, taxRows, yenRow } from './parts.js';
import { box, centred, code128, pair, rule, space, text, title } from './rows.js';
import { wordingFor } from './wording.js';

const REVENUE_STAMP_FROM_YEN = 50_000;

/** Stamp duty falls on the cash received, less the tax within it. */
export const needsRevenueStamp = (sale) =>
  sale.total > 0 && scale(sale.total - sale.taxTotal, netTendered(sale, 'cash'), sale.total) >= REVENUE_STAMP_FROM_YEN;

const itemName = ({ name, reduced }) => (reduced ? `${name}※` : name);
const legend = (lines, words) => lines.some((line) => line.reduced) && text(words.reducedLegend);
const slipRow = ({ cardRef }, words) => cardRef && pair(`  ${words.slipNo}`, cardRef);

function itemRows(sale, priced, words) {
  return [
    sale.lines.map((line, index) => [
      yenRow(itemName(line), priced.lines[index].listAmount),
      line.qty > 1 && text(`  ${formatYen(line.unitPrice)} × ${line.qty}`),
      line.lineDiscount > 0 && yenRow(`  ${words.lineDiscount}`, -line.lineDiscount),
    ]),
    rule(),
    yenRow(words.subtotal, priced.subtotal),
    sale.subtotalDiscount > 0 && yenRow(words.subtotalDiscount, -sale.subtotalDiscount),
    sale.taxMode === 'exclusive' && yenRow(words.taxAdded, priced.taxTotal),
  ];
}

const tenderRows = (tender, words) =>
  tender.type === 'cash'
    ? [yenRow(words.tendered, tender.amount), yenRow(words.change, tender.changeGiven, { bold: true })]
    : [yenRow(words.card, tender.amount), slipRow(tender, words)];

const noteRows = (sale, words) => [
  legend(sale.lines, words),
  netTendered(sale, 'card') > 0 && text(words.paidByCard),
  needsRevenueStamp(sale) && box(words.revenueStamp),
];

/** A sale's receipt, which is a qualified simplified invoice. */
export function receipt(sale, context) {
  const words = wordingFor(context.language);
  const priced = priceSale(sale);
  return recordDocument('receipt', sale, context, [
    issuerRows(context),
    context.store.receiptHeader && centred(context.store.receiptHeader),
    title(words.receipt),
    originRows(sale, context),
    rule(),
    itemRows(sale, priced, words),
    yenRow(words.total, priced.total, { bold: true, large: true }),
    taxRows(priced.taxes, words),
    rule(),
    sale.tenders.map((tender) => tenderRows(tender, words)),
    noteRows(sale, words),
    space(),
    centred(words.thanks),
    code128(sale.receiptNo),
  ]);
}

/** A blank addressee leaves a line to write on. */
export function formalReceipt(sale, { addressee, purpose }, context) {
  const words = wordingFor(context.language);
  const priced = priceSale(sale);
  return recordDocument('formalReceipt', sale, context, [
    title(words.formalReceipt),
    text(words.addressee(addressee), { bold: true }),
    title(`${formatYen(priced.total)}-`),
    text(words.purpose(purpose)),
    text(words.received),
    rule(),
    itemRows(sale, priced, words),
    yenRow(words.total, priced.total, { bold: true }),
    taxRows(priced.taxes, words),
    sale.tenders.map(({ type, amount, changeGiven }) => yenRow(words[type], amount - changeGiven)),
    noteRows(sale, words),
    rule(),
    issuerRows(context),
    originRows(sale, context),
    code128(sale.receiptNo),
  ]);
}

/** `original` is the sale, and `refund` is what `priceReturn` gave for this return. */
export function returnReceipt(record, { original, refund }, context) {
  const words = wordingFor(context.language);
  const lines = refund.lines.map((line) => ({ ...original.lines[line.lineIndex], ...line }));
  return recordDocument('returnReceipt', record, context, [
    issuerRows(context),
    title(words.returnReceipt),
    originRows(record, context),
    pair(words.originalDate, printedTime(original.at, context.store)),
    pair(words.originalNo, original.receiptNo),
    rule(),
    lines.map((line) => [yenRow(itemName(line), line.amount), text(`  × ${line.qty}`)]),
    rule(),
    yenRow(words.refundTotal, record.total, { bold: true, large: true }),
    taxRows(refund.taxes, words),
    rule(),
    record.tenders.map((tender) => [yenRow(words.refundBy[tender.type], tender.amount), slipRow(tender, words)]),
    legend(lines, words),
    space(),
    code128(record.receiptNo),
  ]);
}
