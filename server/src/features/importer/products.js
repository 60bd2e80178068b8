import { settlePrices } from '@pos/domain/schedules';
import { isEqual, keyBy, sortBy } from 'es-toolkit';
import { insertRows, upsertRows } from '../../database/bulk.js';
import { writeAudit } from '../audit/trail.js';
import { blankProduct, fromRow, todayFor, toRow } from '../products/rows.js';
import { changeCatalogue, productAuditEntry, withFields } from '../products/write.js';

const NEEDED_FOR_NEW = ['name', 'price', 'department'];
const REPLACED = ['name', 'search', 'price', 'priceChanges', 'deptId', 'cost', 'status', 'version', 'seq'];

/** A map from each of the items' codes that is on file to its product's row, or to just those `columns`. */
export async function holdersOf(db, items, columns) {
  const codes = items.map((item) => item.code);
  const holders = db.selectFrom('productCodes').innerJoin('products', 'id', 'productId').where('code', 'in', codes);
  const rows = await (columns ? holders.select(columns) : holders.selectAll('products')).select('code').execute();
  return new Map(rows.map(({ code, ...row }) => [code, row]));
}

async function judge({ db, directory }, items) {
  const holders = await holdersOf(db, items, ['id', 'deptId']);
  return items.map((item) => {
    const holder = holders.get(item.code);
    const lacking = !holder && NEEDED_FOR_NEW.find((field) => item[field] === undefined);
    if (lacking) return { problem: { code: 'needed_for_new', field: lacking } };
    const department = directory.get('departments', item.department);
    if (department?.retired && department.id !== holder?.deptId)
      return { problem: { code: 'retired_department', field: 'department', value: department.name } };
    return { key: holder ? holder.id : ` ${item.code}`, isNew: !holder };
  });
}

/** Ids that follow one another go on the same index pages. Random ones would rewrite a page for each product. */
const idFor = (importId, { row }) => importId.slice(0, 12) + row.toString(36).padStart(5, '0');

const fieldsOf = ({ row, code, department, ...fields }) => ({ ...fields, ...(department && { deptId: department }) });

/** The product as the row leaves it, or null if that is how it already is. A provisional product is completed. */
function edited(previous, item, today) {
  const status = previous.status === 'provisional' ? 'active' : previous.status;
  const next = withFields(previous, { ...fieldsOf(item), status }, today);
  return isEqual(previous, next) ? null : { ...next, version: previous.version + 1 };
}

async function store(trx, seq, services, { importId, actor, items }) {
  const today = todayFor(services, actor);
  const holders = await holdersOf(trx, items);
  const created = [];
  const edits = [];
  for (const item of items) {
    const previous = holders.has(item.code) && settlePrices(fromRow(holders.get(item.code)), today);
    const next = previous && edited(previous, item, today);
    if (next) edits.push({ previous, next });
    // A code that has left its product since the check has nothing to update, and too little to create from.
    else if (!previous && NEEDED_FOR_NEW.every((field) => field in item))
      created.push({
        ...blankProduct(idFor(importId, item), actor, services.now()),
        ...fieldsOf(item),
        codes: [item.code],
      });
  }
  // Two codes may have been merged into one product since the check. The later row wins.
  const lastEdits = Object.values(keyBy(edits, ({ next }) => next.id));
  const rows = [...created, ...lastEdits.map(({ next }) => next)].map((product) => toRow(product, seq));
  await upsertRows(trx, 'products', rows, ['id'], Object.fromEntries(REPLACED.map((column) => [column, 'replace'])));
  const codes = created.map(({ id, codes: [code] }) => ({ code, productId: id }));
  await insertRows(trx, 'productCodes', codes);
  const entries = lastEdits.map(({ previous, next }) => productAuditEntry(previous, next));
  await writeAudit(trx, services, actor, entries);
}

export const products = {
  /** A department in use comes last, and so wins over a retired one of the same name. */
  names: ({ directory }) =>
    sortBy(directory.all('departments'), [({ retired }) => (retired ? 0 : 1)]).map(({ name, id }) => [name, id]),
  judge,
  apply: (services, batch) =>
    changeCatalogue(services, async (trx, seq) => (await batch.claim(trx)) && store(trx, seq, services, batch)),
};
