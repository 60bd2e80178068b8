import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
// Papa's own pattern misses a formula that spans lines, and those in full-width signs, which Japanese Excel runs.
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/**
 * A code as a cell that a spreadsheet keeps as text, leading zeros included. It gains a leading apostrophe,
 * as a formula does, which the importer takes off again.
 */
export const codeCell = (code) => (/^\d/.test(code ?? '') ? `'${code}` : code);

/** More rows for a file that `toCsv` began. */
export const csvLines = (rows) => (rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '');

/** Rows of cells as a file that Japanese Excel opens with its text intact. Pass amounts as numbers. */
export const toCsv = (rows) => BYTE_ORDER_MARK + csvLines(rows);
