// Reports and the sales journal as rows of cells, for `toCsv`.
import { codeCell } from './csv.js';
import { isByLine, ratio } from './reportFigures.js';

const WORDS = {
  day: ['営業日', 'Business day'],
  week: ['週の初日', 'Week from'],
  month: ['月', 'Month'],
  weekday: ['曜日', 'Weekday'],
  hour: ['時間帯', 'Hour'],
  product: ['商品名', 'Product'],
  department: ['部門', 'Department'],
  store: ['店舗', 'Store'],
  code: ['コード', 'Code'],
  abc: ['ABC', 'ABC'],
  total: ['売上（税込）', 'Sales with tax'],
  net: ['売上（税抜）', 'Sales without tax'],
  tax: ['消費税等', 'Tax'],
  qty: ['数量', 'Quantity'],
  discount: ['値引', 'Discounts'],
  transactions: ['取引数', 'Transactions'],
  guests: ['客数', 'Customers'],
  returns: ['返品件数', 'Returns'],
  refunded: ['返品額', 'Refunded'],
  cost: ['原価', 'Cost'],
  margin: ['粗利', 'Margin'],
  uncosted: ['原価未登録の売上（税抜）', 'Sales without a cost'],
  lastYear: ['前年', 'Last year'],
  lastYearPct: ['前年比（%）', 'Year on year (%)'],
  budget: ['予算', 'Budget'],
  budgetPct: ['予算比（%）', 'Of budget (%)'],
  grandTotal: ['合計', 'Total'],
  departmentKey: ['部門キー', 'Department key'],
  weekdays: [[...'月火水木金土日'], ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']],
  time: ['日時', 'Time'],
  storeCode: ['店舗コード', 'Store code'],
  device: ['レジ', 'Register'],
  receiptNo: ['レシート番号', 'Receipt number'],
  kind: ['区分', 'Kind'],
  originalNo: ['元のレシート番号', 'Original receipt'],
  employee: ['担当者', 'Staff'],
  payment: ['支払方法', 'Payment'],
  productCode: ['商品コード', 'Product code'],
  unitPrice: ['単価', 'Unit price'],
  ratePct: ['税率（%）', 'Tax rate (%)'],
  sale: ['販売', 'Sale'],
  return: ['返品', 'Return'],
  cash: ['現金', 'Cash'],
  card: ['カード', 'Card'],
};

const wordsIn = (lang) => (name) => WORDS[name][lang === 'ja' ? 0 : 1];

/** Budgets are set by store and month, so they cannot be shared between hours, products or departments. */
export const hasBudgets = (grouping) => grouping !== 'hour' && !isByLine(grouping);

function reportColumns({ groupBy, compare, withCosts }) {
  return [
    groupBy,
    ['product', 'store'].includes(groupBy) && 'code',
    groupBy === 'product' && 'abc',
    ['total', 'net', 'tax', 'qty', 'discount'],
    !isByLine(groupBy) && ['transactions', 'guests', 'returns', 'refunded'],
    withCosts && ['cost', 'margin', 'uncosted'],
    compare && ['lastYear', 'lastYearPct'],
    compare && hasBudgets(groupBy) && ['budget', 'budgetPct'],
  ].flatMap((columns) => columns || []);
}

const percent = (share) => (share === null ? null : Math.round(share * 1000) / 10);

export function reportSheet(query, { rows, totals }) {
  const word = wordsIn(query.lang);
  const columns = reportColumns(query);
  function labelOf({ key, name, isDepartmentKey }) {
    if (query.groupBy === 'weekday') return word('weekdays')[key - 1];
    return isDepartmentKey ? `${name} (${word('departmentKey')})` : (name ?? key);
  }
  function cellsOf(row, label) {
    const derived = {
      [query.groupBy]: label,
      code: codeCell(row.code),
      lastYearPct: percent(ratio(row.total, row.lastYear)),
      budgetPct: percent(ratio(row.total, row.budget)),
    };
    return columns.map((column) => derived[column] ?? row[column]);
  }
  return [columns.map(word), ...rows.map((row) => cellsOf(row, labelOf(row))), cellsOf(totals, word('grandTotal'))];
}

const JOURNAL_COLUMNS = [
  ...['day', 'time', 'storeCode', 'store', 'device', 'receiptNo', 'kind', 'originalNo', 'employee', 'payment'],
  ...['productCode', 'product', 'department', 'qty', 'unitPrice', 'discount', 'ratePct', 'net', 'tax', 'total'],
];

/** The journal has a row for each line. `cellsOf` takes one by column name, with its `tenders`. */
export function journalSheet({ lang, withCosts }) {
  const word = wordsIn(lang);
  const columns = withCosts ? [...JOURNAL_COLUMNS, 'cost'] : JOURNAL_COLUMNS;
  function cellsOf(line) {
    const worded = {
      storeCode: codeCell(line.storeCode),
      productCode: codeCell(line.productCode),
      kind: word(line.kind),
      payment: [...new Set(line.tenders.map(({ type }) => word(type)))].join(' / '),
    };
    return columns.map((column) => worded[column] ?? line[column]);
  }
  return { heading: columns.map(word), cellsOf };
}
