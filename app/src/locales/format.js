import { formatYen as yen } from '@pos/domain/money';
import { wallClock } from '@pos/domain/days';
import { format, formatDistanceStrict, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import i18next from 'i18next';

const DATE_LOCALES = { ja, en: enUS };
const JUST_NOW_MS = 60_000;
const NO_VALUE = '—';

let timeZone = 'Asia/Tokyo';

/** Instants are shown on the store's clock, whatever the device's is set to. */
export function setDisplayTimeZone(storeTimeZone) {
  timeZone = storeTimeZone;
}

const locale = () => DATE_LOCALES[i18next.language];
const isCalendarDate = (when) => typeof when === 'string' && when.length <= 'YYYY-MM-DD'.length;
const toMs = (when) => new Date(when).getTime();

function onStoreClock(when) {
  if (isCalendarDate(when)) return parseISO(when);
  const { date, time } = wallClock(toMs(when), timeZone);
  return parseISO(`${date}T${time}`);
}

/** Each takes a YYYY-MM-DD date, an ISO instant or epoch milliseconds. */
const formatter = (pattern) => (when) =>
  when ? format(onStoreClock(when), i18next.t(`common.formats.${pattern}`), { locale: locale() }) : NO_VALUE;

export const formatDate = formatter('date');
export const formatDay = formatter('day');
export const formatMonth = formatter('month');
export const formatTime = formatter('time');
export const formatDateTime = formatter('dateTime');

export function formatAgo(when, nowMs = Date.now()) {
  if (!when) return NO_VALUE;
  if (nowMs - toMs(when) < JUST_NOW_MS) return i18next.t('common.justNow');
  return formatDistanceStrict(toMs(when), nowMs, { addSuffix: true, roundingMethod: 'floor', locale: locale() });
}

const plus = (number, signed) => (signed && number > 0 ? '+' : '');
const isMissing = (number) => !Number.isFinite(number);

export const formatYen = (amount, { signed } = {}) =>
  isMissing(amount) ? NO_VALUE : plus(amount, signed) + yen(Math.round(amount)).replace('-', '−');

const grouped = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export const formatNumber = (number, { signed } = {}) =>
  isMissing(number) ? NO_VALUE : plus(number, signed) + grouped.format(number).replace('-', '−');

/** Takes a percentage: 12.34 reads 12.3%. */
export const formatPercent = (percent) => (isMissing(percent) ? NO_VALUE : `${percent.toFixed(1).replace('-', '−')}%`);
