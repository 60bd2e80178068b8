// A4 label paper of 24: three across and eight down, each 70 by 33.9 mm.
import { chunk, escape } from 'es-toolkit';
import { barsOf } from '../documents/bars';

export const LABELS_PER_PAGE = 24;
export const A4_POINTS = { width: 595, height: 842 };

const MODULE_MM = { standard: 0.33, finest: 0.2 };
const WIDEST_BARS_MM = 58;

const STYLE = `
  @page { size: A4; margin: 0 }
  body { margin: 0; font-family: sans-serif; color: #000 }
  section { display: grid; grid-template-columns: repeat(3, 70mm); grid-auto-rows: 33.9mm; padding-top: 12.9mm }
  section + section { break-before: page }
  figure { margin: 0; padding: 0 5mm; min-width: 0; display: flex; flex-direction: column; align-items: center; justify-content: center }
  p { margin: 0; max-width: 100%; font-size: 9pt; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  strong { font-size: 13pt }`;

/** Bars too fine to scan are left out, and the code's text stands alone. */
function barsHtml(barcode) {
  const { path, width } = barsOf(barcode);
  const widthMm = Math.min(width * MODULE_MM.standard, WIDEST_BARS_MM);
  if (!path || widthMm < width * MODULE_MM.finest) return '';
  const size = `width="${widthMm}mm" height="11mm" viewBox="0 0 ${width} 1" preserveAspectRatio="none"`;
  return `<svg ${size}><path d="${path}"/></svg>`;
}

/** The page for the system's print dialog. */
export function labelPages({ name, priceText, barcode, language }, copies) {
  const label = `<figure><p>${escape(name)}</p><strong>${escape(priceText)}</strong>${barsHtml(barcode)}<p>${escape(barcode.value)}</p></figure>`;
  const pages = chunk(Array(copies).fill(label), LABELS_PER_PAGE).map((page) => `<section>${page.join('')}</section>`);
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><style>${STYLE}</style>${pages.join('')}</html>`;
}
