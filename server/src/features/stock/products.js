import { malformed } from '@pos/domain/refusal';
import { forKeys } from '../../database/bulk.js';

const withCode = ({ codes, ...product }) => ({ ...product, code: JSON.parse(codes)[0] ?? null });

/** A map from each known id to its survivor's `{id, name, code}`. */
export async function describeProducts(db, ids) {
  const load = async (wanted) => {
    const rows = await forKeys(wanted, (some) =>
      db.selectFrom('products').select(['id', 'name', 'codes', 'mergedInto']).where('id', 'in', some),
    );
    return new Map(rows.map((row) => [row.id, withCode(row)]));
  };
  const named = await load(ids);
  const survivors = await load([...named.values()].flatMap((product) => product.mergedInto ?? []));
  return new Map([...named].map(([id, product]) => [id, survivors.get(product.mergedInto) ?? product]));
}

export function requireKnown(products, lines) {
  const unknown = lines.find((line) => !products.has(line.productId));
  if (unknown)
    throw malformed('unknown_reference', `lines: there is no product ${unknown.productId}.`, { field: 'lines' });
}

/** A map to each of these survivors, from its own id and from every id that was merged into it. */
export async function aliasesOf(db, survivorIds) {
  const merged = await forKeys(survivorIds, (some) =>
    db.selectFrom('products').select(['id', 'mergedInto']).where('mergedInto', 'in', some),
  );
  return new Map([...survivorIds.map((id) => [id, id]), ...merged.map(({ id, mergedInto }) => [id, mergedInto])]);
}
