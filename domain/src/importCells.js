// Each reader turns one cell, as people and spreadsheets write it, into a value, or throws a CellProblem.
import * as field from './fields.js';
import { LIMITS } from './limits.js';

/** Not an Error: a file can hold half a million of them, and their stacks would tell nothing. */
export class CellProblem {
  constructor(code, limit) {
    Object.assign(this, { code, limit });
  }
}

const WHOLE_NUMBER = /^(-?(?:\d+|\d{1,3}(?:,\d{3})+))(?:[.,]00?)?$/;
const ROUNDED_BY_SPREADSHEET = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;
const LONG_NUMBER = /^(?:\d{8,}|\d{1,3}(?:,\d{3}){3,})(?:\.0+)?$/;
const MARKED_AS_TEXT = /^'(\d.*)$|^="(.*)"$/s;

export function checked(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const [{ code, origin, maximum }] = error.issues;
  if (code !== 'too_big') throw new CellProblem('invalid');
  throw new CellProblem(origin === 'string' ? 'too_long' : 'too_large', maximum);
}

/** Takes off the apostrophe that an export puts before text that looks like a formula. */
export const readText = (cell) => cell.replace(/^'(?=[=+\-@＝＋－＠])/, '');

export const readName = (cell) => checked(field.name, readText(cell).replace(/\s*[\n\t]\s*/g, ' '));

/** A code, or other digits that are not an amount. */
export function readIdentifier(cell) {
  const marked = cell.match(MARKED_AS_TEXT);
  if (marked) return marked[1] ?? marked[2];
  if (ROUNDED_BY_SPREADSHEET.test(cell.normalize('NFKC'))) throw new CellProblem('rounded_code');
  return LONG_NUMBER.test(cell) ? cell.replace(/,|\.0+$/g, '') : readText(cell);
}

export const readProductCode = (cell) => checked(field.productCode, readIdentifier(cell));

/** `1.280` could mean either of two numbers, so it is refused. Shift_JIS has a backslash for the yen sign. */
export function readWhole(cell) {
  const bare = cell
    .normalize('NFKC')
    .replace(/(?<=\d) (?=\d{3}\b)/g, ',')
    .replace(/^[−▲△]/, '-')
    .replace(/^(-?)(?:'|\+|[¥\\]|JPY) ?| ?(?:[円個点時¥]|JPY)$/gi, '$1');
  const digits = bare.match(WHOLE_NUMBER)?.[1];
  if (!digits) throw new CellProblem('not_whole');
  const value = Number(digits.replaceAll(',', '')) || 0;
  if (Math.abs(value) > LIMITS.yen) throw new CellProblem('too_large', LIMITS.yen);
  return value;
}

export function readYen(cell) {
  const yen = readWhole(cell);
  if (yen < 0) throw new CellProblem('negative');
  return yen;
}

/** `choices` pairs each value with the words for it. */
export const readChoice = (choices) => (cell) => {
  const word = cell.normalize('NFKC').toLowerCase();
  const choice = choices.find(([, words]) => words.split(' ').includes(word));
  if (!choice) throw new CellProblem('invalid');
  return choice[0];
};
