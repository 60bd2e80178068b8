// Packed sums name each product, department, store, date and hour by a small number, given when it is first folded.
// A number never changes, so each thread keeps those that it has read.
const known = new WeakMap();

/** Every stored key, as `{keys, numbers}`: an array by number, and a map back. Number 0 is unused. */
export async function readKeys(db) {
  if (!known.has(db)) known.set(db, { keys: [null], numbers: new Map() });
  const { keys, numbers } = known.get(db);
  const unread = db.selectFrom('totalKeys').selectAll().where('number', '>=', keys.length).orderBy('number');
  for (const { key, number } of await unread.execute()) {
    keys[number] = key;
    numbers.set(key, number);
  }
  return { keys, numbers };
}

/** Gives `{numberOf, newKeys, highest}`, where `newKeys` are the rows to store for keys that had no number. */
export async function numberKeys(db, wanted) {
  const { keys, numbers } = await readKeys(db);
  const newKeys = [...wanted]
    .filter((key) => !numbers.has(key))
    .map((key, index) => ({ key, number: keys.length + index }));
  const added = new Map(newKeys.map(({ key, number }) => [key, number]));
  return { numberOf: (key) => numbers.get(key) ?? added.get(key), newKeys, highest: keys.length - 1 + newKeys.length };
}
