import { proposalSchema } from '@pos/domain/emergency';
import * as field from '@pos/domain/fields';
import { z } from 'zod';
import { registerOrStaff, staff, staffOrQueued } from '../../access/rules.js';
import { presentProduct } from '../products/rows.js';
import { correctionsFile, LANGUAGES, queueFile } from './files.js';
import { lookUpForStore } from './lookUp.js';
import { mergeProduct, previewMerge } from './merge.js';
import { listCorrections, listLookAlikes, listQueue, requireEntry } from './office.js';
import { addProposal } from './proposals.js';

const params = z.object({ id: field.id });
const file = z.object({ language: z.enum(LANGUAGES).default('ja') });
const queueFilter = {
  sort: z.enum(['takings', 'age']).default('takings'),
  storeId: field.id.optional(),
  disagreeing: z.stringbool().default(false),
};
const correctionFilter = { from: field.date, to: field.date, storeId: field.id.optional() };
const target = z.object({ intoId: field.id });

const headOffice = (summary, schema) => ({ config: staff('masters.edit'), schema: { summary, ...schema } });
const sendCsv = (reply, text) => reply.type('text/csv; charset=utf-8').send(text);

function registerRoutes(api, services) {
  const querystring = z.object({ code: field.productCode });
  api.get(
    '/emergency/lookup',
    { config: registerOrStaff, schema: { summary: "A code's product as this store sells it, or null", querystring } },
    async ({ actor, query }) => ({ product: await lookUpForStore(services.db, actor.storeId, query.code) }),
  );

  api.post(
    '/products/:id/proposals',
    {
      config: staffOrQueued(['register.sell', 'products.emergency']),
      schema: { summary: "Confirm or correct a store's terms for a provisional product", params, body: proposalSchema },
    },
    async ({ actor, params: { id }, body }) =>
      presentProduct(services, actor, await addProposal(services, actor, id, body)),
  );
}

function queueRoutes(api, services) {
  api.get(
    '/provisional',
    headOffice('The provisional products, with proposals and takings', { querystring: field.page.extend(queueFilter) }),
    ({ actor, query }) => listQueue(services, actor, query),
  );

  api.get(
    '/provisional.csv',
    headOffice('The provisional products as a file', { querystring: file.extend(queueFilter) }),
    async ({ actor, query: { language, ...query } }, reply) =>
      sendCsv(reply, queueFile(services, (await listQueue(services, actor, query)).items, language)),
  );

  api.get('/provisional/:id', headOffice('One provisional product, while it waits', { params }), (request) =>
    requireEntry(services, request.actor, request.params.id),
  );

  api.get('/provisional/:id/look-alikes', headOffice('Products that it may really be', { params }), (request) =>
    listLookAlikes(services, request.actor, request.params.id),
  );
}

function mergeRoutes(api, services) {
  api.get(
    '/products/:id/merge',
    headOffice('What a merge would do', { params, querystring: target }),
    async ({ actor, params: { id }, query }) => {
      const { from, into, ...effect } = await previewMerge(services, actor, id, query.intoId);
      return { ...effect, from: presentProduct(services, actor, from), into: presentProduct(services, actor, into) };
    },
  );

  api.post(
    '/products/:id/merge',
    headOffice('Merge a product into another', { params, body: target.extend({ version: z.int().optional() }) }),
    async ({ actor, params: { id }, body }) =>
      presentProduct(services, actor, await mergeProduct(services, actor, id, body)),
  );
}

function correctionRoutes(api, services) {
  api.get(
    '/corrections',
    headOffice('Sales rung on provisional terms that then changed', {
      querystring: field.page.extend(correctionFilter),
    }),
    ({ actor, query }) => listCorrections(services, actor, query),
  );

  api.get(
    '/corrections.csv',
    headOffice('The correction list as a file', { querystring: file.extend(correctionFilter) }),
    async ({ actor, query: { language, ...query } }, reply) =>
      sendCsv(reply, correctionsFile((await listCorrections(services, actor, query)).items, language)),
  );
}

export default async function emergencyRoutes(api, { services }) {
  for (const addRoutes of [registerRoutes, queueRoutes, mergeRoutes, correctionRoutes]) addRoutes(api, services);
}
