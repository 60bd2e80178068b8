// Prices and tax rates change on a date. Registers hold the future changes, and so apply them offline.
import { maxBy, sortBy } from 'es-toolkit';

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

export const pendingChanges = (changes, date) => changes.filter((change) => change.startsOn > date);

export const withoutChangeOn = (changes, startsOn) => changes.filter((change) => change.startsOn !== startsOn);

/** A date has one change, so a second replaces the first. */
export const withChange = (changes, change) =>
  sortBy([...withoutChangeOn(changes, change.startsOn), change], ['startsOn']);

/** The product with the changes that have begun by `date` folded into its price. */
export const settlePrices = (product, date) => ({
  ...product,
  price: chainPriceOn(product, date),
  priceChanges: pendingChanges(product.priceChanges, date),
});
