import { exceedsSale, priceReturn, returnedQuantities } from '@pos/domain/refunds';
import { conflict, malformed } from '@pos/domain/refusal';

const wrongAmount = ({ total, taxTotal }) =>
  malformed('inconsistent', `These units come to a refund of ${total}, with tax of ${taxTotal}.`);

/** A register that missed another's return rounds from a different running total. Its odd yen go on its first line. */
function atAmountPaid(refund, record, sale) {
  const [firstLine] = refund.lines;
  const firstRate = refund.taxes.find((rate) => rate.ratePct === sale.lines[firstLine.lineIndex].ratePct);
  for (const part of [firstLine, firstRate]) {
    part.amount += record.total - refund.total;
    part.tax += record.taxTotal - refund.taxTotal;
  }
  return { lines: refund.lines, taxes: refund.taxes };
}

/** Prices a return against its sale and the returns before it. Gives `{refund, isTooMany}`, or throws a refusal. */
export function judgeReturn({ record, isFact }, sale, earlierReturns) {
  if (!sale) throw conflict('unknown_sale', 'The original sale has not reached the server.');
  if (record.lines.some(({ lineIndex }) => lineIndex >= sale.lines.length)) {
    throw malformed('inconsistent', 'The original sale has no such line.');
  }
  const returned = returnedQuantities(sale, earlierReturns);
  const isTooMany = exceedsSale(sale, returned, record.lines);
  const refund = priceReturn(sale, returned, record.lines);
  const oddYen = isFact || isTooMany ? 2 * record.lines.length + refund.taxes.length : 0;
  const offBy = Math.max(Math.abs(record.total - refund.total), Math.abs(record.taxTotal - refund.taxTotal));
  if (offBy > oddYen) throw wrongAmount(refund);
  return { refund: atAmountPaid(refund, record, sale), isTooMany };
}
