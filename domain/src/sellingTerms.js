import { priceOn, ratePctOn } from './schedules.js';

const byId = (items, id) => items.find((item) => item.id === id);

function taxTerms(taxRateId, { taxRates }, date) {
  const taxRate = byId(taxRates, taxRateId);
  return { taxRateId, ratePct: ratePctOn(taxRate, date), rounding: taxRate.rounding, reduced: taxRate.reduced };
}

/** The cart item for a product on a calendar date. A provisional product sells on this store's own proposal. */
export function productItem(product, masters, date) {
  const provisional = product.status === 'provisional';
  const { name, deptId, price } = { ...product, ...(provisional && product.proposal) };
  return {
    productId: product.id,
    code: product.code,
    deptId,
    name,
    unitPrice: priceOn({ ...product, price }, date),
    provisional,
    ...taxTerms(product.taxRateId ?? byId(masters.departments, deptId).taxRateId, masters, date),
  };
}

/** The cart item for a department key: an open price that moves no stock. */
export const departmentItem = (department, unitPrice, masters, date) => ({
  productId: null,
  deptId: department.id,
  name: department.name,
  unitPrice,
  ...taxTerms(department.taxRateId, masters, date),
});
