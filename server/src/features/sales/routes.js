import * as field from '@pos/domain/fields';
import { LIMITS } from '@pos/domain/limits';
import { SEE_REPORTS } from '@pos/domain/permissions';
import { z } from 'zod';
import { registerToken, staff } from '../../access/rules.js';
import { createIngest } from './ingest.js';
import { findRecord, searchQuery, searchRecords } from './search.js';

// Each record is checked on its own, so that a malformed one does not hold up the rest.
const upload = z.looseObject({ records: z.array(z.unknown()).max(LIMITS.recordsPerRequest).optional() });
const readSales = staff(['sales.search', 'register.return', 'customers.edit', ...SEE_REPORTS]);

export default async function salesRoutes(api, { services }) {
  const ingest = createIngest(services);

  const uploadSchema = { summary: 'Upload one record, or {records}: sales, returns and cash events', body: upload };
  api.post('/sales', { config: registerToken, schema: uploadSchema }, async ({ actor, body }, reply) => {
    const results = await ingest(actor.enrolment, body.records ?? [body]);
    return body.records ? { results } : reply.status(results[0].status).send(results[0]);
  });

  api.get(
    '/sales',
    { config: readSales, schema: { summary: 'Search sales and returns, newest first', querystring: searchQuery } },
    ({ actor, query }) => searchRecords(services, actor, query),
  );

  api.get(
    '/sales/:id',
    { config: readSales, schema: { summary: 'One record', params: z.object({ id: field.id }) } },
    ({ actor, params }) => findRecord(services, actor, params.id),
  );
}
