// Each input's rules, declared once for the forms and the server.
// A custom message is a key under `validation` in the app's translations.
import { z } from 'zod';
import { normaliseCode } from './codes.js';
import { LIMITS } from './limits.js';

// PostgreSQL cannot store NUL or half a surrogate pair, and printers obey control characters.
const PRINTABLE = /^[^\p{Cc}\p{Cs}]*$/u;
const PRINTABLE_LINES = /^(?:\n|[^\p{Cc}\p{Cs}])*$/u;

export const text = (maxLength = LIMITS.nameLength) => z.string().trim().max(maxLength).regex(PRINTABLE, 'printable');
export const paragraph = (maxLength) => z.string().trim().max(maxLength).regex(PRINTABLE_LINES, 'printable');

export const id = z.string().regex(/^[\w:-]{1,100}$/, 'required');
export const name = text().min(1);
export const yen = z.int().min(0).max(LIMITS.yen);
export const quantity = z.int().min(1).max(LIMITS.unitsPerLine);
export const date = z.iso.date();
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'month');
export const instant = z.iso.datetime({ offset: true });
export const pin = z.string().regex(/^\d{4,6}$/, 'pin');
export const password = z.string().min(10).max(200);
export const ratePct = z.number().min(0).max(100).multipleOf(0.01);
export const rounding = z.enum(['floor', 'round', 'ceil']);
export const taxMode = z.enum(['inclusive', 'exclusive']);

const SPELT_CODE_LENGTH = 4 * LIMITS.codeLength;
export const productCode = z
  .string()
  .max(SPELT_CODE_LENGTH, 'codeLength')
  .overwrite(normaliseCode)
  .min(1)
  .max(LIMITS.codeLength)
  .regex(PRINTABLE, 'printable');

/** The query of every list. */
export const page = z.object({
  cursor: text(500).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.rowsPerPage).default(100),
});

/** What a queued request adds, since it travels under the register's token and may arrive days later. */
export const queuedBy = {
  employeeId: id.optional(),
  approvedBy: id.nullish(),
  receiptPrefix: id.optional(),
  offline: z.boolean().default(false),
  at: instant.optional(),
};
