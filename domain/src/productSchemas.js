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

/** With `version`, the edit is refused if someone else has changed the product since. */
export const productEditSchema = productSchema
  .partial()
  .extend({ status: z.enum(['active', 'retired']).optional(), version: z.int().optional() });

export const emergencyProductSchema = z.object({
  code: field.productCode,
  name: field.name,
  price: field.yen,
  deptId: field.id,
});

export const emergencyRequestSchema = emergencyProductSchema.extend({
  id: field.id,
  status: z.literal('provisional'),
  ...field.queuedBy,
});
