import { SEE_REPORTS } from '@pos/domain/permissions';
import { overLimit } from '@pos/domain/refusal';
import { isTooLongToCompare, MOST_DAYS_COMPARED, reportQuery } from '@pos/domain/reportSchemas';
import { staff } from '../../access/rules.js';
import { keepFolding } from './fold.js';
import { storesOf } from './totals.js';

const REPORT = new URL('./report.js', import.meta.url).href;

function reportInput({ directory }, { actor, query }) {
  if (query.compare && isTooLongToCompare(query)) throw overLimit('days in a comparison', MOST_DAYS_COMPARED);
  const names = new Map([
    ...directory.all('departments').map(({ id, name }) => [id, { name }]),
    ...directory.all('stores').map(({ id, name, code }) => [id, { name, code }]),
  ]);
  const stores = storesOf(directory, actor.scope(query.storeId, 'reports.all'));
  return { ...query, stores, names, withCosts: actor.can('cost.view') };
}

export default async function reportRoutes(api, { services }) {
  const stopFolding = keepFolding(services, (error) => api.log.error({ stack: error.stack }, 'folding totals failed'));
  api.addHook('onClose', stopFolding);

  api.get(
    '/reports',
    { config: staff(SEE_REPORTS), schema: { summary: 'Sales totals for a period, grouped', querystring: reportQuery } },
    async (request, reply) =>
      reply.type('application/json').send(await services.read(REPORT, 'reportJson', reportInput(services, request))),
  );
}
