import * as field from '@pos/domain/fields';
import { emergencyRequestSchema, productEditSchema, productSchema } from '@pos/domain/productSchemas';
import { forbidden } from '@pos/domain/refusal';
import { z } from 'zod';
import { registerOrStaff, staff, staffOrQueued } from '../../access/rules.js';
import { registerEmergencyCode } from '../emergency/register.js';
import { requireProduct } from './find.js';
import { listProducts, listQuery } from './list.js';
import { presentProduct } from './rows.js';
import { codeExists, saveProduct } from './write.js';

const params = z.object({ id: field.id });
const newProduct = z.discriminatedUnion('status', [
  emergencyRequestSchema,
  productSchema.extend({ status: z.literal('active').optional() }),
]);

export default async function productRoutes(api, { services }) {
  const show = (actor, product) => presentProduct(services, actor, product);

  async function createProvisional({ actor, body }, reply) {
    actor.require('products.emergency');
    const { outcome, product } = await registerEmergencyCode(services, actor, body);
    if (outcome === 'exists')
      return reply.status(409).send({ error: codeExists().toJSON(), product: show(actor, product) });
    return reply.status(outcome === 'created' ? 201 : 200).send(show(actor, product));
  }

  async function createActive({ actor, body }, reply) {
    if (actor.tokenKind !== 'staff') throw forbidden('This needs a staff token.');
    actor.require('masters.edit');
    return reply.status(201).send(show(actor, await saveProduct(services, actor, null, body)));
  }

  api.get(
    '/products',
    {
      config: registerOrStaff,
      schema: { summary: 'List products, or find one by any spelling of a code', querystring: listQuery },
    },
    async ({ actor, query }) => {
      const { items, next } = query.q
        ? await services.read(import.meta.resolve('./list.js'), 'listProducts', query)
        : await listProducts(services.db, query);
      return { items: items.map((product) => show(actor, product)), next };
    },
  );

  api.get(
    '/products/:id',
    { config: registerOrStaff, schema: { summary: 'One product, or the one it was merged into', params } },
    async (request) => show(request.actor, await requireProduct(services.db, request.params.id)),
  );

  const createOptions = {
    config: staffOrQueued(['masters.edit', 'products.emergency']),
    schema: { summary: 'Add a product, or register an emergency code', body: newProduct },
  };
  api.post('/products', createOptions, (request, reply) =>
    (request.body.status === 'provisional' ? createProvisional : createActive)(request, reply),
  );

  api.patch(
    '/products/:id',
    {
      config: staff('masters.edit'),
      schema: { summary: 'Edit, complete or retire a product', params, body: productEditSchema },
    },
    async (request) => show(request.actor, await saveProduct(services, request.actor, request.params.id, request.body)),
  );
}
