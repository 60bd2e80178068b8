// A date is `YYYY-MM-DD` text in a store's own time zone, so dates compare as strings.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MOST_CACHED_OFFSETS = 10_000;
const LONGEST_CLOCK_SLIP_DAYS = 7;

const formatters = new Map();
const offsets = new Map();

function measureOffsetMs(atMs, timeZone) {
  if (!formatters.has(timeZone)) {
    const fields = { day: 'numeric', hour: 'numeric', minute: 'numeric', hourCycle: 'h23' };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...fields }));
  }
  const parts = formatters.get(timeZone).formatToParts(atMs);
  const [day, hour, minute] = ['day', 'hour', 'minute'].map((type) => Number(parts.find((p) => p.type === type).value));
  const dayShift = [0, 1, -1].find((shift) => new Date(atMs + shift * DAY_MS).getUTCDate() === day);
  const utc = new Date(atMs);
  return dayShift * DAY_MS + (hour - utc.getUTCHours()) * HOUR_MS + (minute - utc.getUTCMinutes()) * MINUTE_MS;
}

// Asking Intl costs more than storing a sale, and zones change offset only on a quarter hour.
function offsetMs(atMs, timeZone) {
  const stepMs = Math.floor(atMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  const key = `${timeZone} ${stepMs}`;
  if (!offsets.has(key)) {
    if (offsets.size >= MOST_CACHED_OFFSETS) offsets.clear();
    offsets.set(key, measureOffsetMs(stepMs, timeZone));
  }
  return offsets.get(key);
}

export function isTimeZone(timeZone) {
  try {
    measureOffsetMs(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

export const toInstant = (atMs) => new Date(atMs).toISOString();

/** What the clock on the store's wall shows: `{date, time, hour}`. */
export function wallClock(atMs, timeZone) {
  const shown = toInstant(atMs + offsetMs(atMs, timeZone));
  return { date: shown.slice(0, 10), time: shown.slice(11, 16), hour: Number(shown.slice(11, 13)) };
}

export const addDays = (date, days) => toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);

/** The store's trading day, which begins at its date-change hour. */
export function storeDay(atMs, { timeZone, dateChangeHour }) {
  const { date, hour } = wallClock(atMs, timeZone);
  return hour < dateChangeHour ? addDays(date, -1) : date;
}

const latest = (...dates) => dates.filter(Boolean).reduce((a, b) => (a > b ? a : b));

/**
 * The day a register books to. A clock set back does not reopen the past: the day never falls behind the server's
 * last known time or the latest record. A record far in the future is itself a clock fault, and is ignored.
 */
export function businessDay({ store, nowMs, serverMs, lastSettledDate, lastRecordDate }) {
  const today = storeDay(Math.max(nowMs, serverMs ?? 0), store);
  const isPlausible = (date) => date && date <= addDays(today, LONGEST_CLOCK_SLIP_DAYS);
  return latest(
    today,
    isPlausible(lastSettledDate) && addDays(lastSettledDate, 1),
    isPlausible(lastRecordDate) && lastRecordDate,
  );
}
