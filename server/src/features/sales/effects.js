// What an accepted record does to stock, to the report totals and to its register's state.
import { wallClock } from '@pos/domain/days';
import { basisPoints } from '@pos/domain/money';
import { splitReceiptNo } from '@pos/domain/receiptNumbers';

/** A sale's or a return's lines, with a return's quantities and amounts negative, under each product's surviving id. */
export function signedLines({ record, priced, derived, original }, products) {
  const sign = record.kind === 'sale' ? 1 : -1;
  const sale = original ?? { record, derived };
  return (priced ?? derived.refund).lines.map(({ lineIndex, qty, net, amount, tax }, position) => {
    const index = lineIndex ?? position;
    const { productId, deptId, unitPrice, ratePct, qty: soldQty } = sale.record.lines[index];
    const units = sign * (qty ?? soldQty);
    const unitCost = sale.derived.costs[index];
    return {
      productId: productId ? (products.get(productId)?.id ?? productId) : null,
      deptId,
      unitPrice,
      ratePct,
      qty: units,
      amount: sign * amount,
      tax: sign * tax,
      discount: units * unitPrice - sign * net,
      cost: unitCost === null ? null : units * unitCost,
    };
  });
}

export const stockMovesOf = ({ record, enrolment, atMs, lines }) =>
  lines
    .filter((line) => line.productId)
    .map(({ productId, qty, unitPrice, ratePct, amount }) => ({
      storeId: enrolment.storeId,
      productId,
      delta: -qty,
      reason: record.kind,
      refId: record.id,
      at: atMs,
      unitPrice,
      rateBp: basisPoints(ratePct),
      amount,
    }));

export const reportFactOf = ({ record, enrolment, atMs, lines }, directory) => ({
  storeId: enrolment.storeId,
  kind: record.kind,
  bizDate: record.bizDate,
  hour: wallClock(atMs, directory.get('stores', enrolment.storeId).timeZone).hour,
  guests: record.guestCount ?? 0,
  lines,
});

const later = (date, other) => (date === null || other > date ? other : date);

/** One row for each enrolment. A `lastNumber` above `recordCount` means that a receipt number is missing. */
export function registerStatesOf(accepted, nowMs) {
  const states = new Map();
  for (const { record, enrolment, flags } of accepted) {
    const { id: prefix, storeId, deviceId } = enrolment;
    const blank = {
      storeId,
      prefix,
      deviceId,
      lastSeenAt: nowMs,
      recordCount: 0,
      lastNumber: 0,
      lastSaleDate: null,
      lastSettledDate: null,
    };
    const state = states.get(prefix) ?? states.set(prefix, blank).get(prefix);
    if (record.tenders) state.lastSaleDate = later(state.lastSaleDate, record.bizDate);
    if (record.kind === 'settle') state.lastSettledDate = later(state.lastSettledDate, record.bizDate);
    if (flags.includes('duplicate_receipt_no') || flags.includes('foreign_prefix')) continue;
    state.recordCount += 1;
    state.lastNumber = Math.max(state.lastNumber, splitReceiptNo(record.receiptNo).number);
  }
  return [...states.values()];
}
