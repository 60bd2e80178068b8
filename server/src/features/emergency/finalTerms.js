import { HOUR_MS } from '@pos/domain/days';
import { priceOn } from '@pos/domain/schedules';
import { todayFor } from '../products/rows.js';

// Time for head office to notice a slip of its own. After it, a new price is an ordinary price change.
const SECOND_THOUGHTS_MS = HOUR_MS;

/**
 * Notes, on the proposals of the products that change `seq` left on sale, the price and tax rate that they ended with.
 * The correction list compares with these, so that a later price change does not rewrite it.
 */
export async function recordFinalTerms(trx, services, seq) {
  const { directory, now } = services;
  const rows = await trx
    .selectFrom('products')
    .innerJoin('proposals', 'proposals.productId', 'products.id')
    .leftJoin('storePrices', (join) =>
      join.onRef('storePrices.productId', '=', 'products.id').onRef('storePrices.storeId', '=', 'proposals.storeId'),
    )
    .select(['proposals.id', 'proposals.storeId', 'finalAt', 'storePrices.changes'])
    .select(['products.price', 'products.priceChanges', 'products.deptId', 'products.taxRateId'])
    .where('products.seq', '=', seq)
    .where('status', '=', 'active')
    .where((eb) => eb.or([eb('finalAt', 'is', null), eb('finalAt', '>', now() - SECOND_THOUGHTS_MS)]))
    .execute();
  for (const { id, price, priceChanges, changes, deptId, taxRateId, finalAt, storeId } of rows) {
    const prices = { price, priceChanges: JSON.parse(priceChanges), storePriceChanges: JSON.parse(changes ?? '[]') };
    const final = {
      finalPrice: priceOn(prices, todayFor(services, { storeId })),
      finalTaxRateId: taxRateId ?? directory.get('departments', deptId).taxRateId,
      finalAt: finalAt ?? now(),
    };
    await trx.updateTable('proposals').set(final).where('id', '=', id).execute();
  }
}
