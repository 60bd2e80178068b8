import { toInstant } from '@pos/domain/days';
import * as field from '@pos/domain/fields';
import { SEE_STOCK } from '@pos/domain/permissions';
import { adjustmentSchema } from '@pos/domain/stockSchemas';
import { z } from 'zod';
import { withinStores } from '../../access/actor.js';
import { staff } from '../../access/rules.js';
import { readPage } from '../../database/paging.js';
import { survivorId } from '../products/find.js';
import { adjust } from './adjust.js';
import { readLedger } from './ledger.js';
import { lookUpProduct, lookUpStore } from './lookUp.js';
import { changesInStores } from './offlineCopy.js';

const params = z.object({ id: field.id });
const levelsQuery = field.page.extend({ storeId: field.id.optional(), productId: field.id.optional() });
const ledgerQuery = field.page.extend({ storeId: field.id, productId: field.id });
const storeQuery = field.page.extend({
  cursor: z.coerce.number().int().min(0).default(0),
  q: field.text().default(''),
  only: z.enum(['negative', 'pending']).optional(),
});
const copyBody = z.object({
  cursors: z.array(z.object({ storeId: field.id, seq: z.int().min(0), id: field.id.optional() })).max(1000),
});

async function listLevels(db, actor, query) {
  let levels = db.selectFrom('stockLevels').select(['storeId', 'productId', 'qty', 'updatedAt']);
  if (query.productId) levels = levels.where('productId', '=', await survivorId(db, query.productId));
  const inReach = withinStores(levels, actor.scope(query.storeId, 'stock.others'));
  const { items, next } = await readPage(inReach, ['storeId', 'productId'], query);
  return { items: items.map((level) => ({ ...level, updatedAt: toInstant(level.updatedAt) })), next };
}

export default async function stockRoutes(api, { services }) {
  const read = (path, schema, handler) => api.get(path, { config: staff(SEE_STOCK), schema }, handler);

  read('/stock', { summary: 'Stock levels', querystring: levelsQuery }, ({ actor, query }) =>
    listLevels(services.db, actor, query),
  );
  read('/stock/products/:id', { summary: 'One product in every store in reach', params }, (request) =>
    lookUpProduct(services, request.actor, request.params.id),
  );
  read('/stock/stores/:id', { summary: "One store's products, by name", params, querystring: storeQuery }, (request) =>
    lookUpStore(services, request.actor, request.params.id, request.query),
  );
  read('/stock/moves', { summary: 'The ledger, newest first', querystring: ledgerQuery }, ({ actor, query }) =>
    readLedger(services, actor, query),
  );

  api.post(
    '/stock/moves',
    { config: staff('stock.adjust'), schema: { summary: 'Adjust stock, once for each id', body: adjustmentSchema } },
    async ({ actor, body }, reply) => {
      const { move, isNew } = await adjust(services, actor, body);
      return reply.status(isNew ? 201 : 200).send({ id: body.id, ...move, at: toInstant(move.at) });
    },
  );

  api.post(
    '/stock/changes',
    { config: staff('stock.others'), schema: { summary: "Pull other stores' levels by cursor", body: copyBody } },
    ({ body }) => changesInStores(services, body.cursors),
  );
}
