// Turns sums by key into a report's rows. A calendar grouping is given sums by date.
import { groupBy, sumBy } from 'es-toolkit';
import { abcClasses, addSums, byTotal, figuresOf, noSums, regroup, totalOf } from './reportFigures.js';
import {
  budgetThrough,
  budgetWithin,
  CALENDAR_KEYS,
  datesIn,
  daysInMonth,
  includesDate,
  lastYearOf,
  monthOf,
} from './reportPeriods.js';

export const dimensionOf = (grouping) => (grouping in CALENDAR_KEYS ? 'day' : grouping);

export const grandSums = (sumsByKey) => [...sumsByKey.values()].reduce(addSums, noSums('day'));

const byKey = (a, b) => (a.key < b.key ? -1 : 1);

/** Null, not zero, where no budget is set. */
export const budgetFor = (budgets, period) => sumBy(budgets, (budget) => budgetWithin(budget, period)) || null;

function dailyBudgets(budgets, dates) {
  const byMonth = groupBy(budgets, (budget) => budget.month);
  const shareOf = (date) => {
    const [day, monthDays] = [Number(date.slice(8)), daysInMonth(monthOf(date))];
    const share = ({ amount }) => budgetThrough(amount, day, monthDays) - budgetThrough(amount, day - 1, monthDays);
    return sumBy(byMonth[monthOf(date)] ?? [], share);
  };
  return new Map(dates.map((date) => [date, shareOf(date)]));
}

function calendarComparisons(grouping, period, { lastYear, budgets }, rowOf) {
  const keyOf = CALENDAR_KEYS[grouping];
  const dates = datesIn(period);
  const budgetOn = dailyBudgets(budgets, dates);
  const earlierDates = (own) => {
    if (grouping !== 'weekday') return datesIn(lastYearOf({ from: own[0], to: own.at(-1) }));
    return datesIn(lastYearOf(period)).filter((date) => keyOf(date) === keyOf(own[0]));
  };
  return Object.values(groupBy(dates, keyOf)).map((own) => ({
    ...rowOf(keyOf(own[0])),
    lastYear: sumBy(earlierDates(own), (date) => totalOf(lastYear.get(date))),
    budget: sumBy(own, (date) => budgetOn.get(date)) || null,
  }));
}

function otherComparisons(grouping, period, { current, lastYear, budgets }, rowOf) {
  const byStore = grouping === 'store' ? groupBy(budgets, (budget) => budget.storeId) : null;
  const keys = new Set([...current.keys(), ...lastYear.keys(), ...Object.keys(byStore ?? {})]);
  return [...keys].map((key) => {
    const row = rowOf(key);
    row.lastYear = totalOf(lastYear.get(key));
    if (byStore) row.budget = budgetFor(byStore[key] ?? [], period);
    return row;
  });
}

/**
 * `found` is `{current, lastYear?, budgets?}`. With a comparison, a row stands for every date of the period, and for
 * whatever sold only last year.
 */
export function reportRows({ groupBy: grouping, from, to, withCosts }, found) {
  const keyOf = CALENDAR_KEYS[grouping];
  const sumsByKey = keyOf ? regroup(found.current, keyOf) : found.current;
  const rowOf = (key) =>
    figuresOf(sumsByKey.get(key) ?? noSums(grouping), withCosts, grouping === 'hour' ? Number(key) : key);
  const compare = keyOf ? calendarComparisons : otherComparisons;
  const rows = found.lastYear ? compare(grouping, { from, to }, found, rowOf) : [...sumsByKey.keys()].map(rowOf);
  rows.sort(keyOf || grouping === 'hour' ? byKey : byTotal);
  if (grouping === 'product') abcClasses(rows.map((row) => row.total)).forEach((abc, rank) => (rows[rank].abc = abc));
  return rows;
}

/** Last year's dates that any row may ask for: a row for the whole of February reaches the 29th. */
export function comparedPeriod(period) {
  const { from, to } = lastYearOf(period);
  return { from, to: to.endsWith('-02-28') ? `${monthOf(to)}-${daysInMonth(monthOf(to))}` : to };
}

export const totalWithin = (sumsByDate, period) =>
  sumBy([...sumsByDate], ([date, sums]) => (includesDate(period, date) ? totalOf(sums) : 0));
