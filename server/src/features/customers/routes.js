import { customerEditSchema, customerSchema } from '@pos/domain/customers';
import * as field from '@pos/domain/fields';
import { z } from 'zod';
import { staff, staffOrQueued } from '../../access/rules.js';
import { listCustomers, requireRow } from './find.js';
import { fromRow } from './rows.js';
import { editCustomer, eraseCustomer, registerCustomer } from './write.js';

const params = z.object({ id: field.id });
const listQuery = field.page.extend({ q: field.text().optional() });
const registration = customerSchema.extend({ id: field.id.optional(), ...field.queuedBy });
const customerStaff = staff('customers.edit');

export default async function customerRoutes(api, { services }) {
  const { db } = services;

  api.get(
    '/customers',
    { config: customerStaff, schema: { summary: 'Search customers by name, kana or contact', querystring: listQuery } },
    ({ query }) => listCustomers(db, query),
  );

  api.get('/customers/:id', { config: customerStaff, schema: { summary: 'One customer', params } }, async (request) =>
    fromRow(await requireRow(db, request.params.id)),
  );

  api.post(
    '/customers',
    {
      config: staffOrQueued('customers.edit'),
      schema: { summary: 'Register a customer, once for each id', body: registration },
    },
    async ({ body }, reply) => {
      const { customer, isNew } = await registerCustomer(services, body);
      return reply.status(isNew ? 201 : 200).send(customer);
    },
  );

  api.patch(
    '/customers/:id',
    {
      config: customerStaff,
      schema: { summary: 'Edit a customer; send only the fields that change', params, body: customerEditSchema },
    },
    (request) => editCustomer(services, request.actor, request.params.id, request.body),
  );

  api.post(
    '/customers/:id/erase',
    { config: staff('customers.erase'), schema: { summary: 'Erase personal details and keep the sales', params } },
    (request) => eraseCustomer(services, request.actor, request.params.id),
  );
}
