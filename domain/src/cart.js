// A cart is plain data. Each change returns a new cart and keeps the untouched lines as they were.
import { pick, sumBy } from 'es-toolkit';
import { LIMITS } from './limits.js';
import { percentOf } from './money.js';
import { isHighDiscount, priceSale } from './pricing.js';
import { malformed, overLimit } from './refusal.js';

const SALE_LINE_FIELDS = [
  'productId',
  'deptId',
  'name',
  'qty',
  'unitPrice',
  'taxRateId',
  'ratePct',
  'rounding',
  'reduced',
  'provisional',
];

export const EMPTY_CART = Object.freeze({
  lines: [],
  nextKey: 1,
  discount: null,
  approval: null,
  customer: null,
  segment: null,
  guestCount: 1,
});

/** A discount is `{type: 'yen' | 'percent', value}`. One in yen shrinks with the amount that it applies to. */
export function discountYen(discount, amount) {
  if (!discount) return 0;
  return discount.type === 'percent' ? percentOf(amount, discount.value) : Math.min(discount.value, amount);
}

export const listAmountOf = (line) => line.qty * line.unitPrice;
export const lineDiscountOf = (line) => discountYen(line.discount, listAmountOf(line));
export const subtotalOf = (lines) => sumBy(lines, (line) => listAmountOf(line) - lineDiscountOf(line));
const subtotalDiscountOf = (cart) => discountYen(cart.discount, subtotalOf(cart.lines));

export const unitsIn = ({ lines }) => sumBy(lines, (line) => line.qty);

// Pricing needs no copy of the whole line, and a long cart is priced at every scan.
const pricingTerms = (line) => {
  const { qty, unitPrice, ratePct, rounding, reduced } = line;
  return { qty, unitPrice, ratePct, rounding, reduced, lineDiscount: lineDiscountOf(line) };
};

export const priceCart = (cart, taxMode) =>
  priceSale({ taxMode, lines: cart.lines.map(pricingTerms), subtotalDiscount: subtotalDiscountOf(cart) });

export function assertWithinLimits(cart, taxMode) {
  if (cart.lines.length > LIMITS.linesPerSale) throw overLimit('lines a sale', LIMITS.linesPerSale);
  if (cart.lines.some((line) => line.qty > LIMITS.unitsPerLine)) throw overLimit('units a line', LIMITS.unitsPerLine);
  const listAmount = sumBy(cart.lines, listAmountOf);
  // Tax can at most double a sale, so an everyday cart need not be priced here.
  const total = listAmount <= LIMITS.yen && 2 * listAmount > LIMITS.yen ? priceCart(cart, taxMode).total : 0;
  if (Math.max(listAmount, total) > LIMITS.yen) throw overLimit('yen a sale', LIMITS.yen);
}

function assertDiscountFits(discount, amount) {
  if (!discount) return;
  const most = discount.type === 'percent' ? 100 : amount;
  if (!Number.isInteger(discount.value) || discount.value < 0 || discount.value > most) {
    throw malformed('discount_too_large', 'A discount cannot be more than the amount it applies to.');
  }
}

export const editLine = (cart, key, changes) => ({
  ...cart,
  lines: cart.lines.map((line) => (line.key === key ? { ...line, ...changes } : line)),
});

const isSameGoods = (line, item) =>
  Boolean(item.productId) &&
  !line.discount &&
  ['productId', 'unitPrice', 'ratePct'].every((field) => line[field] === item[field]);

/** The line that was rung last is always the last line, also when it only grew. */
export function addItem(cart, item, qty = 1) {
  const twin = cart.lines.find((line) => isSameGoods(line, item));
  const line = twin ? { ...twin, qty: twin.qty + qty } : { ...item, key: cart.nextKey, qty, discount: null };
  const others = cart.lines.filter((other) => other !== twin);
  return { ...cart, lines: [...others, line], nextKey: cart.nextKey + 1 };
}

export function removeLine(cart, key) {
  const lines = cart.lines.filter((line) => line.key !== key);
  return lines.length > 0 ? { ...cart, lines } : { ...cart, lines, discount: null, approval: null };
}

export const setQuantity = (cart, key, qty) => (qty > 0 ? editLine(cart, key, { qty }) : removeLine(cart, key));

export function discountLine(cart, key, discount) {
  assertDiscountFits(discount, listAmountOf(cart.lines.find((line) => line.key === key)));
  return editLine(cart, key, { discount });
}

export function discountSubtotal(cart, discount) {
  assertDiscountFits(discount, subtotalOf(cart.lines));
  return { ...cart, discount };
}

/** The lines over the limit, as `{key, listAmount, yenOff}`. Tax plays no part in this. */
function highDiscounts(cart) {
  if (!cart.discount && !cart.lines.some((line) => line.discount)) return [];
  const priced = priceCart(cart, 'inclusive');
  return priced.lines.flatMap((line, index) =>
    isHighDiscount(line, priced)
      ? [{ key: cart.lines[index].key, listAmount: line.listAmount, yenOff: line.listAmount - line.net }]
      : [],
  );
}

/** An approval covers the lines that the manager saw, as deep as they were then, give or take an odd yen. */
export function needsApproval(cart) {
  return highDiscounts(cart).some(({ key, listAmount, yenOff }) => {
    const seen = cart.approval?.lines.find((line) => line.key === key);
    return !seen || (yenOff - 1) * seen.listAmount > (seen.yenOff + 1) * listAmount;
  });
}

export const approveDiscounts = (cart, employeeId) => ({
  ...cart,
  approval: { employeeId, lines: highDiscounts(cart) },
});

/** The sale record's own fields. The register adds its id, number, employee and times. */
export function saleFromCart(cart, taxMode, tenders) {
  const { subtotalDiscount, taxTotal, total } = priceCart(cart, taxMode);
  return {
    kind: 'sale',
    taxMode,
    lines: cart.lines.map((line) => ({ ...pick(line, SALE_LINE_FIELDS), lineDiscount: lineDiscountOf(line) })),
    subtotalDiscount,
    taxTotal,
    total,
    tenders,
    guestCount: cart.guestCount,
    segment: cart.segment,
    customerId: cart.customer?.id ?? null,
    approvedBy: highDiscounts(cart).length > 0 ? (cart.approval?.employeeId ?? null) : null,
  };
}

export function cashTender(total, tendered) {
  if (tendered < total) throw malformed('tender_short', 'The cash tendered is less than the total.');
  return { type: 'cash', amount: tendered, changeGiven: tendered - total };
}
