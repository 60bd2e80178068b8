import * as field from '@pos/domain/fields';
import { budgetPlanSchema, budgetSchema, storeOpeningSchema } from '@pos/domain/masterSchemas';
import { SEE_REPORTS } from '@pos/domain/permissions';
import { z } from 'zod';
import { staff } from '../../access/rules.js';
import { budgetQuery, listBudgets, saveBudgets } from './budgets.js';
import { MASTER_KINDS } from './kinds.js';
import { listMasters, listQuery } from './list.js';
import { openStore } from './openStore.js';
import { saveMaster } from './save.js';

const params = z.object({ id: field.id });
const editMasters = staff('masters.edit');

function addKindRoutes(api, services, kind) {
  const { schema, read, edit, isSingleton } = MASTER_KINDS[kind];
  const path = `/masters/${kind}`;

  api.get(path, { config: staff(read), schema: { summary: `List ${kind}`, querystring: listQuery } }, (request) =>
    listMasters(services, request.actor, kind, request.query),
  );

  // The fields sent are laid over the stored ones, and the whole is then checked against the kind's schema.
  const editSchema = {
    summary: `Edit one of the ${kind}; send only the fields that change`,
    params,
    body: z.looseObject({}),
  };
  api.patch(`${path}/:id`, { config: staff(edit), schema: editSchema }, (request) =>
    saveMaster(services, request.actor, kind, request.params.id, request.body),
  );

  if (isSingleton) return;
  api.post(
    path,
    { config: staff(edit), schema: { summary: `Add to the ${kind}`, body: schema } },
    async ({ actor, body }, reply) => reply.status(201).send(await saveMaster(services, actor, kind, null, body)),
  );
}

function addBudgetRoutes(api, services) {
  api.get(
    '/masters/budgets',
    { config: staff(SEE_REPORTS), schema: { summary: 'List budgets by store and month', querystring: budgetQuery } },
    ({ actor, query }) => listBudgets(services, actor, query),
  );

  api.post(
    '/masters/budgets',
    { config: editMasters, schema: { summary: "Set one month of a store's budget", body: budgetSchema } },
    async ({ actor, body }, reply) => {
      const { storeId, ...budget } = body;
      await saveBudgets(services, actor, { storeId, months: [budget] });
      return reply.status(201).send(body);
    },
  );

  api.put(
    '/masters/budgets',
    { config: editMasters, schema: { summary: "Set several months of a store's budget", body: budgetPlanSchema } },
    ({ actor, body }) => saveBudgets(services, actor, body),
  );
}

export default async function masterRoutes(api, { services }) {
  for (const kind of Object.keys(MASTER_KINDS)) addKindRoutes(api, services, kind);
  addBudgetRoutes(api, services);

  const summary = 'Open a store, with its first register and a one-time enrolment code';
  api.post(
    '/masters/stores/open',
    { config: editMasters, schema: { summary, body: storeOpeningSchema } },
    async ({ actor, body }, reply) => reply.status(201).send(await openStore(services, actor, body)),
  );
}
