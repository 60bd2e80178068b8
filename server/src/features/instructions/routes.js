import * as field from '@pos/domain/fields';
import { distributionSchema, instructionSchema, STEP_SCHEMAS } from '@pos/domain/instructionSchemas';
import { describeInstruction, productIdsOf, SEE_INSTRUCTIONS, STEP_PERMISSIONS } from '@pos/domain/instructions';
import { z } from 'zod';
import { withinStores } from '../../access/actor.js';
import { staff, staffOrQueued } from '../../access/rules.js';
import { readPage } from '../../database/paging.js';
import { describeProducts } from '../stock/products.js';
import { distribute, issueOne } from './issue.js';
import { fromRow, requireInstruction } from './rows.js';
import { recordStep } from './steps.js';

const params = z.object({ id: field.id });
const listQuery = field.page.extend({
  storeId: field.id.optional(),
  slipNo: field.productCode.optional(),
  type: z.enum(['transfer', 'order']).optional(),
  status: z.enum(['issued', 'shipped', 'received', 'cancelled']).optional(),
  open: z.stringbool().transform(Number).optional(),
});

async function present({ db, directory }, instructions) {
  const products = await describeProducts(db, instructions.flatMap(productIdsOf));
  const nameOf = (employeeId) => directory.get('employees', employeeId)?.name ?? null;
  return instructions.map((instruction) => ({
    ...describeInstruction(instruction, new Map(productIdsOf(instruction).map((id) => [id, products.get(id)]))),
    createdByName: nameOf(instruction.createdBy),
    steps: instruction.steps.map((step) => ({ ...step, employeeName: nameOf(step.employeeId) })),
  }));
}

async function list(services, actor, { storeId, cursor, limit, ...filters }) {
  const storeIds = actor.scope(storeId);
  const query = withinStores(services.db.selectFrom('instructions'), storeIds)
    .select(['id', 'at', 'doc'])
    .where((eb) => eb.and(filters))
    // Of a transfer's two rows take the destination's, unless that store is out of reach.
    .where((eb) =>
      eb.or([eb('storeId', '=', eb.ref('toStoreId')), ...(storeIds ? [eb('toStoreId', 'not in', storeIds)] : [])]),
    );
  const { items, next } = await readPage(query, ['at', 'id'], { cursor, limit }, 'desc');
  return { items: await present(services, items.map(fromRow)), next };
}

export default async function instructionRoutes(api, { services }) {
  const presentOne = async (instruction) => (await present(services, [instruction]))[0];
  const [seeing, issuing] = [staff(SEE_INSTRUCTIONS), staff('instructions.issue')];

  api.get(
    '/instructions',
    { config: seeing, schema: { summary: 'Transfers and orders, newest first', querystring: listQuery } },
    ({ actor, query }) => list(services, actor, query),
  );

  api.get('/instructions/:id', { config: seeing, schema: { summary: 'One instruction', params } }, async (request) =>
    presentOne(await requireInstruction(services.db, request.actor, request.params.id)),
  );

  api.post(
    '/instructions',
    { config: issuing, schema: { summary: 'Issue a transfer or a supplier order', body: instructionSchema } },
    async ({ actor, body }, reply) => {
      const { instructions, isNew } = await issueOne(services, actor, body);
      return reply.status(isNew ? 201 : 200).send(await presentOne(instructions[0]));
    },
  );

  api.post(
    '/instructions/distribute',
    { config: issuing, schema: { summary: 'Issue transfers from one store to many', body: distributionSchema } },
    async ({ actor, body }, reply) => {
      const { instructions, isNew } = await distribute(services, actor, body);
      const items = instructions.map(({ id, slipNo, toStoreId }) => ({ id, slipNo, toStoreId }));
      return reply.status(isNew ? 201 : 200).send({ items, next: null });
    },
  );

  for (const [action, body] of Object.entries(STEP_SCHEMAS)) {
    const schema = { summary: `Take the step "${action}", once for each id`, params, body };
    api.post(
      `/instructions/:id/${action}`,
      { config: staffOrQueued(STEP_PERMISSIONS[action]), schema },
      async (request) => presentOne(await recordStep(services, request.actor, request.params.id, action, request.body)),
    );
  }
}
