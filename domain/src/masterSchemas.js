// The small reference data that head office maintains. Masters are retired, never deleted.
import { identity, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { isTimeZone } from './days.js';
import * as field from './fields.js';
import { PERMISSIONS } from './permissions.js';

const retired = z.boolean().default(false);
const optionalText = field.text().default('');
const distinct = (list, keyOf = identity) =>
  list.refine((items) => uniqBy(items, keyOf).length === items.length, 'repeated');

const LARGEST_BUDGET_YEN = 999_999_999_999;
export const ATTRIBUTE_KINDS = ['color', 'size', 'brand'];

export const storeSchema = z.object({
  code: field.text(20).min(1),
  name: field.name,
  area: optionalText,
  open: z.boolean().default(true),
  taxMode: field.taxMode.default('inclusive'),
  registrationNo: z
    .string()
    .regex(/^(T\d{13})?$/, 'registrationNo')
    .default(''),
  address: optionalText,
  phone: field.text(30).default(''),
  receiptHeader: field.paragraph(400).default(''),
  timeZone: z.string().max(64).refine(isTimeZone, 'timeZone').default('Asia/Tokyo'),
  dateChangeHour: z.int().min(0).max(23).default(0),
});

export const storeOpeningSchema = storeSchema.extend({ registerName: field.name });

export const deviceSchema = z.object({
  storeId: field.id,
  name: field.name,
  kind: z.enum(['register', 'office']).default('register'),
  printerAddr: field.text().nullable().default(null),
  paperWidthMm: z.literal([58, 80]).default(80),
  drawerViaPrinter: z.boolean().default(true),
  cardTerminalId: field.text().nullable().default(null),
  retired,
});

export const roleSchema = z.object({ name: field.name, permissions: z.array(z.enum(PERMISSIONS)).max(100), retired });

export const employeeSchema = z.object({
  name: field.name,
  pin: field.pin,
  roleId: field.id,
  storeIds: z.array(field.id).max(1000).default([]),
  allStores: z.boolean().default(false),
  active: z.boolean().default(true),
});

const rateChangeSchema = z.object({ startsOn: field.date, ratePct: field.ratePct });

export const taxRateSchema = z.object({
  name: field.name,
  ratePct: field.ratePct,
  reduced: z.boolean(),
  rounding: field.rounding,
  changes: distinct(z.array(rateChangeSchema).max(50), (change) => change.startsOn).default([]),
  retired,
});

export const departmentSchema = z.object({ name: field.name, taxRateId: field.id, retired });

export const attributeSchema = z.object({ kind: z.enum(ATTRIBUTE_KINDS), value: field.name, retired });

export const purchaseCategorySchema = z.object({ name: field.name, retired });

/** After the two-digit prefix comes the item, and the price ends at the check digit. */
export const barcodeLayoutSchema = z
  .object({
    prefix: z.string().regex(/^(02|2\d)$/, 'inStorePrefix'),
    itemDigits: z.int().min(4).max(6),
    priceDigits: z.int().min(4).max(6),
  })
  .refine((layout) => layout.itemDigits + layout.priceDigits <= 10, { path: ['priceDigits'], error: 'layoutTooLong' });

export const settingsSchema = z.object({
  name: field.name,
  segments: distinct(z.array(field.name).max(20)).default(['子ども', '10〜20代', '30〜40代', '50〜60代', '70代以上']),
  denominations: distinct(z.array(z.int().min(1).max(100_000)).min(1).max(20)).default([
    1, 5, 10, 50, 100, 500, 1000, 5000, 10_000,
  ]),
  barcodeLayouts: distinct(z.array(barcodeLayoutSchema).max(11), (layout) => layout.prefix).default([]),
});

/** A null amount means that the month has no budget. */
const monthBudget = z.object({ month: field.month, amount: z.int().min(0).max(LARGEST_BUDGET_YEN).nullable() });

export const budgetSchema = monthBudget.extend({ storeId: field.id });

export const budgetPlanSchema = z.object({
  storeId: field.id,
  months: distinct(z.array(monthBudget).max(120), (budget) => budget.month),
});

export const BUILT_IN_TAX_RATES = [
  { name: '標準税率', ratePct: 10, reduced: false, rounding: 'floor' },
  { name: '軽減税率', ratePct: 8, reduced: true, rounding: 'floor' },
  { name: '非課税', ratePct: 0, reduced: false, rounding: 'floor' },
];
