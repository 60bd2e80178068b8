import { addDays } from '@pos/domain/days';
import { formatDate, formatDay, formatMonth, t } from '../../../locales';

const BAR_LABEL_HALF_WIDTHS = 16;

const monthAndDay = (date) => `${Number(date.slice(5, 7))}/${Number(date.slice(8))}`;
const weekday = ({ key }) => t('reports.weekdays', { returnObjects: true })[key - 1];

function named({ name, isDepartmentKey }) {
  if (!name) return t('reports.unknownProduct');
  return isDepartmentKey ? t('reports.departmentKey', { name }) : name;
}

const ROW_LABELS = {
  day: ({ key }) => formatDay(key),
  week: ({ key }) => t('reports.range', { from: monthAndDay(key), to: monthAndDay(addDays(key, 6)) }),
  month: ({ key }) => formatMonth(`${key}-01`),
  weekday,
  hour: ({ key }) => t('reports.hourBand', { hour: key }),
};

const BAR_LABELS = {
  day: ({ key }) => monthAndDay(key),
  week: ({ key }) => monthAndDay(key),
  month: ({ key }) => key.slice(2).replace('-', '/'),
  weekday,
  hour: ({ key }) => String(key),
};

function shortName(row) {
  const letters = [...named(row)];
  let width = 0;
  const end = letters.findIndex((letter) => (width += letter > '~' ? 2 : 1) > BAR_LABEL_HALF_WIDTHS);
  return end === -1 ? letters.join('') : `${letters.slice(0, end - 1).join('')}…`;
}

export const isRanked = (groupBy) => !(groupBy in ROW_LABELS);
export const rowLabel = (groupBy, row) => (ROW_LABELS[groupBy] ?? named)(row);
export const barLabel = (groupBy, row) => (BAR_LABELS[groupBy] ?? shortName)(row);

export const periodLabel = ({ from, to }) =>
  from === to ? formatDate(from) : t('reports.range', { from: formatDate(from), to: formatDate(to) });
