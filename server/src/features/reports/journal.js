import { csvLines, toCsv } from '@pos/domain/csv';
import { wallClock } from '@pos/domain/days';
import { priceSale } from '@pos/domain/pricing';
import { journalSheet } from '@pos/domain/reportSheets';
import { sortBy } from 'es-toolkit';
import { forKeys } from '../../database/bulk.js';
import { readPage } from '../../database/paging.js';
import { signedLines } from '../sales/effects.js';

const RECORDS_PER_PAGE = 300;

const unpack = ({ body, derived, ...row }) => ({ ...row, record: JSON.parse(body), derived: JSON.parse(derived) });

async function originalsOf(db, entries) {
  const ids = entries.flatMap(({ record }) => record.originalSaleId ?? []);
  const rows = await forKeys(ids, (some) =>
    db.selectFrom('records').select(['id', 'body', 'derived']).where('id', 'in', some),
  );
  return new Map(rows.map((row) => [row.id, unpack(row)]));
}

async function codesOf(db, entries) {
  const ids = entries.flatMap(({ record }) => record.lines.flatMap((line) => line.productId ?? []));
  const rows = await forKeys(ids, (some) =>
    db
      .selectFrom('products as named')
      .leftJoin('products as survivor', 'survivor.id', 'named.mergedInto')
      .select(['named.id', db.fn.coalesce('survivor.codes', 'named.codes').as('codes')])
      .where('named.id', 'in', some),
  );
  return new Map(rows.map(({ id, codes }) => [id, JSON.parse(codes)[0]]));
}

function linesOf({ record, derived, deviceId, at }, original, codes, { store, names }) {
  const sale = original?.record ?? record;
  const { date, time } = wallClock(at, store.timeZone);
  const lines = signedLines({ record, derived, original, priced: original ? null : priceSale(record) }, new Map());
  return lines.map((line, position) => ({
    ...line,
    day: record.bizDate,
    time: `${date} ${time}`,
    storeCode: store.code,
    store: store.name,
    device: names.get(deviceId),
    receiptNo: record.receiptNo,
    kind: record.kind,
    originalNo: original?.record.receiptNo,
    employee: names.get(record.employeeId),
    tenders: record.tenders,
    productCode: codes.get(line.productId),
    product: sale.lines[record.lines[position].lineIndex ?? position].name,
    department: names.get(line.deptId),
    net: line.amount - line.tax,
    total: line.amount,
  }));
}

/** One page of a store's journal, as `{text, next}`. Runs through `services.read`. */
export async function journalPage(db, { cursor, from, to, ...context }) {
  const trades = db
    .selectFrom('records')
    .select(['id', 'bizDate', 'at', 'deviceId', 'body', 'derived'])
    .where('storeId', '=', context.store.id)
    .where('kind', 'in', ['sale', 'return'])
    .where('bizDate', '<=', to)
    // With two lower bounds, SQLite may start every page from the first date.
    .$if(!cursor, (query) => query.where('bizDate', '>=', from));
  const { items, next } = await readPage(trades, ['bizDate', 'at', 'id'], { cursor, limit: RECORDS_PER_PAGE });
  const entries = items.map(unpack);
  const originals = await originalsOf(db, entries);
  const codes = await codesOf(db, [...entries, ...originals.values()]);
  const lines = entries.flatMap((entry) => linesOf(entry, originals.get(entry.record.originalSaleId), codes, context));
  return { text: csvLines(lines.map(journalSheet(context).cellsOf)), next };
}

/** The file's text, store by store. A page is read only when the last has been sent, so memory stays bounded. */
export async function* journalFile({ directory, read }, storeIds, query) {
  const masters = ['devices', 'employees', 'departments'].flatMap(directory.all);
  const names = new Map(masters.map(({ id, name }) => [id, name]));
  const stores = directory.all('stores').filter(({ id }) => storeIds?.includes(id) ?? true);
  yield toCsv([journalSheet(query).heading]);
  for (const store of sortBy(stores, ['code'])) {
    for (let cursor; cursor !== null;) {
      const { text, next } = await read(import.meta.url, 'journalPage', { ...query, store, names, cursor });
      if (text) yield text;
      cursor = next;
    }
  }
}
