import { checkDigit, isValidGtin } from './codes.js';

/** Scales and label printers usually start from 20, so the product's own codes start from the other end. */
const PREFIXES = ['29', '28', '27', '26', '25', '24', '23', '22', '21', '20'];

const withCheckDigit = (digits) => digits + checkDigit(digits);

/** The prefix under which codes are issued: one that no price label uses. */
export const issuingPrefix = (layouts) =>
  PREFIXES.find((prefix) => !layouts.some((layout) => layout.prefix === prefix));

export const inStoreJan = (prefix, serial) => withCheckDigit(prefix + String(serial).padStart(10, '0'));

/** The code that a scale prints for an item at a price. */
export const priceLabelCode = ({ prefix, itemDigits }, item, price) =>
  withCheckDigit(prefix + item + String(price).padStart(10 - itemDigits, '0'));

export const isJan = (code) => isValidGtin(code) && (code.length === 8 || code.length === 13);
