// Prices and tax rates change on a date. Registers hold the future changes, and so apply them offline.
import { maxBy } from 'es-toolkit';

/** The latest of `changes` that has started by `date`. */
export const changeInForce = (changes = [], date) =>
  maxBy(
    changes.filter((change) => change.startsOn <= date),
    (change) => Date.parse(change.startsOn),
  );

export const ratePctOn = (taxRate, date) => changeInForce(taxRate.changes, date)?.ratePct ?? taxRate.ratePct;

export const chainPriceOn = (product, date) => changeInForce(product.priceChanges, date)?.price ?? product.price;

/** A store's override wins over the chain's price. A change to a null price ends the override. */
export const priceOn = (product, date) =>
  changeInForce(product.storePriceChanges, date)?.price ?? chainPriceOn(product, date);
