// Turns an entry's `{field: [before, after]}` into words.
import * as fields from '@pos/domain/fields';
import { difference, identity, sortBy } from 'es-toolkit';
import { attributeLabel, byId, storeNames } from '../../../features/masters/options';
import { formatDate, formatMonth, formatNumber, formatYen, t } from '../../../locales';

const NO_VALUE = '—';

const listed = (format) => (items, masters) =>
  items.map((item) => format(item, masters)).join(t('common.listSeparator'));
const nameIn = (kind) => (id, masters) => byId(masters[kind], id)?.name ?? t('audit.unnamed');
const textUnder = (key) => (value) => t(`${key}.${value}`, { defaultValue: value });
const yen = (amount) => formatYen(amount);
const starting = (startsOn, what) => t('audit.starting', { date: formatDate(startsOn), what });

const FORMATS = {
  price: yen,
  cost: yen,
  denominations: listed(yen),
  delta: (delta) => formatNumber(delta, { signed: true }),
  ratePct: (ratePct) => `${ratePct}%`,
  dateChangeHour: (hour) => `${hour}:00`,
  priceChanges: listed(({ startsOn, price }) =>
    starting(startsOn, price === null ? t('products.prices.chain') : yen(price)),
  ),
  changes: listed(({ startsOn, ratePct }) => starting(startsOn, `${ratePct}%`)),
  barcodeLayouts: listed(({ prefix, itemDigits, priceDigits }) => `${prefix} (${itemDigits}+${priceDigits})`),
  deptId: nameIn('departments'),
  taxRateId: nameIn('taxRates'),
  purchaseCategoryId: nameIn('purchaseCategories'),
  roleId: nameIn('roles'),
  storeId: nameIn('stores'),
  storeIds: (storeIds, { stores }) => storeNames(stores, storeIds),
  attrIds: (ids, { attributes }) => listed(attributeLabel)(attributes.filter(({ id }) => ids.includes(id))),
  status: textUnder('audit.statuses'),
  taxMode: textUnder('masters.stores.taxModes'),
  rounding: textUnder('masters.tax-rates.roundings'),
  kind: (kind) => t([`masters.devices.kinds.${kind}`, `masters.attributes.kinds.${kind}`]),
};

function plain(value) {
  if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
  return Array.isArray(value) ? listed(identity)(value) : String(value);
}

const isBlank = (value) => value === null || value.length === 0;

function permissionLines([before, after]) {
  const line = (key, permissions) => ({
    label: t(`audit.${key}`),
    text: listed(textUnder('permissions'))(permissions),
  });
  return [line('granted', difference(after, before ?? [])), line('withdrawn', difference(before ?? [], after))];
}

function fieldLines(field, [before, after], masters) {
  if (field === 'permissions') return permissionLines([before, after]);
  const isMonth = fields.month.safeParse(field).success;
  const label = isMonth ? formatMonth(field) : textUnder('audit.fields')(field);
  // The trail notes that these changed, and never what to.
  if (before === null && after === null) return [{ label, text: t('audit.changed') }];
  const format = isMonth ? yen : (FORMATS[field] ?? plain);
  const show = (value) => (isBlank(value) ? NO_VALUE : format(value, masters));
  if (!isBlank(before)) return [{ label, text: `${show(before)} → ${show(after)}` }];
  return isBlank(after) || after === false ? [] : [{ label, text: show(after) }];
}

/** `{label, text}` for each change that is worth reading. */
export function describeChanges({ subject, changes }, masters) {
  if (subject === 'pin-clash') return [];
  const { mergedInto, ...readable } = changes;
  // A row has room for only its first lines, and the price matters most.
  return sortBy(Object.entries(readable), [([field]) => (field === 'price' ? 0 : 1)])
    .flatMap(([field, change]) => fieldLines(field, change, masters))
    .filter(({ text }) => text);
}
