// A document is `{key, name, language, rows}`, all plain JSON, so it can wait in storage and be drawn anywhere.

export const title = (value) => ({ type: 'title', text: value });

/** `style` may have `align` (`left`, `center` or `right`), `bold` and `large`. */
export const text = (value, style = {}) => ({ type: 'text', text: value, align: 'left', ...style });

export const centred = (value, style = {}) => text(value, { align: 'center', ...style });

/** The left side wraps, and the right side stays on one line. `style` may have `bold` and `large`. */
export const pair = (left, right, style = {}) => ({ type: 'pair', left, right: String(right), ...style });

export const rule = () => ({ type: 'rule' });

export const space = () => ({ type: 'space' });

/** A small frame around centred lines, for a stamp or a signature. */
export const box = (lines) => ({ type: 'box', lines });

export const code128 = (value) => ({ type: 'barcode', symbology: 'code128', value });

/** `value` is a JAN of 8 or 13 digits, with its check digit. */
export const jan = (value) => ({ type: 'barcode', symbology: 'jan', value });

/** Cuts the paper within a document, as between labels. The last cut is implied. */
export const cut = () => ({ type: 'cut' });

/** `rows` may nest, and a falsy one is left out. Two prints with the same `key` are the same paper. */
export const documentOf = ({ key, name, language }, rows) => ({
  key,
  name,
  language,
  rows: rows.flat(Infinity).filter(Boolean),
});

const PLAIN_TEXT = {
  title: (row) => row.text,
  text: (row) => row.text,
  pair: (row) => `${row.left} ${row.right}`,
  box: (row) => row.lines.join(' '),
  barcode: (row) => row.value,
};

/** What a document says, a row to a line, without its layout. */
export const plainText = ({ rows }) => rows.flatMap((row) => PLAIN_TEXT[row.type]?.(row).trim() ?? []).join('\n');
