// What the register works out so that an unknown code costs only its price's digits and one tap.
import { z } from 'zod';
import { isValidGtin } from './codes.js';
import * as field from './fields.js';

const NAMED_CHARACTERS = 40;
const NAMED_DIGITS = 4;
const FAR_FACTOR = 2;

/** The leading digits that may name a code's maker, longest first. In-store codes have none. */
export function makerPrefixes(code) {
  if (!isValidGtin(code) || /^(02|2)/.test(code)) return [];
  const lengths = { 8: [6], 13: [9, 7] }[code.length] ?? [];
  return lengths.map((length) => code.slice(0, length));
}

/** A receipt must say what was sold, so the name that needs no typing starts with the department's. */
export function defaultName(departmentName, code) {
  const head = Array.from(departmentName).slice(0, NAMED_CHARACTERS).join('');
  return `${head} ${/^\d{8,}$/.test(code) ? code.slice(-NAMED_DIGITS) : code}`;
}

/** `usual` is a department's `{low, high}` prices, or null while it has too few products to tell. */
export const isFarFromUsual = (price, usual) =>
  Boolean(usual) && (price > usual.high * FAR_FACTOR || price * FAR_FACTOR < usual.low);

export const termsSchema = z.object({ name: field.name, price: field.yen, deptId: field.id });

/** A store takes up another store's provisional product, or corrects what it entered for one. */
export const proposalSchema = termsSchema.extend({
  id: field.id,
  kind: z.enum(['confirmed', 'corrected']),
  ...field.queuedBy,
});

export const TERMS = ['name', 'price', 'deptId'];

export const haveSameTerms = (one, other) => TERMS.every((term) => one[term] === other[term]);

/** What this store sells a product on. */
export function storeTerms(product) {
  const { name, price, deptId } = (product.status === 'provisional' && product.proposal) || product;
  return { name, price, deptId };
}

/** One cashier's guess must not become another store's price unseen. */
export const needsPriceCheck = (product) => product.status === 'provisional' && !product.proposal;
