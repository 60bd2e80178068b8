import { priceSale } from '../src/pricing.js';
import { line, sale } from './support.js';

export const CONTEXT = {
  language: 'ja',
  organisation: { name: 'さくらマート' },
  store: { name: '新宿店', registrationNo: 'T1234567890123', timeZone: 'Asia/Tokyo' },
  device: { name: 'レジ1', paperWidthMm: 80 },
  employeeName: '佐藤',
};

export const HEADING = { id: 'one', receiptNo: 'RAB23CD-000012', at: '2027-01-05T23:30:00Z', bizDate: '2027-01-06' };

export const item = (name, unitPrice, ratePct, more) =>
  line(unitPrice, ratePct, { name, reduced: ratePct === 8, ...more });

/** A sale record, paid exactly unless `tendered` says more. */
export function paidSale(lines, { discount, taxMode, type = 'cash', tendered } = {}) {
  const terms = sale(lines, discount, taxMode);
  const { total, taxTotal } = priceSale(terms);
  const amount = tendered ?? total;
  const tenders = [{ type, amount, changeGiven: amount - total }];
  return { ...HEADING, ...terms, kind: 'sale', guestCount: 1, total, taxTotal, tenders };
}
