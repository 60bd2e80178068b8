import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { priceSale } from '../src/pricing.js';
import { exceedsSale, priceReturn, saleStatus } from '../src/refunds.js';
import { anySale, line, sale, SEEDED } from './support.js';

const threeUnits = sale([line(500, 10, { qty: 3 })], 100);

test('units returned one at a time are rounded cumulatively', () => {
  const refunds = [0, 1, 2].map((returned) => priceReturn(threeUnits, [returned], [{ lineIndex: 0, qty: 1 }]).total);
  assert.deepEqual(refunds, [466, 467, 467]);
});

test('a return cannot exceed what is left', () => {
  assert.equal(exceedsSale(threeUnits, [2], [{ lineIndex: 0, qty: 1 }]), false);
  assert.equal(exceedsSale(threeUnits, [2], [{ lineIndex: 0, qty: 2 }]), true);
  assert.deepEqual(
    [0, 2, 3].map((qty) => saleStatus(threeUnits, [qty])),
    ['completed', 'partiallyReturned', 'returned'],
  );
});

test('returning everything in any order gives back exactly the total and the tax', () => {
  const saleAndOrder = anySale.chain((terms) => {
    const units = terms.lines.flatMap((each, index) => Array(each.qty).fill(index));
    return fc.tuple(fc.constant(terms), fc.shuffledSubarray(units, { minLength: units.length }));
  });
  fc.assert(
    fc.property(saleAndOrder, ([terms, order]) => {
      const returned = terms.lines.map(() => 0);
      const refunded = { total: 0, taxTotal: 0 };
      for (const lineIndex of order) {
        const refund = priceReturn(terms, returned, [{ lineIndex, qty: 1 }]);
        refunded.total += refund.total;
        refunded.taxTotal += refund.taxTotal;
        returned[lineIndex] += 1;
      }
      const { total, taxTotal } = priceSale(terms);
      assert.deepEqual(refunded, { total, taxTotal });
    }),
    SEEDED,
  );
});
