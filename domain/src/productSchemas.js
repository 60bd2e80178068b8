import { z } from 'zod';
import * as field from './fields.js';
import { LIMITS } from './limits.js';

/** No defaults here, so that `.partial()` describes an edit. */
export const productSchema = z.object({
  code: field.productCode.nullish(),
  extraCodes: z.array(field.productCode).max(LIMITS.codesPerProduct).optional(),
  name: field.name,
  price: field.yen,
  deptId: field.id,
  taxRateId: field.id.nullish(),
  cost: field.yen.nullish(),
  attrIds: z.array(field.id).max(20).optional(),
  purchaseCategoryId: field.id.nullish(),
});

/** In a form, a code left empty is no code. */
export const productFormSchema = productSchema.extend({
  code: z.preprocess((typed) => typed?.trim() || null, field.productCode.nullable()),
});

/** With `version`, the edit is refused if someone else has changed the product since. */
export const productEditSchema = productSchema
  .partial()
  .extend({ status: z.enum(['active', 'retired']).optional(), version: z.int().optional() });

/** Whose price: these stores', an area's, or with neither the chain's. */
const priceTarget = z.object({
  storeIds: z.array(field.id).min(1).max(1000).optional(),
  area: field.name.optional(),
});

/** With no date the price applies at once. A null price returns the stores to the chain's. */
export const priceChangeSchema = priceTarget
  .extend({ price: field.yen.nullable(), startsOn: field.date.nullish() })
  .refine(({ price, storeIds, area }) => price !== null || storeIds || area, { path: ['price'], error: 'required' });

export const priceCancellationSchema = priceTarget.extend({ startsOn: field.date });

export const emergencyProductSchema = z.object({
  code: field.productCode,
  name: field.name,
  price: field.yen,
  deptId: field.id,
});

export const emergencyRequestSchema = emergencyProductSchema.extend({
  id: field.id,
  status: z.literal('provisional'),
  labelled: z.boolean().optional(),
  ...field.queuedBy,
});
