// A period is `{from, to}`, with both dates included.
import { addDays, DAY_MS } from './days.js';

export const monthOf = (date) => date.slice(0, 7);

export function daysInMonth(month) {
  const lastDay = new Date(`${month}-01`);
  lastDay.setUTCMonth(lastDay.getUTCMonth() + 1, 0);
  return lastDay.getUTCDate();
}

export const wholeMonth = (month) => ({ from: `${month}-01`, to: `${month}-${daysInMonth(month)}` });
export const wholeYear = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const dayCount = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
export const datesIn = (period) => Array.from({ length: dayCount(period) }, (_, day) => addDays(period.from, day));
export const includesDate = ({ from, to }, date) => from <= date && date <= to;

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;
export const mondayOf = (date) => addDays(date, 1 - weekdayOf(date));

/** The row that a date falls in, for each grouping that follows the calendar. */
export const CALENDAR_KEYS = { day: (date) => date, week: mondayOf, month: monthOf, weekday: weekdayOf };

const aYearBefore = (date) =>
  `${String(date.slice(0, 4) - 1).padStart(4, '0')}${date.slice(4).replace('-02-29', '-02-28')}`;

/** The same dates a year earlier. 29 February is compared with the 28th, and whole months with whole months. */
export function lastYearOf({ from, to }) {
  const isWholeMonths = from.endsWith('-01') && to === wholeMonth(monthOf(to)).to;
  return { from: aYearBefore(from), to: isWholeMonths ? wholeMonth(monthOf(aYearBefore(to))).to : aYearBefore(to) };
}

/** What a monthly budget allows for the first `days` of its month. Rounding the running total keeps the month exact. */
export const budgetThrough = (amount, days, monthDays) => Math.floor((amount * days) / monthDays);

/** The part of a `{month, amount}` budget that falls in the period. */
export function budgetWithin({ month, amount }, { from, to }) {
  if (month < monthOf(from) || month > monthOf(to)) return 0;
  if (month > monthOf(from) && month < monthOf(to)) return amount;
  const monthDays = daysInMonth(month);
  const before = month === monthOf(from) ? from.slice(8) - 1 : 0;
  const through = month === monthOf(to) ? Number(to.slice(8)) : monthDays;
  return budgetThrough(amount, through, monthDays) - budgetThrough(amount, before, monthDays);
}
