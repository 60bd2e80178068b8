import { basisPoints } from '@pos/domain/money';
import { insertRows } from '../../database/bulk.js';

// A sale's name is stored as it was sent, and PostgreSQL's text cannot hold every character.
const storable = (name) => name.toWellFormed().replaceAll('\0', '');

/** Our registers say so on the line. For other clients, the product must still be waiting, or since merged away. */
function wasProvisional({ provisional, productId }, products) {
  const survivor = products.get(productId);
  return provisional ?? (Boolean(survivor) && (survivor.status === 'provisional' || survivor.id !== productId));
}

function provisionalLinesOf({ record, original, enrolment, atMs, lines }, products) {
  const sale = original?.record ?? record;
  return lines.flatMap(({ productId, qty, unitPrice, ratePct, amount }, position) => {
    const rung = sale.lines[record.lines[position].lineIndex ?? position];
    if (!productId || !wasProvisional(rung, products)) return [];
    const { id: recordId, receiptNo, bizDate } = record;
    const place = { storeId: enrolment.storeId, recordId, position, receiptNo, bizDate, at: atMs };
    const terms = { qty, unitPrice, rateBp: basisPoints(ratePct), rounding: rung.rounding, amount };
    return { ...place, ...terms, productId, name: storable(rung.name), soldAt: Date.parse(sale.at) };
  });
}

/** Notes the lines of accepted sales and returns that were rung on provisional terms, for the correction list. */
export const noteProvisionalSales = (trx, trades, products) =>
  insertRows(
    trx,
    'provisionalLines',
    trades.flatMap((trade) => provisionalLinesOf(trade, products)),
  );
