import { LIMITS } from './limits.js';
import { isReceiptNo } from './receiptNumbers.js';

const GTIN = /^(\d{8}|\d{12,14})$/;
const AIM_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const GS1_AIM_PREFIX = /^\](C1|e0|d2|Q3)/;
const HYPHENS = /[-‐‑‒–—―−ー]/g;
const SLIP_NUMBER = /^SLIP-[0-9A-Z]+$/;

/** The GS1 check digit for the digits before it. */
export function checkDigit(digits) {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    sum += Number(digits[index]) * ((digits.length - index) % 2 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

export const isValidGtin = (code) => GTIN.test(code) && checkDigit(code.slice(0, -1)) === code.at(-1);

/** One spelling for each GTIN: 8 digits where it fits, otherwise 13, otherwise 14. */
function shortestGtin(gtin) {
  const padded = gtin.padStart(14, '0');
  if (padded.startsWith('000000')) return padded.slice(6);
  return padded.startsWith('0') ? padded.slice(1) : padded;
}

function withoutSymbology(spelt) {
  let code = spelt;
  while (AIM_PREFIX.test(code)) code = code.slice(3);
  const marked = code.match(GS1_AIM_PREFIX.test(spelt) ? /^\(?01\)?(\d{14})/ : /^\(01\)(\d{14})/);
  return marked?.[1] ?? code;
}

/** The one spelling under which a code is stored and looked up. */
export function normaliseCode(spelt) {
  const visible = spelt.normalize('NFKC').replace(/[\s\p{Cc}\p{Cf}]/gu, '');
  const bare = withoutSymbology(visible.normalize('NFKC'));
  const digits = bare.replace(HYPHENS, '');
  const code = /^\d+$/.test(digits) ? digits : bare;
  // A camera reports GS1 element strings without a prefix or brackets.
  const element = code.match(/^01(\d{14})(?:$|1[01357]|21|3\d)/)?.[1];
  if (element && isValidGtin(element)) return shortestGtin(element);
  return isValidGtin(code) ? shortestGtin(code) : code;
}

function readPricedLabel(code, layouts) {
  const layout = code.length === 13 && layouts.find(({ prefix }) => code.startsWith(prefix));
  if (!layout) return null;
  const item = code.slice(2, 2 + layout.itemDigits);
  return { kind: 'priced', code: normaliseCode(item), price: Number(code.slice(12 - layout.priceDigits, 12)) };
}

/**
 * What a scan is: `product`, `priced` (with its item part as `code`, and `price`), `misread`, `bookPrice`,
 * `receipt`, `slip`, `url` or `invalid`. A code that is on file is a product, whatever it looks like.
 */
export function classifyCode(spelt, layouts = []) {
  const code = normaliseCode(spelt);
  const as = (kind) => ({ kind, code });
  if (/^([a-z][a-z0-9+.-]*:\/\/|www\.)/i.test(code)) return as('url');
  if (code.length === 0 || code.length > LIMITS.codeLength) return as('invalid');
  if (isReceiptNo(code)) return as('receipt');
  if (SLIP_NUMBER.test(code)) return as('slip');
  if (!GTIN.test(code)) return as('product');
  if (!isValidGtin(code)) return as('misread');
  if (/^19[12]\d{10}$/.test(code)) return as('bookPrice');
  return readPricedLabel(code, layouts) ?? as('product');
}
