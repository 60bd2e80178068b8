import { Readable } from 'node:stream';
import { SEE_REPORTS } from '@pos/domain/permissions';
import { overLimit } from '@pos/domain/refusal';
import { isTooLongToCompare, journalQuery, MOST_DAYS_COMPARED, reportQuery } from '@pos/domain/reportSchemas';
import { staff } from '../../access/rules.js';
import { keepFolding } from './fold.js';
import { journalFile } from './journal.js';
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

const asCsv = (reply, name, { from, to }) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}_${from}_${to}.csv"`);

export default async function reportRoutes(api, { services }) {
  const stopFolding = keepFolding(services, (error) => api.log.error({ stack: error.stack }, 'folding totals failed'));
  api.addHook('onClose', stopFolding);

  const options = (summary, querystring) => ({ config: staff(SEE_REPORTS), schema: { summary, querystring } });

  api.get('/reports', options('Sales totals for a period, grouped', reportQuery), async (request, reply) => {
    const json = await services.read(REPORT, 'reportJson', reportInput(services, request));
    return reply.type('application/json').send(json);
  });

  api.get('/reports/export', options('The same report as CSV', reportQuery), async (request, reply) => {
    const csv = await services.read(REPORT, 'reportCsv', reportInput(services, request));
    return asCsv(reply, `sales-by-${request.query.groupBy}`, request.query).send(csv);
  });

  api.get(
    '/reports/journal',
    options('Every sold and returned line as CSV', journalQuery),
    ({ actor, query }, reply) => {
      const storeIds = actor.scope(query.storeId, 'reports.all');
      const file = journalFile(services, storeIds, { ...query, withCosts: actor.can('cost.view') });
      return asCsv(reply, 'journal', query).send(Readable.from(file, { objectMode: false }));
    },
  );
}
