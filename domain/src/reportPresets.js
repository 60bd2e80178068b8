// The named reports, and stepping a period back and forth.
import { addDays } from './days.js';
import { dayCount, mondayOf, monthOf, wholeMonth, wholeYear } from './reportPeriods.js';

const SPANS = {
  day: (date) => ({ from: date, to: date }),
  week: (date) => ({ from: mondayOf(date), to: addDays(mondayOf(date), 6) }),
  month: (date) => wholeMonth(monthOf(date)),
  year: (date) => wholeYear(date.slice(0, 4)),
};

export const SPAN_NAMES = Object.keys(SPANS);

/** The day, week, month or year around a date. A running one ends today, so that it is compared like for like. */
export function spanAround(span, date, today) {
  const { from, to } = SPANS[span](date);
  return { from, to: from <= today && today < to ? today : to };
}

/** The period before (-1) or after (1). Without a `span` it keeps its number of days. */
export function stepPeriod({ span, from, to }, step, today) {
  if (span) return spanAround(span, addDays(SPANS[span](from)[step < 0 ? 'from' : 'to'], step), today);
  const days = step * dayCount({ from, to });
  return { from: addDays(from, days), to: addDays(to, days) };
}

/** `lead` names the columns that come first. A `chain` preset covers every store in reach. */
export const PRESETS = {
  status: { span: 'day', groupBy: 'hour' },
  daily: { span: 'day', groupBy: 'department' },
  chainDaily: { span: 'day', groupBy: 'store', chain: true },
  monthly: { span: 'month', groupBy: 'day' },
  chainMonthly: { span: 'month', groupBy: 'store', chain: true },
  months: { span: 'year', groupBy: 'month' },
  yearOnYear: { span: 'year', groupBy: 'month', lead: 'lastYear' },
  budget: { span: 'month', groupBy: 'day', lead: 'budget' },
  weeks: { span: 'month', groupBy: 'week' },
  weekdays: { span: 'month', groupBy: 'weekday' },
  hours: { span: 'month', groupBy: 'hour' },
  products: { span: 'month', groupBy: 'product' },
  departments: { span: 'month', groupBy: 'department' },
  abc: { span: 'month', groupBy: 'product', lead: 'abc' },
};
