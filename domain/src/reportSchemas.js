import { z } from 'zod';
import * as field from './fields.js';
import { dayCount } from './reportPeriods.js';

export const GROUPINGS = ['day', 'week', 'month', 'weekday', 'hour', 'product', 'department', 'store'];

// A comparison lists every day of its period, with or without sales.
export const MOST_DAYS_COMPARED = 3660;

const period = z.object({
  from: field.date,
  to: field.date,
  storeId: field.id.optional(),
  lang: z.enum(['ja', 'en']).default('ja'),
});
const inOrder = (schema) => schema.refine(({ from, to }) => from <= to, { path: ['to'], error: 'periodOrder' });

export const journalQuery = inOrder(period);
export const reportQuery = inOrder(
  period.extend({ groupBy: z.enum(GROUPINGS).default('day'), compare: z.stringbool().default(false) }),
);

export const isTooLongToCompare = (query) => dayCount(query) > MOST_DAYS_COMPARED;
