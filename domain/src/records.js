// A record is what a register numbers and never changes: a sale, a return or a cash event.
import { sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { CASH_EVENTS, cashEventFault } from './cashEvents.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import { hasHighDiscount, priceSale } from './pricing.js';
import { malformed, parseOrRefuse } from './refusal.js';

const tenderedYen = z
  .int()
  .min(0)
  .max(10 * LIMITS.yen);
const linesOf = (line) => z.array(line).min(1).max(LIMITS.linesPerSale);

const common = {
  id: field.id,
  receiptNo: field.id,
  employeeId: field.id,
  approvedBy: field.id.nullish(),
  offline: z.boolean().default(false),
  bizDate: field.date,
  at: field.instant,
};

const tender = z.object({
  type: z.enum(['cash', 'card']),
  amount: tenderedYen,
  changeGiven: tenderedYen.default(0),
  cardRef: field.text().nullish(),
});
const payment = { taxTotal: field.yen, total: field.yen, tenders: z.array(tender).max(10) };

const saleLine = z.object({
  productId: field.id.nullish(),
  deptId: field.id,
  name: z.string().max(LIMITS.nameLength),
  qty: field.quantity,
  unitPrice: field.yen,
  lineDiscount: field.yen.default(0),
  taxRateId: field.id,
  ratePct: field.ratePct,
  rounding: field.rounding,
  reduced: z.boolean().optional(),
  provisional: z.boolean().optional(),
});

const saleSchema = z.object({
  ...common,
  kind: z.literal('sale'),
  taxMode: field.taxMode,
  guestCount: z.int().min(0).max(9999).default(1),
  segment: field.text().nullish(),
  customerId: field.id.nullish(),
  lines: linesOf(saleLine),
  subtotalDiscount: field.yen.default(0),
  ...payment,
});

const returnSchema = z.object({
  ...common,
  kind: z.literal('return'),
  originalSaleId: field.id,
  lines: linesOf(z.object({ lineIndex: z.int().min(0), qty: field.quantity })),
  ...payment,
});

export const recordSchema = z.discriminatedUnion('kind', [
  saleSchema,
  returnSchema,
  ...Object.entries(CASH_EVENTS).map(([kind, { fields }]) => z.object({ ...common, kind: z.literal(kind), ...fields })),
]);

/** What the tenders of one type leave in the till, net of change. */
export const netTendered = ({ tenders }, type) =>
  sumBy(tenders, (paid) => (paid.type === type ? paid.amount - paid.changeGiven : 0));

function paymentFault(record) {
  if (record.tenders.some(({ type, amount, changeGiven }) => changeGiven > (type === 'cash' ? amount : 0))) {
    return 'Change can come only out of the cash tendered.';
  }
  const paid = netTendered(record, 'cash') + netTendered(record, 'card');
  return paid === record.total ? null : `The tenders come to ${paid}, and the total is ${record.total}.`;
}

function refuseIf(fault) {
  if (fault) throw malformed('inconsistent', fault);
}

function priceStrictly(sale) {
  const lineTotals = sale.lines.map((line) => line.qty * line.unitPrice - line.lineDiscount);
  refuseIf(lineTotals.some((total) => total < 0) && 'A line discount is more than its line.');
  refuseIf(sale.subtotalDiscount > sumBy(lineTotals, Number) && 'The discount is more than the subtotal.');
  const priced = priceSale(sale);
  const agrees = priced.total === sale.total && priced.taxTotal === sale.taxTotal;
  refuseIf(!agrees && `The lines come to a total of ${priced.total}, with tax of ${priced.taxTotal}.`);
  return priced;
}

/** Checks a record's shape and arithmetic, and returns `{record, priced}`. Only a sale is priced. */
export function checkRecord(input) {
  const record = parseOrRefuse(recordSchema, input);
  const priced = record.kind === 'sale' ? priceStrictly(record) : null;
  if (record.kind === 'return') {
    refuseIf(uniqBy(record.lines, (line) => line.lineIndex).length < record.lines.length && 'A line is listed twice.');
  }
  refuseIf(record.tenders ? paymentFault(record) : cashEventFault(record));
  return { record, priced };
}

/** What a record's employee, or the manager who approved it, must hold. Any one permission meets each entry. */
export function permissionsNeeded(record, priced) {
  if (record.kind === 'sale') return hasHighDiscount(priced) ? ['register.sell', 'discount.high'] : ['register.sell'];
  return [record.kind === 'return' ? 'register.return' : CASH_EVENTS[record.kind].needs];
}

/** The stock that a sale or a return of `original` moves, as `{productId, delta}`. Department keys move none. */
export function stockChanges(record, original) {
  const changes =
    record.kind === 'sale'
      ? record.lines.map(({ productId, qty }) => ({ productId, delta: -qty }))
      : record.lines.map(({ lineIndex, qty }) => ({ productId: original.lines[lineIndex].productId, delta: qty }));
  return changes.filter((change) => change.productId);
}
