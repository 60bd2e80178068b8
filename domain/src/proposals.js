// A proposal is what one store entered for a provisional product. Its `kind` is `registered`, `labelled` (registered
// from a label that carries its own price), `confirmed` or `corrected`. None is ever changed or deleted.
import { uniq } from 'es-toolkit';
import { taxOf } from './pricing.js';

/** Marks as `replaced` each proposal that its store went on to correct. They must be in order of arrival. */
export const markReplaced = (proposals) =>
  proposals.map((proposal, index) => ({
    ...proposal,
    replaced: proposals.some(
      (later, position) => position > index && later.kind === 'corrected' && later.storeId === proposal.storeId,
    ),
  }));

/** Such goods have a different price on every label. */
export const isPricedByLabel = (proposals) => proposals.some(({ kind }) => kind === 'labelled');

/** The prices and tax rates that the stores stand by, lowest first. More than one of either is a disagreement. */
export function standingTerms(proposals) {
  const standing = proposals.filter(({ replaced }) => !replaced);
  const valuesOf = (term) => uniq(standing.map((proposal) => proposal[term])).sort((a, b) => a - b);
  const [prices, ratePcts] = [valuesOf('price'), valuesOf('ratePct')];
  const disagrees = { price: prices.length > 1 && !isPricedByLabel(proposals), tax: ratePcts.length > 1 };
  return { prices, ratePcts, disagrees };
}

function taxWithin(amount, ratePct, rounding) {
  const tax = taxOf(Math.abs(amount), { ratePct, rounding }, 'inclusive');
  return amount < 0 ? 0 - tax : tax;
}

/**
 * How a line differs from the final terms, as rung minus final: in its list price, and in the tax within the money
 * that was taken. A return's `qty` and `amount` are negative.
 */
export function differenceFrom(final, { qty, unitPrice, ratePct, rounding, amount }) {
  return {
    priceDifference: qty * unitPrice - qty * final.price,
    taxDifference: taxWithin(amount, ratePct, rounding) - taxWithin(amount, final.ratePct, rounding),
  };
}
