import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyCode, isValidGtin } from '../src/codes.js';
import { inStoreJan, priceLabelCode } from '../src/inStoreCodes.js';
import { labelOf, labelStrip } from '../src/labels.js';

const masters = (taxMode) => ({
  store: { taxMode },
  departments: [{ id: 'food', taxRateId: 'reduced' }],
  taxRates: [{ id: 'reduced', ratePct: 8, rounding: 'floor', changes: [{ startsOn: '2027-04-01', ratePct: 1 }] }],
});
const tea = { name: '緑茶', price: 375, deptId: 'food', codes: ['A-100', '4901234567894'] };
const label = (product, taxMode, date = '2027-03-31') => labelOf(product, masters(taxMode), date, 'ja');

test("a label shows the day's price in this store, with tax", () => {
  assert.equal(label(tea, 'inclusive').priceText, '税込 ¥375');
  assert.equal(label(tea, 'exclusive').priceText, '税込 ¥405');
  assert.equal(label(tea, 'exclusive', '2027-04-01').priceText, '税込 ¥378');
  const cheaper = { ...tea, storePriceChanges: [{ startsOn: '2027-01-01', price: 300 }] };
  assert.equal(label(cheaper, 'exclusive').priceText, '税込 ¥324');
});

test('a label carries a JAN when the product has one, and labels are cut apart', () => {
  assert.deepEqual(label(tea, 'inclusive').barcode, { type: 'barcode', symbology: 'jan', value: '4901234567894' });
  const { rows } = labelStrip(label({ ...tea, codes: ['A-100'] }, 'inclusive'), 2);
  assert.deepEqual(
    rows.filter((row) => row.type !== 'text').map((row) => row.symbology ?? row.type),
    ['code128', 'cut', 'code128'],
  );
});

test("every layout's example reads back as its item and price, and issued codes are valid", () => {
  for (const [itemDigits, priceDigits] of [
    [4, 4],
    [4, 5],
    [4, 6],
    [5, 4],
    [5, 5],
    [6, 4],
  ]) {
    for (const prefix of ['02', '21']) {
      const [layout, item] = [{ prefix, itemDigits, priceDigits }, '120025'.slice(0, itemDigits)];
      assert.deepEqual(classifyCode(priceLabelCode(layout, item, 1500), [layout]), {
        kind: 'priced',
        code: item,
        price: 1500,
      });
    }
  }
  assert.equal(inStoreJan('29', 1), '2900000000018');
  assert.ok(isValidGtin(inStoreJan('20', 9_999_999_999)));
});
