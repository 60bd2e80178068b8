import { isDeepStrictEqual } from 'node:util';
import { splitReceiptNo } from '@pos/domain/receiptNumbers';
import { conflict, forbidden, Refusal } from '@pos/domain/refusal';
import { settlementKey } from './ledger.js';
import { judgeReturn } from './returns.js';

// A resend may add a manager's approval, or say that the register gave up waiting for the answer.
const contentOf = ({ approvedBy, offline, ...content }) => JSON.parse(JSON.stringify(content));

function accept(arrival, ledger) {
  const { record, enrolment, isPermitted, isFact } = arrival;
  const original = record.kind === 'return' ? ledger.byId.get(record.originalSaleId) : undefined;
  const sale = original?.record.kind === 'sale' ? original.record : undefined;
  const { refund, isTooMany } =
    record.kind === 'return' && (sale || isPermitted)
      ? judgeReturn(arrival, sale, ledger.returnsBySale.get(record.originalSaleId) ?? [])
      : {};
  if (!isPermitted) throw forbidden('The employee does not have permission for this record.');

  const settlement = record.kind === 'settle' && settlementKey(enrolment.deviceId, record.bizDate);
  const isSettledTwice = ledger.settled.has(settlement);
  if (isTooMany && !isFact) throw conflict('over_return_limit', 'That is more than is left to return.');
  if (isSettledTwice && !isFact) throw conflict('already_settled', 'This register has already settled that day.');

  const soldLines = record.kind === 'sale' ? record.lines : [];
  const flags = Object.entries({
    over_returned: isTooMany,
    settled_twice: isSettledTwice,
    duplicate_receipt_no: ledger.receiptNos.has(record.receiptNo),
    foreign_prefix: splitReceiptNo(record.receiptNo).prefix !== enrolment.id,
    unknown_product: soldLines.some(({ productId }) => productId && !ledger.products.has(productId)),
  }).flatMap(([flag, isRaised]) => (isRaised ? [flag] : []));

  // Costs are fixed now, so that a later change of cost alters no report.
  const derived =
    record.kind === 'sale'
      ? { costs: soldLines.map(({ productId }) => ledger.products.get(productId)?.cost ?? null) }
      : { refund };
  ledger.add({ storeId: enrolment.storeId, record, derived });
  if (settlement) ledger.settled.add(settlement);
  return { status: 201, flags, derived, original };
}

/** Decides one arrival: `{status: 201, flags, derived, original}`, `{status: 200}`, or `{status, refusal}`. */
export function judge(arrival, ledger) {
  try {
    if (arrival.fault) throw arrival.fault;
    const stored = ledger.byId.get(arrival.record.id);
    if (!stored) return accept(arrival, ledger);
    if (isDeepStrictEqual(contentOf(stored.record), contentOf(arrival.record))) return { status: 200 };
    throw conflict('id_reused', 'Another record already has this id.');
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, refusal: error };
  }
}
