const MOST_LISTED = 1000;
const LONGEST_QUOTE = 80;

const REASONS = {
  missing_column: () => 'no column has this header. Rename a column, or map one to it.',
  ambiguous_column: () => 'two columns have this header. Remove one, or map the right one.',
  bad_quotes: () => 'A quotation mark is not closed, or has text after it.',
  extra_cells: () => 'This row has more cells than the header. Put quotes around a value that has a comma.',
  required: () => 'must not be empty.',
  needed_for_new: () => 'a new product needs this.',
  invalid: () => 'is not valid.',
  too_long: ({ limit }) => `is longer than the limit of ${limit} characters.`,
  too_large: ({ limit }) => `is over the limit of ${limit.toLocaleString('en')}.`,
  not_whole: () => 'is not a whole number. Write it like 1280 or 1,280.',
  negative: () => 'must not be negative.',
  rounded_code: () => 'was rounded by a spreadsheet. Format the column as text, and enter the code again.',
  repeated: ({ otherRow }) => `repeats row ${otherRow}.`,
  unknown_department: () => 'is not a department. Add it first.',
  retired_department: () => 'is retired.',
  unknown_store: () => 'is not one of your stores.',
  unknown_product: () => 'is not on file. Import the products first.',
};

function describe({ value, ...problem }) {
  const quoted = value?.slice(0, LONGEST_QUOTE);
  const parts = [problem.field && `${problem.field}:`, quoted && `"${quoted}"`, REASONS[problem.code](problem)];
  return { ...problem, value: quoted, message: parts.filter(Boolean).join(' ') };
}

/** Adds `{row, code, field?, value?}` to a report. Every problem is counted, but only the first are listed. */
export function noteProblem(report, problem) {
  report.errorCount += 1;
  if (report.errors.length < MOST_LISTED) report.errors.push(describe(problem));
}
