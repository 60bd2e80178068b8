import { codeCell, toCsv } from '@pos/domain/csv';
import { wallClock } from '@pos/domain/days';

export const LANGUAGES = ['ja', 'en'];

const KINDS = {
  registered: ['登録', 'Registered'],
  labelled: ['登録（価格ラベル）', 'Registered (price label)'],
  confirmed: ['売価確認', 'Confirmed'],
  corrected: ['訂正', 'Corrected'],
};
const YES = ['○', 'Yes'];

const marked = (isSo, words) => (isSo ? words(YES) : '');
// On the entry's first row only, so that a spreadsheet's sum is right.
const once = (figure) => (row) => (row.isFirst ? row.entry[figure] : '');

/** Each column is its two headings and its cell. The queue has a row for each proposal. */
const QUEUE_COLUMNS = [
  ['商品コード', 'Code', ({ entry }) => codeCell(entry.code)],
  ['商品名', 'Name', (row) => row.name],
  ['売価', 'Price', (row) => row.price],
  ['部門', 'Department', (row) => row.deptName],
  ['税率(%)', 'Tax rate (%)', (row) => row.ratePct],
  ['店舗', 'Store', (row) => row.storeName],
  ['レジ', 'Register', (row) => row.deviceName],
  ['担当者', 'Staff', (row) => row.employeeName],
  ['承認者', 'Approved by', (row) => row.approverName],
  ['日時', 'Time', (row) => row.localTime],
  ['区分', 'Kind', (row, words) => words(KINDS[row.kind])],
  ['訂正済み', 'Since corrected', (row, words) => marked(row.replaced, words)],
  ['売価不一致', 'Prices differ', ({ entry }, words) => marked(entry.disagrees.price, words)],
  ['税率不一致', 'Tax rates differ', ({ entry }, words) => marked(entry.disagrees.tax, words)],
  ['販売数', 'Units sold', once('units')],
  ['売上', 'Takings', once('takings')],
];

const CORRECTION_COLUMNS = [
  ['営業日', 'Business day', (line) => line.bizDate],
  ['店舗', 'Store', (line) => line.storeName],
  ['レシート番号', 'Receipt', (line) => line.receiptNo],
  ['商品コード', 'Code', (line) => codeCell(line.code)],
  ['商品名', 'Product', (line) => line.finalName],
  ['レシート上の名称', 'Name on receipt', (line) => line.name],
  ['数量', 'Quantity', (line) => line.qty],
  ['販売時売価', 'Price rung', (line) => line.unitPrice],
  ['確定売価', 'Final price', (line) => line.finalPrice],
  ['売価差額', 'Price difference', (line) => line.priceDifference],
  ['販売時税率(%)', 'Rate rung (%)', (line) => line.ratePct],
  ['確定税率(%)', 'Final rate (%)', (line) => line.finalRatePct],
  ['税額差額', 'Tax difference', (line) => line.taxDifference],
  ['受取額', 'Amount taken', (line) => line.amount],
];

function fileOf(columns, rows, language) {
  const words = (choices) => choices[LANGUAGES.indexOf(language)];
  return toCsv([columns.map(words), ...rows.map((row) => columns.map(([, , cell]) => cell(row, words)))]);
}

export function queueFile({ directory }, entries, language) {
  const rows = entries.flatMap((entry) =>
    entry.proposals.map((proposal, index) => {
      const { date, time } = wallClock(Date.parse(proposal.at), directory.get('stores', proposal.storeId).timeZone);
      return { ...proposal, entry, isFirst: index === 0, localTime: `${date} ${time}` };
    }),
  );
  return fileOf(QUEUE_COLUMNS, rows, language);
}

export const correctionsFile = (lines, language) => fileOf(CORRECTION_COLUMNS, lines, language);
