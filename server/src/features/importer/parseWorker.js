import { CellProblem } from '@pos/domain/importCells';
import { IMPORT_COLUMNS, recogniseHeaders } from '@pos/domain/importColumns';
import { Refusal } from '@pos/domain/refusal';
import { chunk, mapValues, omit, pickBy } from 'es-toolkit';
import { noteProblem } from './problems.js';
import { READERS } from './readers.js';
import { readTable } from './table.js';

const ROWS_PER_BATCH = 400;
const SAMPLE_ROWS = 5;

function mapColumns(report, columns, header, chosen, alsoNeeded) {
  const found = chosen ? { mapping: chosen, ambiguous: [] } : recogniseHeaders(columns, header.cells);
  const mapping = pickBy(found.mapping, (index, field) => Object.hasOwn(columns, field) && index < header.cells.length);
  for (const [field, { needed }] of Object.entries(columns)) {
    const note = (code) => noteProblem(report, { row: header.line, code, field });
    if (found.ambiguous.includes(field)) note('ambiguous_column');
    else if ((needed || alsoNeeded.includes(field)) && !(field in mapping)) note('missing_column');
  }
  return mapping;
}

/** A row's values, or null if it has a problem. An empty optional cell is left out, and so changes nothing. */
function readRow(report, { line, cells }, mapping, reader) {
  const item = { row: line };
  const problemsBefore = report.errorCount;
  for (const [field, index] of Object.entries(mapping)) {
    const value = cells[index];
    try {
      if (value) item[field] = reader.cells[field](value);
      else if (!reader.optional.includes(field)) throw new CellProblem('required');
    } catch (problem) {
      if (!(problem instanceof CellProblem)) throw problem;
      noteProblem(report, { row: line, field, value, ...problem });
    }
  }
  return report.errorCount === problemsBefore ? item : null;
}

/** An unquoted 1,280 shifts every later cell, so a row that is wider than the others is never read. */
function shapeProblem({ cells, hasBadQuotes }, header, usualWidth) {
  if (hasBadQuotes) return 'bad_quotes';
  const spills = cells.length > usualWidth || cells.slice(header.cells.length).some(Boolean);
  return spills ? 'extra_cells' : null;
}

function readRows(report, { header, rows }, mapping, reader) {
  const narrowest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const usualWidth = Math.max(header.cells.length, narrowest);
  return rows.flatMap((row) => {
    const code = shapeProblem(row, header, usualWidth);
    if (code) noteProblem(report, { row: row.line, code });
    return (!code && readRow(report, row, mapping, reader)) || [];
  });
}

async function parse({ kind, bytes, mapping: chosen, names, hidden = [], alsoNeeded = [] }) {
  const columns = omit(IMPORT_COLUMNS[kind], hidden);
  const table = await readTable(bytes, columns);
  const report = { rowCount: table.rows.length, errors: [], errorCount: 0, headers: table.header.cells };
  report.fields = Object.keys(columns);
  report.mapping = mapColumns(report, columns, table.header, chosen, alsoNeeded);
  report.sample = table.rows
    .slice(0, SAMPLE_ROWS)
    .map(({ line, cells }) => ({ row: line, ...mapValues(report.mapping, (index) => cells[index] ?? '') }));
  const items = report.errorCount > 0 ? [] : readRows(report, table, report.mapping, READERS[kind](names));
  // Text crosses to the main thread at once, where half a million objects would hold it up.
  return { report, batches: chunk(items, ROWS_PER_BATCH).map((batch) => JSON.stringify(batch)) };
}

/** A Refusal would lose its class on the way out of the worker, so it is returned as data. */
export default (task) =>
  parse(task).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  });
