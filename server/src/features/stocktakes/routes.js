import { toInstant } from '@pos/domain/days';
import * as field from '@pos/domain/fields';
import { countsSchema, stocktakeSchema } from '@pos/domain/stockSchemas';
import { z } from 'zod';
import { withinStores } from '../../access/actor.js';
import { staff, staffOrQueued } from '../../access/rules.js';
import { readPage } from '../../database/paging.js';
import { closeStocktake } from './close.js';
import { addCounts, countsReceived, openStocktake, requireStocktake } from './count.js';
import { REVIEW_MODULE } from './review.js';

const params = z.object({ id: field.id });
const listQuery = field.page.extend({ storeId: field.id.optional() });
const closing = z.object({ version: z.int().min(0).optional() });

export default async function stocktakeRoutes(api, { services }) {
  const { db, directory, read } = services;
  const config = staff('stock.count');

  const present = ({ seq, openedSeq, at, closedAt, ...stocktake }) => ({
    ...stocktake,
    at: toInstant(at),
    closedAt: closedAt ? toInstant(closedAt) : null,
    closedByName: directory.get('employees', stocktake.closedBy)?.name ?? null,
  });

  async function withReview(stocktake) {
    const lines = await read(REVIEW_MODULE, 'readReview', stocktake);
    return {
      ...present(stocktake),
      lateCounts: stocktake.status === 'open' ? 0 : (await countsReceived(db, stocktake)) - stocktake.version,
      counts: Object.fromEntries(lines.map((line) => [line.productId, line.counted])),
      lines: lines.map((line) => ({ ...line, countedAt: toInstant(line.countedAt) })),
    };
  }

  api.get(
    '/stocktakes',
    { config, schema: { summary: 'Stocktakes, newest first', querystring: listQuery } },
    async ({ actor, query }) => {
      const inReach = withinStores(db.selectFrom('stocktakes').selectAll(), actor.scope(query.storeId));
      const { items, next } = await readPage(inReach, ['at', 'id'], query, 'desc');
      return { items: items.map(present), next };
    },
  );

  api.get('/stocktakes/:id', { config, schema: { summary: 'Counts against the book', params } }, async (request) =>
    withReview(await requireStocktake(db, request.actor, request.params.id)),
  );

  api.post(
    '/stocktakes',
    { config, schema: { summary: 'Open a stocktake, with any counts so far', body: stocktakeSchema } },
    async ({ actor, body }, reply) => {
      const { stocktake, isNew } = await openStocktake(services, actor, body);
      const latest =
        body.status === 'open' ? stocktake : await closeStocktake(services, actor, stocktake.id, 'confirmed');
      return reply.status(isNew ? 201 : 200).send(await withReview(latest));
    },
  );

  api.post(
    '/stocktakes/:id/counts',
    {
      config: staffOrQueued('stock.count'),
      schema: { summary: 'Add counts, once for each id', params, body: countsSchema },
    },
    async (request) => present(await addCounts(services, request.actor, request.params.id, request.body)),
  );

  for (const [action, status, summary] of [
    ['confirm', 'confirmed', 'Correct the stock of the counted products, once'],
    ['cancel', 'cancelled', 'Abandon a stocktake, changing no stock'],
  ]) {
    api.post(`/stocktakes/:id/${action}`, { config, schema: { summary, params, body: closing } }, async (request) =>
      present(await closeStocktake(services, request.actor, request.params.id, status, request.body)),
    );
  }
}
