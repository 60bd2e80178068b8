import { basisPoints } from '@pos/domain/money';
import { partition, uniq } from 'es-toolkit';
import { forKeys, insertRows } from '../../database/bulk.js';

// A sale's name is stored as it was sent, and PostgreSQL's text cannot hold every character.
const storable = (name) => name.toWellFormed().replaceAll('\0', '');

/** Our registers say so on the line. For other clients, the product must still be waiting, or since merged away. */
function wasProvisional({ provisional, productId }, products) {
  const survivor = products.get(productId);
  return provisional ?? (Boolean(survivor) && (survivor.status === 'provisional' || survivor.id !== productId));
}

/** The rows for a trade's lines that `isWanted(sale, lineIndex)` picks. A return's sale is its original. */
function rowsOf({ record, original, enrolment, atMs, lines }, isWanted) {
  const sale = original?.record ?? record;
  return lines.flatMap(({ productId, qty, unitPrice, ratePct, amount }, position) => {
    const lineIndex = record.lines[position].lineIndex ?? position;
    if (!productId || !isWanted(sale, lineIndex)) return [];
    const { id: recordId, receiptNo, bizDate } = record;
    const { name, rounding } = sale.lines[lineIndex];
    const place = { storeId: enrolment.storeId, recordId, position, receiptNo, bizDate, at: atMs };
    const terms = { qty, unitPrice, rateBp: basisPoints(ratePct), rounding, amount };
    return { ...place, ...terms, productId, name: storable(name), soldAt: Date.parse(sale.at) };
  });
}

const note = (trx, trades, isWanted) =>
  insertRows(
    trx,
    'provisionalLines',
    trades.flatMap((trade) => rowsOf(trade, isWanted)),
  );

/** Notes the lines of accepted sales that were rung on provisional terms, and their returns, for the correction list. */
export async function noteProvisionalSales(trx, trades, products) {
  const [returns, sales] = partition(trades, (trade) => Boolean(trade.original));
  await note(trx, sales, (sale, index) => wasProvisional(sale.lines[index], products));
  const noted = await forKeys(
    returns.map(({ original }) => original.record.id),
    (ids) =>
      trx
        .selectFrom('provisionalLines')
        .select(['recordId', 'position'])
        .where('storeId', 'in', uniq(returns.map(({ original }) => original.storeId)))
        .where('recordId', 'in', ids),
  );
  await note(trx, returns, (sale, index) => noted.some((line) => line.recordId === sale.id && line.position === index));
}
