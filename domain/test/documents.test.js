import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countSheet } from '../src/documents/countSheet.js';
import { asReissue } from '../src/documents/parts.js';
import { formalReceipt, receipt, returnReceipt } from '../src/documents/receipts.js';
import { plainText } from '../src/documents/rows.js';
import { priceReturn } from '../src/refunds.js';
import { expectedCash, summariseTill } from '../src/tillSummary.js';
import { CONTEXT, HEADING, item, paidSale } from './paperSupport.js';

const says = (document, ...passages) =>
  passages.forEach((passage) => assert.ok(plainText(document).includes(passage), `${passage}\n${plainText(document)}`));

const mixedSale = paidSale([item('雑貨', 3300, 10), item('牛肉', 2160, 8)], { discount: 1000, tendered: 5000 });

function cashReturn(original, lines) {
  const refund = priceReturn(original, [0, 0], lines);
  const { total, taxTotal } = refund;
  const tenders = [{ type: 'cash', amount: total, changeGiven: 0 }];
  const record = { ...HEADING, kind: 'return', receiptNo: 'RAB23CD-000020', lines, total, taxTotal, tenders };
  return { record, original, refund };
}

test('a receipt has everything a qualified simplified invoice needs', () => {
  const paper = receipt(mixedSale, CONTEXT);
  says(
    paper,
    'さくらマート',
    '登録番号 T1234567890123',
    '2027/01/06 08:30',
    '雑貨 ¥3,300\n牛肉※ ¥2,160',
    '※は軽減税率',
  );
  says(paper, '合計 ¥4,460\n10%対象 ¥2,696\n内消費税等 ¥245\n8%対象 ¥1,764\n内消費税等 ¥130', 'お釣り ¥540');
  assert.deepEqual(paper.rows.at(-1), { type: 'barcode', symbology: 'code128', value: 'RAB23CD-000012' });
  assert.deepEqual(JSON.parse(JSON.stringify(paper)), paper);
});

test('a tax-exclusive receipt adds the tax once, in either language', () => {
  const sale = paidSale(Array(3).fill(item('Pen', 105, 10)), { taxMode: 'exclusive' });
  says(receipt(sale, { ...CONTEXT, language: 'en' }), 'Subtotal ¥315\nConsumption tax ¥31\nTotal ¥346');
});

test('the revenue stamp starts at ¥50,000 in cash before tax, and a card receipt says card instead', () => {
  const paperFor = (price, type) => plainText(receipt(paidSale([item('時計', price, 10)], { type }), CONTEXT));
  assert.match(paperFor(54_999, 'cash'), /収入印紙/);
  assert.doesNotMatch(paperFor(54_998, 'cash'), /収入印紙|カード/);
  assert.doesNotMatch(paperFor(110_000, 'card'), /収入印紙/);
  assert.match(paperFor(110_000, 'card'), /クレジットカードでのお支払い/);
});

test('a formal receipt adds the addressee and purpose, and only a reissue is marked', () => {
  const paper = formalReceipt(mixedSale, { addressee: '山田商事', purpose: '文具代' }, CONTEXT);
  says(paper, '山田商事 様\n¥4,460-\n但し 文具代 として', 'T1234567890123', '8%対象 ¥1,764');
  assert.doesNotMatch(plainText(paper), /再発行/);
  assert.match(plainText(asReissue(paper)), /^【再発行】/);
});

test('a return receipt names the original sale and refunds what was paid', () => {
  const entry = cashReturn(mixedSale, [{ lineIndex: 1, qty: 1 }]);
  const paper = returnReceipt(entry.record, entry, CONTEXT);
  says(
    paper,
    'お買上日 2027/01/06 08:30\n元レシート RAB23CD-000012',
    '返金合計 ¥1,764\n8%対象 ¥1,764\n内消費税等 ¥130',
  );
});

test('expected cash is net of change and refunds, and leaves out card sales', () => {
  const cashSale = paidSale([item('緑茶', 440, 8), item('雑貨', 800, 10)], { tendered: 10_000 });
  const summary = summariseTill([
    { record: { kind: 'float', amount: 20_000 } },
    { record: { kind: 'float', amount: 30_000 } },
    { record: cashSale },
    cashReturn(cashSale, [{ lineIndex: 0, qty: 1 }]),
    { record: paidSale([item('雑貨', 2000, 10)], { type: 'card' }) },
    { record: { kind: 'change', denominations: { 1000: 1, 100: -10 } } },
  ]);
  assert.equal(expectedCash(summary), 30_800);
  const count = { kind: 'settle', summary, expected: 30_800, counted: 30_000, denominations: { 10_000: 3 } };
  const paper = countSheet({ ...HEADING, ...count }, CONTEXT);
  says(paper, '売上 2件 ¥3,240\n返品 1件 -¥440\n純売上 ¥2,800\n10%対象 ¥2,800\n内消費税等 ¥253\n8%対象 ¥0');
  says(paper, 'カード売上 ¥2,000', '¥10,000 × 3 ¥30,000\n現金過不足 -¥800');
});

test('pay-ins and pay-outs count toward expected cash, on the default float when none was entered', () => {
  const moves = [{ record: { kind: 'payIn', amount: 5000 } }, { record: { kind: 'payOut', amount: 1200 } }];
  assert.equal(expectedCash(summariseTill(moves, 30_000)), 33_800);
});
