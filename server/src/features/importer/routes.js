import { MINUTE_MS } from '@pos/domain/days';
import * as field from '@pos/domain/fields';
import { IMPORT_PATHS } from '@pos/domain/importColumns';
import { LIMITS } from '@pos/domain/limits';
import { SEE_STOCK } from '@pos/domain/permissions';
import { malformed, Refusal } from '@pos/domain/refusal';
import { z } from 'zod';
import { staff } from '../../access/rules.js';
import { EXPORTS } from './exports.js';
import { createParser } from './parser.js';
import { createApplier } from './queue.js';
import { runImport } from './run.js';

const NEEDS = {
  products: { toImport: 'masters.edit', toExport: 'masters.edit' },
  stores: { toImport: 'masters.edit', toExport: 'masters.edit' },
  stock: { toImport: 'stock.adjust', toExport: SEE_STOCK },
};

const toMapping = (text) => Object.fromEntries([...text.matchAll(/(\w+):(\d+)/g)].map(([, name, at]) => [name, +at]));
const importQuery = z.object({
  preview: z.stringbool().default(false).describe('Check the file, and store nothing'),
  mapping: z
    .string()
    .regex(/^(\w+:\d{1,3}(,|$))*$/, 'expected FIELD:COLUMN pairs, such as code:0,name:2')
    .transform(toMapping)
    .optional()
    .describe('Columns by position, instead of by header: code:0,name:2'),
  ticket: field.id.optional().describe('Any id, under which GET /imports/{ticket} reports progress'),
});
const exportQuery = z.object({ language: z.enum(['ja', 'en']).default('en'), storeId: field.id.optional() });

const refused = (error, report) => ({ ...report, created: 0, updated: 0, error: error.toJSON() });

export default async function importRoutes(api, { services }) {
  const tools = { services, parser: createParser(), applier: createApplier(services) };
  const resume = () => void tools.applier.resume().catch((err) => api.log.error({ err }, 'import not yet finished'));
  const retries = setInterval(resume, MINUTE_MS).unref();
  api.addHook('onReady', async () => resume());
  api.addHook('onClose', async () => {
    clearInterval(retries);
    await Promise.all([tools.parser.close(), tools.applier.close()]);
  });

  // The bytes say what a file is. Browsers and phones label the same CSV in many ways.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => done(null, bytes));

  async function importFile(kind, { actor, body = Buffer.alloc(0), query }, reply) {
    try {
      const report = await runImport(tools, actor, kind, body, query);
      if (query.preview || report.errorCount === 0) return report;
      return reply.status(422).send(refused(malformed('import_errors', 'Nothing was stored. See `errors`.'), report));
    } catch (error) {
      if (!(error instanceof Refusal) || error.status !== 422) throw error;
      return reply.status(422).send(refused(error, { errors: [{ row: 1, ...error.toJSON() }] }));
    }
  }

  for (const [kind, path] of Object.entries(IMPORT_PATHS)) {
    const schema = { summary: `Import ${kind} from the bytes of a CSV or xlsx file`, querystring: importQuery };
    const options = { config: staff(NEEDS[kind].toImport), bodyLimit: LIMITS.importBytes, schema };
    api.post(`${path}/import`, options, (request, reply) => importFile(kind, request, reply));

    api.get(
      `${path}.csv`,
      { config: staff(NEEDS[kind].toExport), schema: { summary: `Export ${kind}`, querystring: exportQuery } },
      ({ actor, query }, reply) => {
        const file = EXPORTS[kind](services, actor, query);
        return reply.type('text/csv; charset=utf-8').send(file);
      },
    );
  }

  api.get(
    '/imports/:id',
    {
      config: staff(['masters.edit', 'stock.adjust']),
      schema: { summary: 'Progress of your import with this ticket', params: z.object({ id: field.id }) },
    },
    async ({ actor, params }) => {
      const progress = await services.db
        .selectFrom('imports')
        .select(['rowCount', 'doneCount'])
        .where('ticket', '=', params.id)
        .where('employeeId', '=', actor.employeeId)
        .executeTakeFirst();
      return { accepted: Boolean(progress), rowCount: 0, doneCount: 0, ...progress };
    },
  );
}
