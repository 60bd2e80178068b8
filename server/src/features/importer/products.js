import { chainPriceOn, pendingChanges } from '@pos/domain/schedules';
import { searchText } from '@pos/domain/searchText';
import { sortBy } from 'es-toolkit';
import { insertRows, upsertRows } from '../../database/bulk.js';
import { changesBetween, writeAudit } from '../audit/trail.js';
import { blankProduct, todayFor, toRow } from '../products/rows.js';
import { changeCatalogue } from '../products/write.js';

const NEEDED_FOR_NEW = ['name', 'price', 'department'];
const REPLACED = ['name', 'search', 'price', 'priceChanges', 'deptId', 'cost', 'status', 'version', 'seq'];

/** A map from each of the items' codes that is on file to those `columns` of its product. */
export async function holdersOf(db, items, columns) {
  const codes = items.map((item) => item.code);
  const holders = db.selectFrom('productCodes').innerJoin('products', 'id', 'productId').where('code', 'in', codes);
  const rows = await holders.select(['code', ...columns]).execute();
  return new Map(rows.map((row) => [row.code, row]));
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

// Both kinds of row are copies of one blank row. Going through `fromRow` and `toRow` for each is far slower.
function newRow(blank, id, { code, name, price, department, cost = null }) {
  return {
    ...blank,
    id,
    codes: JSON.stringify([code]),
    name,
    search: searchText(name),
    price,
    deptId: department,
    cost,
  };
}

/** `{row, entry}`, or null if the product is already as the file has it. Only the REPLACED columns of `row` count. */
function editOf(blank, holder, item, today) {
  const { id, name, deptId, cost, status, version } = holder;
  const schedule = { price: holder.price, priceChanges: JSON.parse(holder.priceChanges) };
  const before = { name, price: chainPriceOn(schedule, today), deptId, cost, status };
  const after = {
    name: item.name ?? name,
    price: item.price ?? before.price,
    deptId: item.department ?? deptId,
    cost: item.cost ?? cost,
    status: status === 'provisional' ? 'active' : status,
  };
  const changes = changesBetween(before, after);
  if (Object.keys(changes).length === 0) return null;
  const priceChanges = JSON.stringify(pendingChanges(schedule.priceChanges, today));
  return {
    row: { ...blank, ...after, id, search: searchText(after.name), priceChanges, version: version + 1 },
    entry: { subject: 'products', subjectId: id, label: after.name, changes },
  };
}

async function store(trx, seq, services, { importId, actor, items }) {
  const today = todayFor(services, actor);
  const blank = toRow({ ...blankProduct('', actor, services.now()), name: '', price: 0, deptId: '' }, seq);
  const holders = await holdersOf(trx, items, ['id', ...REPLACED]);
  const [rows, codes, entries] = [new Map(), [], []];
  for (const item of items) {
    const holder = holders.get(item.code);
    const edit = holder && editOf(blank, holder, item, today);
    if (edit) {
      // Two codes may have been merged into one product since the check. The later row wins.
      rows.set(holder.id, edit.row);
      entries.push(edit.entry);
    }
    // A code that has left its product since the check may give too little to create another from.
    if (holder || NEEDED_FOR_NEW.some((field) => !(field in item))) continue;
    const productId = idFor(importId, item);
    rows.set(productId, newRow(blank, productId, item));
    codes.push({ code: item.code, productId });
  }
  const merges = Object.fromEntries(REPLACED.map((column) => [column, 'replace']));
  await upsertRows(trx, 'products', [...rows.values()], ['id'], merges);
  await insertRows(trx, 'productCodes', codes);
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
