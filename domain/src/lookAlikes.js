// Which products on file a provisional one might really be.
import { intersection, range, sumBy, uniq } from 'es-toolkit';
import { makerPrefixes } from './emergency.js';
import { searchText } from './searchText.js';

const SIMILAR_NAME = 0.4;
const SHORTEST_COMPARED_CODE = 5;
const WEIGHTS = { code: 4, name: 2, maker: 1.5, price: 1 };

/** Japanese has no spaces between words, so names are compared by their pairs of characters. */
export function characterPairs(name) {
  const characters = Array.from(searchText(name));
  if (characters.length < 2) return characters;
  return uniq(range(characters.length - 1).map((index) => characters[index] + characters[index + 1]));
}

function nameLikeness(name, other) {
  const [pairs, otherPairs] = [characterPairs(name), characterPairs(other)];
  const shared = intersection(pairs, otherPairs).length;
  // Mostly by the shorter name, since a cashier types a part of what head office does.
  const [fewer, more] = [pairs.length, otherPairs.length].sort((a, b) => a - b);
  return shared && (0.75 * shared) / fewer + (0.25 * shared) / more;
}

/** The codes that one wrong digit, or two swapped neighbours, would turn into this one. */
export function mistypings(code) {
  if (code.length < SHORTEST_COMPARED_CODE) return [];
  const variants = range(code.length).flatMap((index) => {
    const [before, here, after] = [code.slice(0, index), code[index], code.slice(index + 1)];
    const wrong = /\d/.test(here) ? range(10).map((digit) => `${before}${digit}${after}`) : [];
    return [...wrong, `${before}${after.slice(0, 1)}${here}${after.slice(1)}`];
  });
  return uniq(variants).filter((variant) => variant !== code);
}

/**
 * The likeliest of `candidates` first, each with its `reasons`: `code`, `name`, `maker` and `price`. `sought` has the
 * provisional product's `codes`, and the `names`, `prices` and `deptIds` that stores entered.
 */
export function rankLookAlikes(sought, candidates) {
  const nearCodes = new Set(sought.codes.flatMap(mistypings));
  const prefixes = sought.codes.flatMap(makerPrefixes);
  const scored = candidates.map((product) => {
    const likeness = Math.max(0, ...sought.names.map((name) => nameLikeness(name, product.name)));
    const evidence = {
      code: product.codes.some((code) => nearCodes.has(code)),
      name: likeness >= SIMILAR_NAME,
      maker: product.codes.some((code) => prefixes.some((prefix) => code.startsWith(prefix))),
      price: sought.prices.includes(product.price) && sought.deptIds.includes(product.deptId),
    };
    const reasons = Object.keys(evidence).filter((reason) => evidence[reason]);
    return { product, reasons, score: sumBy(reasons, (reason) => WEIGHTS[reason]) + 2 * likeness };
  });
  return scored
    .filter(({ reasons }) => reasons.length > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ product, reasons }) => ({ product, reasons }));
}
