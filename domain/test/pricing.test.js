import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { formatYen } from '../src/money.js';
import { hasHighDiscount, priceSale } from '../src/pricing.js';
import { anySale, line, sale, SEEDED } from './support.js';

const perRate = (priced) => priced.taxes.map(({ ratePct, amount, tax }) => [ratePct, amount, tax]);

test("the National Tax Agency's discount example comes out the same as two lines or four", () => {
  for (const lines of [
    [line(3300, 10), line(2160, 8)],
    [line(330, 10), line(2970, 10), line(324, 8), line(1836, 8)],
  ]) {
    const priced = priceSale(sale(lines, 1000));
    assert.deepEqual(perRate(priced), [
      [10, 2696, 245],
      [8, 1764, 130],
    ]);
    assert.equal(priced.total, 4460);
  }
});

test('a discount is shared between rates by largest remainder', () => {
  assert.deepEqual(perRate(priceSale(sale([line(648, 8), line(1100, 10)], 100))), [
    [10, 1037, 94],
    [8, 611, 45],
  ]);
});

test('tax on top is rounded once for the receipt', () => {
  const priced = priceSale(sale([line(105, 10), line(105, 10), line(105, 10)], 0, 'exclusive'));
  assert.deepEqual([priced.taxTotal, priced.total], [31, 346]);
});

test('tax is exact where floating point falls short, and follows the rounding rule', () => {
  assert.equal(priceSale(sale([line(405, 8)])).taxTotal, 30);
  const taxBy = (rounding) => priceSale(sale([line(105, 10, { rounding })], 0, 'exclusive')).taxTotal;
  assert.deepEqual(['floor', 'round', 'ceil'].map(taxBy), [10, 11, 11]);
});

test('money that is not an integer throws', () => {
  assert.throws(() => priceSale(sale([line(99.5, 10)])), RangeError);
  assert.throws(() => formatYen(0.1), RangeError);
  assert.deepEqual([1_234_567, -10, 0].map(formatYen), ['¥1,234,567', '-¥10', '¥0']);
});

test('the 20% limit counts both discounts together, and allows exactly 20%', () => {
  const isHigh = (lineDiscount, subtotalDiscount) =>
    hasHighDiscount(priceSale(sale([line(1000, 10, { lineDiscount })], subtotalDiscount)));
  assert.deepEqual([isHigh(200, 160), isHigh(200, 0), isHigh(201, 0)], [true, false, true]);
  assert.deepEqual([isHigh(0, 200), isHigh(0, 201), isHigh(1000, 0)], [false, true, true]);
});

test('20% off the subtotal is never high, whichever line gets the odd yen', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(999), fc.constantFrom(8, 10)), { minLength: 1 }), (items) => {
      const lines = items.map(([price, ratePct]) => line(price, ratePct));
      const discount = Math.floor(sumBy(lines, (each) => each.unitPrice) / 5);
      assert.equal(hasHighDiscount(priceSale(sale(lines, discount))), false);
    }),
    SEEDED,
  );
});

test('lines always add up to the receipt, and none goes negative', () => {
  fc.assert(
    fc.property(anySale, (terms) => {
      const priced = priceSale(terms);
      assert.equal(
        sumBy(priced.lines, (each) => each.share),
        terms.subtotalDiscount,
      );
      assert.equal(
        sumBy(priced.lines, (each) => each.amount),
        priced.total,
      );
      assert.equal(
        sumBy(priced.lines, (each) => each.tax),
        priced.taxTotal,
      );
      assert.ok(priced.lines.every((each) => each.net >= 0));
    }),
    SEEDED,
  );
});
