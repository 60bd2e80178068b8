import JsBarcode from 'jsbarcode';

/** A barcode row as an SVG path one unit high and `width` modules wide. Both are empty if it cannot carry its value. */
export function barsOf({ symbology, value }) {
  const symbol = { encodings: [] };
  const format = symbology === 'jan' ? `EAN${value.length === 8 ? 8 : 13}` : 'CODE128';
  JsBarcode(symbol, value, { format, flat: true, valid: () => {} });
  const modules = symbol.encodings.map((part) => part.data).join('');
  const bars = Array.from(
    modules.matchAll(/1+/g),
    ({ 0: bar, index }) => `M${index} 0h${bar.length}v1h-${bar.length}z`,
  );
  return { path: bars.join(''), width: modules.length };
}
