import { toInstant, wallClock } from '@pos/domain/days';
import { settlePrices } from '@pos/domain/schedules';
import { searchText } from '@pos/domain/searchText';

export const fromRow = ({ search, seq, codes, priceChanges, attrIds, ...columns }) => ({
  ...columns,
  codes: JSON.parse(codes),
  priceChanges: JSON.parse(priceChanges),
  attrIds: JSON.parse(attrIds),
});

export const toRow = ({ codes, priceChanges, attrIds, ...columns }, seq) => ({
  ...columns,
  seq,
  search: searchText(columns.name),
  codes: JSON.stringify(codes),
  priceChanges: JSON.stringify(priceChanges),
  attrIds: JSON.stringify(attrIds),
});

/** A product with nothing filled in but who made it, where and when. Its first code is the main one. */
export const blankProduct = (id, { employeeId = null, storeId = null }, createdAt) => ({
  id,
  codes: [],
  taxRateId: null,
  priceChanges: [],
  cost: null,
  attrIds: [],
  purchaseCategoryId: null,
  status: 'active',
  mergedInto: null,
  createdBy: employeeId,
  createdStoreId: storeId,
  createdAt,
  version: 1,
});

/** The calendar date in a store, such as the actor's, which decides the price in force. */
export const todayFor = ({ directory, now }, { storeId }) =>
  wallClock(now(), directory.get('stores', storeId).timeZone).date;

/** A product as the API shows it: today's chain price, and its cost only to those who may see it. */
export function presentProduct(services, actor, { cost, ...product }) {
  return {
    ...settlePrices(product, todayFor(services, actor)),
    code: product.codes[0] ?? null,
    createdAt: toInstant(product.createdAt),
    ...(actor.tokenKind === 'staff' && actor.can('cost.view') && { cost }),
  };
}
