// The sales that were rung on provisional terms which head office then changed. No receipt changes; this lists them.
import { wallClock } from '@pos/domain/days';
import { differenceFrom, isPricedByLabel } from '@pos/domain/proposals';
import { ratePctOn } from '@pos/domain/schedules';
import { groupBy, sumBy } from 'es-toolkit';
import { withinStores } from '../../access/actor.js';
import { forKeys } from '../../database/bulk.js';
import { slicePage } from '../../database/paging.js';

function linesOfSettledProducts(db, { from, to, storeIds }) {
  const query = db
    .selectFrom('provisionalLines as line')
    .innerJoin('products as named', 'named.id', 'line.productId')
    .innerJoin('products as survivor', (join) =>
      join.on((eb) => eb('survivor.id', '=', eb.fn.coalesce('named.mergedInto', 'named.id'))),
    )
    .selectAll('line')
    .select(['survivor.id as finalId', 'survivor.name as finalName'])
    .where('survivor.status', '!=', 'provisional')
    .where('bizDate', '>=', from)
    .where('bizDate', '<=', to)
    .orderBy('line.at', 'desc')
    .orderBy('recordId')
    .orderBy('position');
  return withinStores(query, storeIds).execute();
}

/** A product can be registered again years later, so a line is judged by the proposal that it was rung on. */
function proposalBehind({ storeId, soldAt }, proposals) {
  const own = proposals.filter((proposal) => proposal.storeId === storeId);
  const candidates = own.length > 0 ? own : proposals;
  return candidates.findLast(({ at }) => at <= soldAt) ?? candidates[0];
}

function correctionOf(row, proposals, { taxRates, timeZones }) {
  const { position, soldAt, rateBp, rounding, finalId, ...line } = row;
  const proposal = proposalBehind(row, proposals);
  if (!proposal?.finalAt) return [];
  const rung = { ...line, ratePct: rateBp / 100 };
  const final = {
    price: isPricedByLabel(proposals) ? line.unitPrice : proposal.finalPrice,
    ratePct: ratePctOn(taxRates[proposal.finalTaxRateId], wallClock(soldAt, timeZones[line.storeId]).date),
  };
  if (final.price === rung.unitPrice && final.ratePct === rung.ratePct) return [];
  return {
    ...rung,
    id: `${line.recordId}:${position}`,
    productId: finalId,
    code: proposal.code,
    finalPrice: final.price,
    finalRatePct: final.ratePct,
    ...differenceFrom(final, { ...rung, rounding }),
  };
}

/** Newest first, with totals. Without a `limit`, the whole list. Runs through `services.read`. */
export async function readCorrections(db, { cursor, limit, ...query }) {
  const lines = await linesOfSettledProducts(db, query);
  const proposals = await forKeys(
    lines.map((line) => line.finalId),
    (ids) => db.selectFrom('proposals').selectAll().where('productId', 'in', ids).orderBy('at').orderBy('seq'),
  );
  const proposed = groupBy(proposals, (proposal) => proposal.productId);
  const items = lines.flatMap((line) => correctionOf(line, proposed[line.finalId] ?? [], query));
  const totals = {
    count: items.length,
    priceDifference: sumBy(items, (item) => item.priceDifference),
    taxDifference: sumBy(items, (item) => item.taxDifference),
  };
  return { ...(limit ? slicePage(items, { cursor, limit }) : { items }), totals };
}
