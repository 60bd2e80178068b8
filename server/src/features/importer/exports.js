import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { codeCell, toCsv } from '@pos/domain/csv';
import { IMPORT_COLUMNS } from '@pos/domain/importColumns';
import { LIMITS } from '@pos/domain/limits';
import { chainPriceOn } from '@pos/domain/schedules';
import { withinStores } from '../../access/actor.js';
import { readPage } from '../../database/paging.js';
import { fromRow, todayFor } from '../products/rows.js';

async function* pagesOf(query, keyColumns) {
  let cursor;
  do {
    const page = await readPage(query, keyColumns, { cursor, limit: LIMITS.rowsPerPage });
    yield page.items;
    cursor = page.next;
    await setImmediate();
  } while (cursor);
}

/** Sent a page at a time, so that neither memory nor sales feel a large file. */
async function* lines(columns, language, pages, toCells) {
  const fields = Object.keys(columns);
  yield toCsv([fields.map((field) => columns[field].headers[language === 'ja' ? 1 : 0])]);
  for await (const page of pages) {
    const rows = page.map(toCells).map((cells) => fields.map((field) => cells[field]));
    // Only the first part keeps its byte-order mark.
    if (rows.length > 0) yield toCsv(rows).slice(1);
  }
}

const csvStream = (...parts) => Readable.from(lines(...parts), { objectMode: false });

/** Those on sale that have a code: importing the file again must not complete a provisional product unseen. */
function products(services, actor, { language }) {
  const { cost, ...withoutCost } = IMPORT_COLUMNS.products;
  const today = todayFor(services, actor);
  const onSale = services.db.selectFrom('products').selectAll().where('status', '=', 'active');
  const pages = pagesOf(onSale.where('codes', '!=', '[]'), ['search', 'id']);
  return csvStream(actor.can('cost.view') ? IMPORT_COLUMNS.products : withoutCost, language, pages, (row) => {
    const product = fromRow(row);
    const department = services.directory.get('departments', product.deptId).name;
    return { ...product, code: codeCell(product.codes[0]), price: chainPriceOn(product, today), department };
  });
}

function stores({ directory }, actor, { language }) {
  const inReach = directory.all('stores').filter(({ id }) => actor.reaches(id));
  return csvStream(IMPORT_COLUMNS.stores, language, [inReach], (store) => ({
    ...store,
    code: codeCell(store.code),
    phone: codeCell(store.phone),
  }));
}

function stock({ db, directory }, actor, { language, storeId }) {
  const levels = db
    .selectFrom('stockLevels')
    .innerJoin('products', 'id', 'productId')
    .select(['storeId', 'productId', 'qty', 'codes', 'name'])
    .where('codes', '!=', '[]');
  const pages = pagesOf(withinStores(levels, actor.scope(storeId, 'stock.others')), ['storeId', 'productId']);
  return csvStream({ ...IMPORT_COLUMNS.stock, name: IMPORT_COLUMNS.products.name }, language, pages, (level) => ({
    ...level,
    store: codeCell(directory.get('stores', level.storeId).code),
    code: codeCell(JSON.parse(level.codes)[0]),
  }));
}

export const EXPORTS = { products, stores, stock };
