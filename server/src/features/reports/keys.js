// Packed sums name each product, department, store, date and hour by a small number, given when it is first folded.
import { forKeys } from '../../database/bulk.js';

export async function highestKeyNumber(db) {
  const { highest } = await db.selectFrom('totalKeys').select(db.fn.max('number').as('highest')).executeTakeFirst();
  return highest ?? 0;
}

/** Gives `{numbers, newKeys, highest}`: a map that covers every key, and the rows to store for the new ones. */
export async function numberKeys(db, keys) {
  const known = await forKeys(keys, (some) => db.selectFrom('totalKeys').selectAll().where('key', 'in', some));
  const numbers = new Map(known.map(({ key, number }) => [key, number]));
  const highestStored = await highestKeyNumber(db);
  const newKeys = [...keys]
    .filter((key) => !numbers.has(key))
    .map((key, index) => ({ key, number: highestStored + index + 1 }));
  for (const { key, number } of newKeys) numbers.set(key, number);
  return { numbers, newKeys, highest: highestStored + newKeys.length };
}

export async function keysNumbered(db, numbers) {
  const rows = await forKeys(numbers, (some) => db.selectFrom('totalKeys').selectAll().where('number', 'in', some));
  return new Map(rows.map(({ key, number }) => [number, key]));
}
