// The chain board's rules: what needs attention, and how stores add up.
import { sumBy } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from './days.js';

/** Most urgent first. */
export const ATTENTION_KINDS = [
  'refused',
  'gap',
  'flagged',
  'held',
  'silent',
  'unsent',
  'unsettled',
  'variance',
  'difference',
  'out_of_turn',
  'negative',
  'provisional',
];

/** A store's negative products are counted up to this many, so that the board stays quick. */
export const MOST_NEGATIVES_COUNTED = 100;

// A register reports every minute. One that has settled may be switched off overnight.
const SILENT_WHILE_TRADING_MS = 10 * MINUTE_MS;
const SILENT_AFTER_CLOSING_MS = 36 * HOUR_MS;

const hasOpenDay = ({ lastSaleDate, lastSettledDate }) =>
  Boolean(lastSaleDate) && lastSaleDate > (lastSettledDate ?? '');

export const isSilent = (register, nowMs) =>
  nowMs - register.lastSeenAt >
  (hasOpenDay(register) || register.unsent > 0 ? SILENT_WHILE_TRADING_MS : SILENT_AFTER_CLOSING_MS);

/** Each device's latest enrolment, unless it was revoked or its register has since enrolled as another device. */
export function currentEnrolments(enrolments) {
  const replaced = new Set(enrolments.flatMap((enrolment) => enrolment.adopted));
  const latest = new Map(enrolments.map((enrolment) => [enrolment.deviceId, enrolment]));
  return [...latest.values()].filter(({ id, revoked }) => !revoked && !replaced.has(id));
}

/**
 * What is wrong with a register, as `{kind, episode, detail}`. Clearing one hides that episode only: it comes back
 * when the register falls silent again, or another number goes missing.
 */
export function registerConcerns(register, { today, nowMs }) {
  const { lastSeenAt, unsent, flagged, missing, lastSaleDate } = register;
  return [
    missing > 0 && { kind: 'gap', episode: missing, detail: { count: missing } },
    flagged > 0 && { kind: 'held', episode: `${today}:${flagged}`, detail: { count: flagged } },
    isSilent(register, nowMs) && { kind: 'silent', episode: lastSeenAt, detail: {} },
    unsent > 0 && { kind: 'unsent', episode: `${today}:${unsent}`, detail: { count: unsent } },
    hasOpenDay(register) &&
      lastSaleDate < today && { kind: 'unsettled', episode: lastSaleDate, detail: { bizDate: lastSaleDate } },
  ].filter(Boolean);
}

export const byUrgency = (a, b) =>
  ATTENTION_KINDS.indexOf(a.kind) - ATTENTION_KINDS.indexOf(b.kind) || b.at - a.at || (a.id < b.id ? -1 : 1);

export const attentionCount = ({ attention }) => sumBy(Object.values(attention), Number);

const ADDED_UP = ['total', 'net', 'transactions', 'guests', 'lastYear', 'monthTotal'];

/** The board's figures for several stores together. A budget is null when none of them has one. */
export function sumStores(stores) {
  const sum = (figure) => sumBy(stores, (store) => store[figure] ?? 0);
  const counts = ATTENTION_KINDS.map((kind) => [kind, sumBy(stores, (store) => store.attention[kind] ?? 0)]);
  return {
    ...Object.fromEntries(ADDED_UP.map((figure) => [figure, sum(figure)])),
    budget: sum('budget') || null,
    monthBudget: sum('monthBudget') || null,
    storeCount: stores.length,
    withoutBudget: stores.filter((store) => store.budget === null).length,
    attention: Object.fromEntries(counts.filter(([, count]) => count > 0)),
  };
}

export const sumAreas = (stores) =>
  [...new Set(stores.map((store) => store.area))].map((area) => ({
    area,
    ...sumStores(stores.filter((store) => store.area === area)),
  }));
