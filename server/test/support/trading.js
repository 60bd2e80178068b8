// A seeded history of trade, with each line's figures worked out from the records alone.
import { addDays, HOUR_MS, toInstant } from '@pos/domain/days';
import { priceSale } from '@pos/domain/pricing';
import { priceReturn } from '@pos/domain/refunds';
import { range } from 'es-toolkit';

const TOKYO_OFFSET_HOURS = 9;

export function seededRandom(seed) {
  let state = seed;
  const below = (bound) => (state = (state * 48_271) % 2_147_483_647) % bound;
  return { below, pick: (items) => items[below(items.length)] };
}

/** The fields of a record made on that date and hour in Tokyo. */
export const madeAt = (bizDate, hour = 12) => ({
  bizDate,
  at: toInstant(Date.parse(bizDate) + (hour - TOKYO_OFFSET_HOURS) * HOUR_MS),
});

/** Makes a sale, and sometimes a later return of one unit at any store. Gives `{store, record, hour, lines}` of each. */
export function randomTrade({ below, pick }, stores, products, date) {
  const [store, hour] = [pick(stores), below(24)];
  const items = range(1 + below(4)).map(() => [pick(products), 1 + below(3), { lineDiscount: below(3) * 7 }]);
  const overrides = { ...madeAt(date, hour), guestCount: below(4), subtotalDiscount: below(2) * 13 };
  const sale = store.register.sale(items, overrides);
  const lineOf = ({ amount, tax }, index, qty) => {
    const [{ id, deptId, cost = null }] = items[index];
    const sign = Math.sign(qty);
    return {
      productId: id,
      deptId,
      qty,
      total: sign * amount,
      tax: sign * tax,
      cost: cost === null ? null : qty * cost,
    };
  };
  const sold = {
    store,
    record: sale,
    hour,
    lines: priceSale(sale).lines.map((line, i) => lineOf(line, i, items[i][1])),
  };
  if (below(4) > 0) return [sold];

  const [taker, returnHour, lines] = [pick(stores), below(24), [{ lineIndex: below(items.length), qty: 1 }]];
  const record = taker.register.refund(sale, lines, madeAt(addDays(date, below(40)), returnHour));
  const [line] = priceReturn(
    sale,
    items.map(() => 0),
    lines,
  ).lines;
  return [sold, { store: taker, record, hour: returnHour, lines: [lineOf(line, line.lineIndex, -1)] }];
}
