import { z } from 'zod';
import * as field from './fields.js';
import { LIMITS } from './limits.js';

export const COUNTS_PER_REQUEST = 20_000;

const delta = z.int().min(-LIMITS.yen).max(LIMITS.yen);

export const adjustmentSchema = z.object({
  id: field.id,
  storeId: field.id,
  productId: field.id,
  delta,
  reason: z.literal('adjust'),
  note: field.text().nullish(),
});

/** A person must say why. Other programs may leave the note out. */
export const adjustmentFormSchema = z.object({ direction: z.literal([1, -1]), qty: field.quantity, note: field.name });

const countedQty = z.int().min(0).max(LIMITS.yen);

export const recountSchema = z.object({ qty: countedQty });

export const stocktakeSchema = z.object({
  id: field.id.optional(),
  storeId: field.id.optional(),
  name: field.text().default(''),
  counts: z
    .record(field.id, countedQty)
    .refine((counts) => Object.keys(counts).length <= COUNTS_PER_REQUEST, `at most ${COUNTS_PER_REQUEST} products`)
    .default({}),
  status: z.enum(['open', 'confirmed']).default('open'),
  at: field.instant.optional(),
});

/** Counts of one product add up, as for a shelf and a stockroom. A `recount` replaces those before it. */
export const countsSchema = z.object({
  id: field.id,
  lines: z
    .array(
      z.object({
        productId: field.id,
        qty: countedQty,
        at: field.instant.optional(),
        recount: z.boolean().default(false),
      }),
    )
    .min(1)
    .max(COUNTS_PER_REQUEST),
  ...field.queuedBy,
});
