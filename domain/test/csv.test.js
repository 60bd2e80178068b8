import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeCell, toCsv } from '../src/csv.js';

test('no cell runs as a formula, codes stay text, and negative amounts stay numbers', () => {
  const csv = toCsv([['=1+1\nx', '＝A1', codeCell('0012345678905'), -440, '緑茶']]);
  assert.equal(csv, `\uFEFF"'=1+1\nx","'＝A1",'0012345678905,-440,緑茶\r\n`);
});
