import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import * as field from './fields.js';
import { LIMITS } from './limits.js';

export const LINES_PER_INSTRUCTION = 1000;
export const LINES_PER_DISTRIBUTION = 20_000;
const STORES_PER_DISTRIBUTION = 1000;
// Leaves room for the number that each transfer of a distribution adds.
const requestId = field.id.max(90);

const linesOf = (qty) => z.array(z.object({ productId: field.id, qty })).max(LINES_PER_INSTRUCTION);
const askedLines = linesOf(field.quantity).min(1, 'noLines');
const optionalText = field.text().nullish();

export const instructionSchema = z
  .object({
    id: requestId.optional(),
    type: z.enum(['transfer', 'order']),
    fromStoreId: field.id.nullish(),
    toStoreId: field.id,
    supplier: optionalText,
    note: optionalText,
    lines: askedLines,
  })
  .refine(({ type, fromStoreId }) => type === 'order' || fromStoreId, { path: ['fromStoreId'], error: 'required' })
  .refine(({ type, fromStoreId, toStoreId }) => type === 'order' || fromStoreId !== toStoreId, {
    path: ['toStoreId'],
    error: 'sameStore',
  });

export const distributionSchema = z
  .object({
    id: requestId.optional(),
    fromStoreId: field.id,
    note: optionalText,
    targets: z
      .array(z.object({ toStoreId: field.id, lines: askedLines }))
      .min(1, 'noStores')
      .max(STORES_PER_DISTRIBUTION),
  })
  .refine(({ fromStoreId, targets }) => targets.every(({ toStoreId }) => toStoreId !== fromStoreId), {
    path: ['targets'],
    error: 'sameStore',
  })
  .refine(({ targets }) => sumBy(targets, ({ lines }) => lines.length) <= LINES_PER_DISTRIBUTION, {
    path: ['targets'],
    error: 'distributionTooLarge',
  });

const movedLines = linesOf(z.int().min(0).max(LIMITS.unitsPerLine)).overwrite((lines) =>
  lines.filter(({ qty }) => qty),
);

export const STEP_SCHEMAS = {
  ship: z.object({ id: field.id, lines: movedLines.min(1, 'noLines'), ...field.queuedBy }),
  receive: z.object({ id: field.id, lines: movedLines, final: z.boolean().default(false), ...field.queuedBy }),
  cancel: z.object({ id: field.id.optional(), ...field.queuedBy }),
};

/** The form's draft as a request `{path, schema, body}`. A distribution sends the same lines to each store. */
export function requestFor({ id, kind, fromStoreId, toStoreId, toStoreIds, supplier, note, lines: drafted }) {
  const lines = drafted.map(({ productId, qty }) => ({ productId, qty }));
  if (kind !== 'distribution') {
    const body = { id, type: kind, fromStoreId, toStoreId, supplier, note, lines };
    return { path: '/instructions', schema: instructionSchema, body };
  }
  const targets = toStoreIds.map((storeId) => ({ toStoreId: storeId, lines }));
  return { path: '/instructions/distribute', schema: distributionSchema, body: { id, fromStoreId, note, targets } };
}

const DRAFT_FIELDS = { targets: 'toStoreIds' };

/** The form is checked by the rules of the request that it will make. */
export const draftSchema = z.looseObject({}).superRefine((draft, context) => {
  const { schema, body } = requestFor(draft);
  const { error } = schema.safeParse(body, { error: () => '', reportInput: true });
  for (const issue of error?.issues ?? []) {
    const name = issue.path.includes('lines') ? 'lines' : issue.path[0];
    context.addIssue({ ...issue, path: [DRAFT_FIELDS[name] ?? name] });
  }
});
