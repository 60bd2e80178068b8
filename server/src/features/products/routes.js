import * as field from '@pos/domain/fields';
import {
  emergencyRequestSchema,
  priceCancellationSchema,
  priceChangeSchema,
  productEditSchema,
  productSchema,
} from '@pos/domain/productSchemas';
import { forbidden } from '@pos/domain/refusal';
import { z } from 'zod';
import { registerOrStaff, staff, staffOrQueued } from '../../access/rules.js';
import { registerEmergencyCode } from '../emergency/register.js';
import { issueBarcode } from './barcodes.js';
import { requireProduct } from './find.js';
import { listProducts, listQuery } from './list.js';
import { cancelPriceChange, changePrice, readPrices, withStorePrices } from './prices.js';
import { presentProduct } from './rows.js';
import { codeExists, saveProduct } from './write.js';

const params = z.object({ id: field.id });
const newProduct = z.discriminatedUnion('status', [
  emergencyRequestSchema,
  productSchema.extend({ status: z.literal('active').optional() }),
]);

export default async function productRoutes(api, { services }) {
  const show = (actor, product) => presentProduct(services, actor, product);
  const showHere = (actor, products) =>
    withStorePrices(
      services.db,
      actor.storeId,
      products.map((product) => show(actor, product)),
    );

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
      return { items: await showHere(actor, items), next };
    },
  );

  api.get(
    '/products/:id',
    { config: registerOrStaff, schema: { summary: 'One product, or the one it was merged into', params } },
    async (request) => (await showHere(request.actor, [await requireProduct(services.db, request.params.id)]))[0],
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

  api.get(
    '/products/:id/prices',
    { config: staff(), schema: { summary: "The chain's price, and the overrides of the stores in reach", params } },
    (request) => readPrices(services, request.actor, request.params.id),
  );

  const priceEdits = [
    ['prices', changePrice, priceChangeSchema, 'Set a price for the chain, an area or stores, now or from a date'],
    ['prices/cancel', cancelPriceChange, priceCancellationSchema, 'Cancel a price change that has not begun'],
  ];
  for (const [path, edit, body, summary] of priceEdits) {
    const options = { config: staff('masters.edit'), schema: { summary, params, body } };
    api.post(`/products/:id/${path}`, options, async (request) => {
      await edit(services, request.actor, request.params.id, request.body);
      return readPrices(services, request.actor, request.params.id);
    });
  }

  api.post(
    '/products/:id/barcode',
    { config: staff('masters.edit'), schema: { summary: 'Give a product with no JAN an in-store one', params } },
    async (request) => show(request.actor, await issueBarcode(services, request.actor, request.params.id)),
  );
}
