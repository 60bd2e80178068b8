import * as field from '@pos/domain/fields';
import { SEE_REPORTS } from '@pos/domain/permissions';
import { notFound } from '@pos/domain/refusal';
import { z } from 'zod';
import { staff } from '../../access/rules.js';
import { reachOf } from './reach.js';

const BOARD = new URL('./board.js', import.meta.url).href;

export default async function boardRoutes(api, { services }) {
  const schema = {
    summary: "Today's sales, and what needs attention, for each store in reach",
    querystring: z.object({ storeId: field.id.optional() }),
  };
  api.get('/board', { config: staff(SEE_REPORTS), schema }, async ({ actor, query }, reply) => {
    const reach = reachOf(services, actor, query.storeId);
    if (reach.stores.length === 0) throw notFound('store');
    const json = await services.read(BOARD, 'boardJson', reach);
    return reply.type('application/json').send(json);
  });
}
