// Draws a document's rows through receiptline, as ESC/POS bytes or as SVG.
import receiptline from 'receiptline';
import { ENCODING, printable } from './printable.js';

const PAPER = { 58: { columns: 32, printedWidthMm: 48 }, 80: { columns: 48, printedWidthMm: 72 } };
const DOTS_PER_COLUMN = 12;
const BARCODE = { width: 2, height: 64, quietZoneDots: 20 };
const BOX_COLUMNS = 14;
const FEWEST_LEFT_COLUMNS = 8;
const FULL_WIDTH = '{width:*}';

/** receiptline reads most ASCII punctuation as markup, and none of it once written as a hex escape. */
const escapeMarkup = (text) => text.replace(/[ -/:-@[-`{-~]/g, (mark) => `\\x${mark.charCodeAt(0).toString(16)}`);

const columnsOf = (text) => receiptline.commands.base.measureText(text, ENCODING);

function cell(text, { bold, large, wide }, paper) {
  const lines = text.split('\n').map((line) => escapeMarkup(printable(line, paper)));
  const size = wide ? '^^^' : large ? '^^' : '';
  return `${size}${bold ? '"' : ''}${lines.join('\\n')}`;
}

function textMarkup(row, paper) {
  const before = row.align === 'left' ? '' : ' ';
  const after = row.align === 'right' ? '' : ' ';
  return `|${before}${cell(row.text, row, paper)}${after}|`;
}

function titleMarkup({ text }, paper) {
  const wide = 2 * columnsOf(text) <= paper.columns;
  return ['', textMarkup({ text, align: 'center', bold: true, large: true, wide }, paper), ''];
}

function pairMarkup(row, paper) {
  const rightColumns = Math.max(1, columnsOf(printable(row.right, paper)));
  if (rightColumns > paper.columns - FEWEST_LEFT_COLUMNS) {
    return ['left', 'right'].map((side) => textMarkup({ ...row, text: row[side], align: side }, paper));
  }
  return [`{width:*,${rightColumns}}`, `|${cell(row.left, row, paper)} | ${cell(row.right, row, paper)}|`, FULL_WIDTH];
}

const boxMarkup = ({ lines }, paper) => [
  `{width:${BOX_COLUMNS}; border:line; align:right}`,
  ...lines.map((text) => textMarkup({ text, align: 'center' }, paper)),
  '{width:*; border:space; align:center}',
];

/** Bars that ran off the paper would not scan, so such a code is printed as text. */
function barcodeMarkup({ symbology, value }, paper) {
  const { width, height, quietZoneDots } = BARCODE;
  const bars = /^[ -~]+$/.test(value) && receiptline.barcode.generate({ data: value, type: symbology, width, height });
  const fits = bars?.length + 2 * quietZoneDots <= paper.columns * DOTS_PER_COLUMN;
  if (!fits) return textMarkup({ text: value, align: 'center' }, paper);
  return `{code:${escapeMarkup(value)}; option:${symbology},${width},${height},hri}`;
}

const MARKUP = {
  title: titleMarkup,
  text: textMarkup,
  pair: pairMarkup,
  box: boxMarkup,
  barcode: barcodeMarkup,
  rule: () => '-',
  space: () => '',
  cut: () => '=',
};

function transform(rows, paperWidthMm, command, { keepKanji }) {
  const paper = { ...PAPER[paperWidthMm], keepKanji };
  const markup = rows.flatMap((row) => MARKUP[row.type](row, paper)).join('\n');
  return receiptline.transform(markup, { cpl: paper.columns, encoding: ENCODING, spacing: true, command });
}

/** Shift_JIS text, ending with a cut and a request for the printer's status. */
export function renderEscPos({ rows }, paperWidthMm) {
  const binary = transform(rows, paperWidthMm, 'escpos', { keepKanji: false });
  return Uint8Array.from(binary, (byte) => byte.charCodeAt(0));
}

// The stock command needs `URL.createObjectURL`, which phones lack, and its page fetches a hosted font.
const svgCommand = {
  ...receiptline.commands.svg,
  open({ cpl, encoding }) {
    const layout = { svgWidth: cpl * DOTS_PER_COLUMN, lineWidth: cpl, feedMinimum: 2.5 * DOTS_PER_COLUMN };
    Object.assign(this, layout, { textEncoding: encoding, textAttributes: {}, spacing: true });
    return '';
  },
  close() {
    return receiptline.commands.svg.close.call(this).replace(/<style.*?<\/style>/, '');
  },
};

export const renderSvg = ({ rows }, paperWidthMm) => transform(rows, paperWidthMm, svgCommand, { keepKanji: true });

function splitAtCuts(rows) {
  const pages = [[]];
  for (const row of rows) {
    if (row.type === 'cut') pages.push([]);
    else pages.at(-1).push(row);
  }
  return pages.filter((page) => page.length > 0);
}

/** A page for the system's print dialog, at the paper's true size. Each row is a picture, so no page break splits one. */
export function renderHtml({ rows }, paperWidthMm) {
  const pictures = (page) => page.map((row) => renderSvg({ rows: [row] }, paperWidthMm)).join('');
  const pages = splitAtCuts(rows).map((page) => `<section>${pictures(page)}</section>`);
  const style = [
    '@page { margin: 3mm 0 }',
    'body { margin: 0 }',
    'section { padding: 2mm 0 }',
    'section + section { break-before: page }',
    `svg { display: block; margin: auto; overflow: visible; height: auto; width: ${PAPER[paperWidthMm].printedWidthMm}mm }`,
  ];
  return `<!doctype html><html lang="ja"><meta charset="utf-8"><style>${style.join('')}</style>${pages.join('')}</html>`;
}
