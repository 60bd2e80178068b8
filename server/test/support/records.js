import { randomUUID } from 'node:crypto';
import { storeDay, toInstant } from '@pos/domain/days';
import { priceSale } from '@pos/domain/pricing';
import { formatReceiptNo } from '@pos/domain/receiptNumbers';
import { priceReturn } from '@pos/domain/refunds';

const cash = (amount) => [{ type: 'cash', amount, changeGiven: 0 }];

/** Builds well-formed records for one enrolment. `overrides` replaces any field. */
export function recordBuilders({ receiptPrefix, store, employeeId, rateOf, now }) {
  let number = 0;
  const record = (fields) => ({
    id: randomUUID(),
    receiptNo: formatReceiptNo(receiptPrefix, ++number),
    employeeId,
    offline: false,
    bizDate: storeDay(fields.at ? Date.parse(fields.at) : now(), store),
    at: toInstant(now()),
    ...fields,
  });

  /** An item is a product, or `[product, qty, lineOverrides]`. */
  function sale(items, overrides = {}) {
    const lines = items.map((item) => {
      const [product, qty = 1, more] = [item].flat();
      const { id: taxRateId, ratePct, rounding, reduced } = rateOf(product);
      const { id: productId, deptId, name, price: unitPrice } = product;
      return {
        productId,
        deptId,
        name,
        qty,
        unitPrice,
        lineDiscount: 0,
        taxRateId,
        ratePct,
        rounding,
        reduced,
        ...more,
      };
    });
    const terms = { lines, subtotalDiscount: 0, taxMode: store.taxMode, ...overrides };
    const { total, taxTotal } = priceSale(terms);
    return record({ kind: 'sale', guestCount: 1, total, taxTotal, tenders: cash(total), ...terms });
  }

  /** `returned` is how many of each line have already gone back. */
  function refund(original, lines, { returned = original.lines.map(() => 0), ...overrides } = {}) {
    const { total, taxTotal } = priceReturn(original, returned, lines);
    return record({
      kind: 'return',
      originalSaleId: original.id,
      lines,
      total,
      taxTotal,
      tenders: cash(total),
      ...overrides,
    });
  }

  return { record, sale, refund };
}
