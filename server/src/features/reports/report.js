// Runs through `services.read`. It returns text, which is cheap to pass from a worker and ready to send.
import { toCsv } from '@pos/domain/csv';
import { addUnder, figuresOf } from '@pos/domain/reportFigures';
import { lastYearOf } from '@pos/domain/reportPeriods';
import { budgetFor, comparedPeriod, dimensionOf, grandSums, reportRows, totalWithin } from '@pos/domain/reports';
import { reportSheet } from '@pos/domain/reportSheets';
import { readBudgets } from './budgets.js';
import { DEPARTMENT_KEY } from './facts.js';
import { productLabels } from './productLabels.js';
import { readTotals } from './totals.js';

/** Moves each merged product's sums to its survivor, in place. */
async function followMerges(db, maps) {
  const merged = await db
    .selectFrom('products')
    .select(['id', 'mergedInto'])
    .where('mergedInto', 'is not', null)
    .execute();
  for (const sumsByKey of maps) {
    for (const { id, mergedInto } of merged) {
      if (sumsByKey.has(id)) addUnder(sumsByKey, mergedInto, sumsByKey.get(id));
      sumsByKey.delete(id);
    }
  }
}

async function nameProducts(db, rows, names) {
  const labels = await productLabels(
    db,
    rows.map((row) => row.key),
  );
  for (const row of rows) {
    const label = labels.get(row.key);
    row.name = label?.name ?? null;
    row.code = label?.code ?? null;
    if (!label && row.key.startsWith(DEPARTMENT_KEY)) {
      Object.assign(row, names.get(row.key.slice(DEPARTMENT_KEY.length)), { isDepartmentKey: true });
    }
  }
}

async function readSums(db, { from, to, groupBy, compare, stores }) {
  const period = { from, to };
  const dimension = dimensionOf(groupBy);
  const readingsOver = (dayPeriod, ownPeriod) => [
    { dimension: 'day', period: dayPeriod },
    ...(dimension === 'day' ? [] : [{ dimension, period: ownPeriod }]),
  ];
  const thisYear = readingsOver(period, period);
  const yearBefore = compare ? readingsOver(comparedPeriod(period), lastYearOf(period)) : [];
  const found = await readTotals(db, stores, [...thisYear, ...yearBefore]);
  const [days, current = days] = found.slice(0, thisYear.length);
  const [lastYearDays, lastYear = lastYearDays] = found.slice(thisYear.length);
  if (groupBy === 'product') await followMerges(db, compare ? [current, lastYear] : [current]);
  const budgets = compare ? await readBudgets(db, stores.storeIds, period) : [];
  return { days, lastYearDays, current, lastYear, budgets };
}

/** `names` maps the id of each store and department to its `{name, code?}`. */
async function buildReport(db, query) {
  const { groupBy, compare, withCosts, names } = query;
  const found = await readSums(db, query);
  const rows = reportRows(query, found);
  if (groupBy === 'product') await nameProducts(db, rows, names);
  if (groupBy === 'store' || groupBy === 'department') for (const row of rows) Object.assign(row, names.get(row.key));
  const totals = figuresOf(grandSums(found.days), withCosts);
  if (!compare) return { rows, totals };
  const lastYear = totalWithin(found.lastYearDays, lastYearOf(query));
  return { rows, totals: { ...totals, lastYear, budget: budgetFor(found.budgets, query) } };
}

export const reportJson = async (db, query) => JSON.stringify(await buildReport(db, query));

export const reportCsv = async (db, query) => toCsv(reportSheet(query, await buildReport(db, query)));
