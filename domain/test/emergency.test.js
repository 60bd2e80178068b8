import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultName, isFarFromUsual, makerPrefixes, termsSchema } from '../src/emergency.js';
import { mistypings } from '../src/lookAlikes.js';
import { differenceFrom } from '../src/proposals.js';

test('only a maker’s valid code has maker prefixes', () => {
  assert.deepEqual(makerPrefixes('4901234567894'), ['490123456', '4901234']);
  assert.deepEqual(makerPrefixes('49123456'), ['491234']);
  for (const code of ['2112002515005', '4901234567895', 'A-100']) assert.deepEqual(makerPrefixes(code), []);
});

test('the default name is always one that can be saved', () => {
  assert.equal(defaultName('食品', '4901234567894'), '食品 7894');
  assert.equal(defaultName('食品', 'A-100'), '食品 A-100');
  assert.ok(termsSchema.shape.name.safeParse(defaultName('𠮷'.repeat(100), '𠮷A𠮷A𠮷')).success);
});

test('a price is far from usual beyond double the high or half the low', () => {
  const isFar = (price) => isFarFromUsual(price, { low: 100, high: 800 });
  assert.deepEqual([49, 50, 1600, 1601].map(isFar), [true, false, false, true]);
  assert.equal(isFarFromUsual(1_000_000, null), false);
});

test('a mistyping is one wrong digit or two swapped neighbours', () => {
  const near = mistypings('12345');
  assert.deepEqual(
    ['12945', '13245', '12345', '99345'].map((code) => near.includes(code)),
    [true, true, false, false],
  );
});

test('a return’s difference undoes its sale’s', () => {
  const line = { qty: 1, unitPrice: 405, ratePct: 8, rounding: 'floor', amount: 405 };
  const final = { price: 400, ratePct: 10 };
  assert.deepEqual(differenceFrom(final, line), { priceDifference: 5, taxDifference: -6 });
  assert.deepEqual(differenceFrom(final, { ...line, qty: -1, amount: -405 }), {
    priceDifference: -5,
    taxDifference: 6,
  });
});
