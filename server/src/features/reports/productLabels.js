// Looking up 10,000 names costs more than adding up their sales, so each thread keeps them until they change.
import { forKeys } from '../../database/bulk.js';

const MOST_CHANGES_FOLLOWED = 2000;
const kept = new WeakMap();

async function stillCurrent(db) {
  const counter = await db.selectFrom('counters').select('seq').where('name', '=', 'catalogue').executeTakeFirst();
  const seq = counter?.seq ?? 0;
  const before = kept.get(db) ?? { seq, labels: new Map() };
  // A copy, so that a report still running cannot put an old name back.
  const labels = before.seq === seq ? before.labels : new Map(before.labels);
  if (before.seq !== seq) {
    const changed = await db
      .selectFrom('products')
      .select('id')
      .where('seq', '>', before.seq)
      .limit(MOST_CHANGES_FOLLOWED)
      .execute();
    if (changed.length === MOST_CHANGES_FOLLOWED) labels.clear();
    for (const { id } of changed) labels.delete(id);
  }
  kept.set(db, { seq, labels });
  return labels;
}

/** A map that has the `{name, code}` of each of these products that is on file. */
export async function productLabels(db, ids) {
  const labels = await stillCurrent(db);
  const rows = await forKeys(
    ids.filter((id) => !labels.has(id)),
    (some) => db.selectFrom('products').select(['id', 'name', 'codes']).where('id', 'in', some),
  );
  for (const { id, name, codes } of rows) labels.set(id, { name, code: JSON.parse(codes)[0] ?? null });
  return labels;
}
