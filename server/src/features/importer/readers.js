import * as cell from '@pos/domain/importCells';
import { storeSchema } from '@pos/domain/masterSchemas';
import { searchText } from '@pos/domain/searchText';
import { mapValues } from 'es-toolkit';

/** Finds an id among `[name, id]` pairs: by the exact name, or else in any width and case if only one id fits. */
function readReference(pairs, read, problemCode) {
  const exact = new Map(pairs);
  const loose = new Map();
  for (const [name, id] of exact) {
    const key = searchText(name);
    loose.set(key, loose.has(key) && loose.get(key) !== id ? null : id);
  }
  return (text) => {
    const name = read(text);
    const id = exact.get(name) ?? loose.get(searchText(name));
    if (!id) throw new cell.CellProblem(problemCode);
    return id;
  };
}

const STORE_CELLS = {
  code: cell.readIdentifier,
  name: cell.readName,
  area: cell.readText,
  open: cell.readChoice([
    [true, 'true yes 1 open 営業中 はい'],
    [false, 'false no 0 closed 閉店 いいえ'],
  ]),
  taxMode: cell.readChoice([
    ['inclusive', 'inclusive 内税 税込'],
    ['exclusive', 'exclusive 外税 税抜'],
  ]),
  registrationNo: (text) => text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase(),
  address: cell.readText,
  phone: cell.readIdentifier,
  receiptHeader: cell.readText,
  timeZone: cell.readText,
  dateChangeHour: cell.readWhole,
};

/** For each kind, a reader per field, and the fields that may be left empty. `names` are the masters a file may name. */
export const READERS = {
  products: (names) => ({
    optional: ['cost'],
    cells: {
      code: cell.readProductCode,
      name: cell.readName,
      price: cell.readYen,
      department: readReference(names, cell.readText, 'unknown_department'),
      cost: cell.readYen,
    },
  }),
  stores: () => ({
    optional: Object.keys(STORE_CELLS).filter((field) => !['code', 'name'].includes(field)),
    cells: mapValues(STORE_CELLS, (read, field) => (text) => cell.checked(storeSchema.shape[field], read(text))),
  }),
  stock: (names) => ({
    optional: [],
    cells: {
      store: readReference(names, cell.readIdentifier, 'unknown_store'),
      code: cell.readProductCode,
      qty: cell.readWhole,
    },
  }),
};
