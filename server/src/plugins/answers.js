// The answers that outside clients rely on. They describe and never filter: an answer may hold more fields.
import * as field from '@pos/domain/fields';
import { z } from 'zod';

const { id, date, instant } = field;
const [text, whole] = [z.string(), z.int()];
const shape = z.looseObject;
const listOf = (item) => shape({ items: z.array(item), next: text.nullable() });

const refusal = shape({ code: text, message: text });
export const ERROR_ANSWER = shape({ error: refusal });

const MASTERS = {
  stores: shape({ id, code: text, name: text, taxMode: field.taxMode }),
  devices: shape({ id, storeId: id, name: text }),
  roles: shape({ id, name: text, key: text.optional(), permissions: z.array(text) }),
  employees: shape({ id, name: text, roleId: id, storeIds: z.array(id) }),
  'tax-rates': shape({ id, name: text, ratePct: z.number(), reduced: z.boolean(), rounding: field.rounding }),
  departments: shape({ id, name: text, taxRateId: id }),
};

const product = shape({
  id,
  code: text.nullable(),
  name: text,
  price: whole,
  deptId: id,
  status: z.enum(['active', 'provisional', 'retired']),
  cost: whole.nullish().describe('Only with cost.view'),
});
const importReport = shape({ created: whole, updated: whole, errors: z.array(shape({ row: whole, message: text })) });
const recordResult = shape({
  id: text.nullish(),
  status: whole,
  error: refusal.optional(),
  flags: z.array(text).optional(),
});
const sale = shape({
  id,
  kind: text,
  receiptNo: text,
  bizDate: date,
  at: instant,
  total: whole,
  taxTotal: whole,
  taxes: z.array(shape({ ratePct: z.number(), amount: whole, tax: whole })),
});
const move = shape({ id, storeId: id, productId: id, delta: whole });
const instruction = shape({
  id,
  type: z.enum(['transfer', 'order']),
  status: z.enum(['issued', 'shipped', 'received', 'cancelled']),
  lines: z.array(
    shape({
      productId: id,
      qty: whole,
      shippedQty: whole.nullable(),
      receivedQty: whole.nullable(),
      difference: whole.nullable(),
    }),
  ),
});
const report = shape({
  rows: z.array(shape({ key: z.union([text, whole]), total: whole, abc: z.enum(['A', 'B', 'C']).optional() })),
  totals: shape({ total: whole, tax: whole, transactions: whole }),
});

/** `METHOD /path` → status → schema. */
export const ANSWERS = {
  'POST /setup': { 201: shape({ store: MASTERS.stores, device: MASTERS.devices }) },
  'POST /auth/login': {
    200: shape({
      token: text,
      stores: z.array(shape({ id, code: text, name: text })),
      devices: z.array(MASTERS.devices),
    }),
  },
  'POST /auth/enrol': { 200: shape({ token: text, receiptPrefix: text }) },
  'POST /auth/pin': { 200: shape({ token: text, employee: shape({ id, name: text }), permissions: z.array(text) }) },
  ...Object.fromEntries(
    Object.entries(MASTERS).flatMap(([kind, master]) => [
      [`GET /masters/${kind}`, { 200: listOf(master) }],
      [`POST /masters/${kind}`, { 201: master }],
      [`PATCH /masters/${kind}/:id`, { 200: master }],
    ]),
  ),
  'GET /products': { 200: listOf(product) },
  'POST /products': { 200: product, 201: product, 409: ERROR_ANSWER.extend({ product: product.optional() }) },
  'PATCH /products/:id': { 200: product },
  'POST /products/:id/merge': { 200: product },
  'POST /products/import': { 200: importReport, 422: importReport.extend(ERROR_ANSWER.shape) },
  'POST /sales': { 200: z.union([recordResult, shape({ results: z.array(recordResult) })]), 201: recordResult },
  'GET /sales': { 200: listOf(sale) },
  'GET /stock': { 200: listOf(shape({ storeId: id, productId: id, qty: whole, updatedAt: instant })) },
  'POST /stock/moves': { 200: move, 201: move },
  'GET /instructions': { 200: listOf(instruction) },
  'POST /instructions': { 201: instruction },
  'GET /instructions/:id': { 200: instruction },
  ...Object.fromEntries(
    ['ship', 'receive', 'cancel'].map((step) => [`POST /instructions/:id/${step}`, { 200: instruction }]),
  ),
  'GET /reports': { 200: report },
};
