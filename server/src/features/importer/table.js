import { recogniseHeaders } from '@pos/domain/importColumns';
import { LIMITS } from '@pos/domain/limits';
import { malformed, overLimit, Refusal } from '@pos/domain/refusal';
import Encoding from 'encoding-japanese';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/universal';

const ROWS_BEFORE_HEADER = 30;
const MOST_COLUMNS = 500;
const UNPACKED_MEGABYTES = 300;
const LARGEST_EXACT_IN_EXCEL = 1e15;
const [XLSX_START, XLS_START] = ['504b0304', 'd0cf11e0'];

export const unreadable = () =>
  malformed('unreadable_file', 'This file cannot be read. Save it as CSV, or as xlsx without a password.');
const tooManyRows = () => overLimit('rows an import', LIMITS.importRows);

/** The header is the first row with the most headers that we know or, failing any, with the most cells. */
function findHeader(rows, columns) {
  return maxBy(rows.slice(0, ROWS_BEFORE_HEADER), ({ cells }) => {
    const { mapping, ambiguous } = recogniseHeaders(columns, cells.slice(0, MOST_COLUMNS));
    return (Object.keys(mapping).length + ambiguous.length) * MOST_COLUMNS + cells.filter(Boolean).length;
  });
}

function keepRow(rows, row) {
  if (row.cells.some(Boolean) && rows.push(row) > LIMITS.importRows + ROWS_BEFORE_HEADER) throw tooManyRows();
}

/** The separator is the header line's. Titles above it, and commas in amounts below, would mislead a wider look. */
function separatorOf(text, columns) {
  const lines = text.trimStart().split(/\n+/, ROWS_BEFORE_HEADER);
  const parsed = lines.map((line) => Papa.parse(line)).map(({ data, meta }) => ({ ...meta, cells: data[0] ?? [] }));
  return findHeader(parsed, columns).delimiter;
}

function csvRows(bytes, columns) {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' })
    .replace(/^\uFEFF+|\x1A\s*$/g, '')
    .replace(/\r*\n|\r/g, '\n');
  const rows = [];
  let line = 1;
  Papa.parse(text, {
    delimiter: separatorOf(text, columns),
    newline: '\n',
    step({ data, errors }) {
      keepRow(rows, { line, cells: data.map((cell) => cell.trim()), hasBadQuotes: errors.length > 0 });
      line += data.reduce((lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines), 1);
    },
  });
  return rows;
}

/** Reads only the archive's index. No part is later unpacked past the size that it declares there. */
function refuseBomb(bytes) {
  let unpackedBytes = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (unpackedBytes += originalSize) });
  if (unpackedBytes > UNPACKED_MEGABYTES * 2 ** 20) throw overLimit('MB for a workbook unpacked', UNPACKED_MEGABYTES);
}

function cellText(value) {
  if (typeof value !== 'number') return String(value ?? '').replace(/\r\n?/g, '\n');
  // Excel keeps 15 digits. A formula's result can stray in the 16th, and a longer code has already lost its end.
  return Math.abs(value) < LARGEST_EXACT_IN_EXCEL ? String(Number(value.toPrecision(15))) : value.toExponential();
}

async function xlsxRows(bytes) {
  refuseBomb(bytes);
  const rows = [];
  (await readSheet(bytes)).forEach((cells, index) => keepRow(rows, { line: index + 1, cells: cells.map(cellText) }));
  return rows;
}

async function filledRows(bytes, columns) {
  const start = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (start === XLS_START) throw unreadable();
  try {
    return start === XLSX_START ? await xlsxRows(bytes) : csvRows(bytes, columns);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

/** A CSV file or a workbook's first sheet, as its `header` and the `rows` below. Each is `{line, cells}`. */
export async function readTable(bytes, columns) {
  const all = bytes.length > 0 ? await filledRows(bytes, columns) : [];
  if (all.length === 0) throw malformed('empty_file', 'This file is empty.');
  const header = findHeader(all, columns);
  if (header.cells.length > MOST_COLUMNS) throw overLimit('columns an import', MOST_COLUMNS);
  if (header.cells.some((cell) => /[\0-\x08]/.test(cell))) throw unreadable();
  const rows = all.slice(all.indexOf(header) + 1);
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  return { header, rows };
}
