import { centred, code128, cut, documentOf, jan } from './documents/rows.js';
import { isJan } from './inStoreCodes.js';
import { formatYen } from './money.js';
import { taxOf, withTax } from './pricing.js';
import { productItem } from './sellingTerms.js';

const WORDING = {
  ja: { withTax: (price) => `税込 ${price}`, labels: (name) => `ラベル ${name}` },
  en: { withTax: (price) => `${price} incl. tax`, labels: (name) => `Labels: ${name}` },
};

/** A label for a product that has a code: what one unit costs in this store on `date`, with tax. */
export function labelOf(product, masters, date, language) {
  const item = productItem(product, masters, date);
  const { taxMode } = masters.store;
  const price = withTax(item.unitPrice, taxOf(item.unitPrice, item, taxMode), taxMode);
  const janCode = product.codes.find(isJan);
  return {
    name: item.name,
    priceText: WORDING[language].withTax(formatYen(price)),
    barcode: janCode ? jan(janCode) : code128(product.codes[0]),
    language,
  };
}

/** Labels for the receipt printer, cut apart. */
export function labelStrip({ name, priceText, barcode, language }, copies) {
  const rows = [centred(name, { bold: true }), centred(priceText, { bold: true, large: true }), barcode];
  return documentOf(
    { key: `labels:${barcode.value}`, name: WORDING[language].labels(name), language },
    Array.from({ length: copies }, (_, index) => [index > 0 && cut(), rows]),
  );
}
