import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as carts from '../src/cart.js';

const item = (productId, unitPrice) => ({
  productId,
  deptId: 'd',
  name: '品',
  unitPrice,
  taxRateId: 't',
  ratePct: 10,
  rounding: 'floor',
});
const cartOf = (...items) => items.reduce((cart, each) => carts.addItem(cart, each), carts.EMPTY_CART);
const yen = (value) => ({ type: 'yen', value });

test('a repeated product joins its line, but other prices and department keys do not', () => {
  const cart = cartOf(item('a', 100), item('a', 100), item('a', 150), item(null, 100), item(null, 100));
  assert.deepEqual(
    cart.lines.map((line) => line.qty),
    [2, 1, 1, 1],
  );
});

test('a discount cannot pass its amount, and percentages round down', () => {
  const cart = cartOf(item('a', 999));
  assert.throws(() => carts.discountLine(cart, 1, yen(1000)), { code: 'discount_too_large' });
  assert.throws(() => carts.discountSubtotal(cart, { type: 'percent', value: 101 }), { code: 'discount_too_large' });
  assert.equal(carts.priceCart(carts.discountSubtotal(cart, { type: 'percent', value: 10 }), 'inclusive').total, 900);
});

test('the limit is checked again when the cart changes', () => {
  const cart = carts.discountSubtotal(cartOf(item('a', 500), item('b', 500)), yen(200));
  assert.equal(carts.needsApproval(cart), false);
  assert.equal(carts.needsApproval(carts.removeLine(cart, 2)), true);
});

test('an approval covers only the discount that the manager saw', () => {
  const approved = carts.approveDiscounts(
    carts.discountLine(cartOf(item('a', 1000), item('b', 1000)), 1, yen(500)),
    'boss',
  );
  assert.equal(carts.needsApproval(approved), false);
  assert.equal(carts.saleFromCart(approved, 'inclusive', []).approvedBy, 'boss');
  assert.equal(carts.needsApproval(carts.discountLine(approved, 1, yen(600))), true);
  assert.equal(carts.needsApproval(carts.discountLine(approved, 2, yen(300))), true);
});

test('a cart is refused just past each limit', () => {
  const check = (cart) => () => carts.assertWithinLimits(cart, 'inclusive');
  const lines = (count) => cartOf(...Array.from({ length: count }, () => item(null, 1)));
  assert.doesNotThrow(check(lines(500)));
  assert.throws(check(lines(501)), { limit: 500 });
  assert.doesNotThrow(check(carts.setQuantity(lines(1), 1, 99_999)));
  assert.throws(check(carts.setQuantity(lines(1), 1, 100_000)), { limit: 99_999 });
  assert.doesNotThrow(check(cartOf(item('a', 99_999_999))));
  assert.throws(check(cartOf(item('a', 99_999_999), item('b', 1))), { limit: 99_999_999 });
});

test('cash short of the total is refused', () => {
  assert.deepEqual(carts.cashTender(440, 500), { type: 'cash', amount: 500, changeGiven: 60 });
  assert.throws(() => carts.cashTender(440, 439), { code: 'tender_short' });
});
