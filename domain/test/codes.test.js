import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkDigit, classifyCode, normaliseCode } from '../src/codes.js';
import { SEEDED } from './support.js';

test('every spelling of a JAN is one code', () => {
  const spellings = [
    '４９０１２３４５６７８９４',
    ']E04901234567894',
    ']C10104901234567894',
    '(01)04901234567894(17)270131',
    '0104901234567894',
    '04901234567894',
    ' 4 901234-567894\r\n',
  ];
  assert.deepEqual(new Set(spellings.map(normaliseCode)), new Set(['4901234567894']));
});

test('a UPC-A, its 13-digit form and its 14-digit form are one code', () => {
  for (const spelt of ['012345678905', '0012345678905', '00012345678905']) {
    assert.equal(normaliseCode(spelt), '0012345678905');
  }
});

test('codes outside GS1 keep their hyphens and leading zeros', () => {
  assert.deepEqual(['Ａ－１００', '00123', 'P040101001'].map(normaliseCode), ['A-100', '00123', 'P040101001']);
});

test('scans that are not products say what they are', () => {
  const kinds = {
    4901234567895: 'misread',
    1920093008006: 'bookPrice',
    'R7K2MQ4-000012': 'receipt',
    'SLIP-7K2MQ4': 'slip',
    'https://example.com/a': 'url',
    ' ': 'invalid',
    ['A'.repeat(65)]: 'invalid',
    ['A'.repeat(64)]: 'product',
    49123456: 'product',
  };
  for (const [spelt, kind] of Object.entries(kinds)) assert.equal(classifyCode(spelt).kind, kind, spelt);
});

test('an in-store label carries a price only under a layout', () => {
  const layouts = [{ prefix: '21', itemDigits: 6, priceDigits: 4 }];
  assert.deepEqual(classifyCode('2112002515005', layouts), { kind: 'priced', code: '120025', price: 1500 });
  assert.deepEqual(classifyCode('2112002515005'), { kind: 'product', code: '2112002515005' });
});

test('any text can be classified, and normalising twice changes nothing', () => {
  const piece = fc.oneof(
    fc.constantFrom(']C1', ']E0', '(01)', '01', '00', '-', 'ー', ' ', '\x1d', '４', '04901234567894', '012345678905'),
    fc.stringMatching(/^\d{1,14}$/),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 5 }), (pieces) => {
      const { code } = classifyCode(pieces.join(''));
      assert.equal(normaliseCode(code), code);
    }),
    { ...SEEDED, numRuns: 20_000 },
  );
});

test('any one wrong digit in a JAN is a misread', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^49\d{10}$/), fc.nat(12), fc.integer({ min: 1, max: 9 }), (body, position, slip) => {
      const digits = [...body, checkDigit(body)];
      digits[position] = (Number(digits[position]) + slip) % 10;
      assert.equal(classifyCode(digits.join('')).kind, 'misread');
    }),
    SEEDED,
  );
});
