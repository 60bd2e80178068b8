// Without I, L, O, U, 0 and 1, which people misread.
const READABLE = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code that people can read out and type, from random bytes. */
export const readableCode = (randomBytes) =>
  Array.from(randomBytes, (byte) => READABLE[byte % READABLE.length]).join('');

export const PREFIX_RANDOM_BYTES = 6;
export const receiptPrefixFrom = (randomBytes) => `R${readableCode(randomBytes)}`;

export const formatReceiptNo = (prefix, number) => `${prefix}-${String(number).padStart(6, '0')}`;

export const isReceiptNo = (code) => /^R[2-9A-Z]{6}-\d{6,9}$/.test(code);

/** `number` is 0 when the text does not end in one. */
export function splitReceiptNo(receiptNo) {
  const [, prefix, digits] = receiptNo.match(/^(.*)-(\d{1,9})$/) ?? [];
  return { prefix: prefix ?? receiptNo, number: Number(digits ?? 0) };
}
