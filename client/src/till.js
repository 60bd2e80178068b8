import { CASH_EVENTS, valueOfPieces } from '@pos/domain/cashEvents';
import { storeDay } from '@pos/domain/days';
import { conflict } from '@pos/domain/refusal';
import { expectedCash, summariseTill } from '@pos/domain/tillSummary';

const MOST_SHEETS_LISTED = 200;

const EMPTY_MEMORY = { lastFloat: 0, floatPeriod: null, sheets: [] };

/** The cash in this register's drawer. It reads only the journal, so all of it works offline. */
export async function openTill(client) {
  const { vault, journal, records, session, enrolment, masters, now } = client;
  /** `sheets` holds the receipt numbers of the latest checks and settlements, newest first. */
  const memory = await vault.cell('till', EMPTY_MEMORY);
  const remembering = (fields) => [memory, { ...memory.getState(), ...fields }];
  const deviceId = () => enrolment.store.getState().deviceId;
  const currentPeriod = () => `${deviceId()} ${journal.head.getState().settledThrough}`;

  /**
   * - `closingDay`: the business day that a settlement would close, which is that of the latest record.
   * - `isOverdue`: that day is over. `canSettle`: it has begun. `needsFloat`: the day is open and has no float yet.
   */
  function status() {
    const { lastRecordDate, lastSettledDate } = records.days();
    const businessDay = records.businessDay();
    const today = storeDay(Math.max(now(), client.sync.lastServerMs()), masters.getState().store);
    const isOverdue =
      Boolean(lastRecordDate) && lastRecordDate > (lastSettledDate ?? '') && lastRecordDate < businessDay;
    const closingDay = isOverdue ? lastRecordDate : businessDay;
    const canSettle = closingDay <= today;
    const { lastFloat, floatPeriod } = memory.getState();
    const hasFloat = floatPeriod === currentPeriod();
    const needsFloat = !hasFloat && canSettle && !isOverdue;
    return { businessDay, closingDay, lastSettledDate, isOverdue, canSettle, hasFloat, needsFloat, lastFloat };
  }

  async function readPeriod() {
    const entries = [];
    await journal.scan({ fromSeq: journal.head.getState().settledThrough + 1 }, (batch) => {
      entries.push(...batch.filter((entry) => entry.path === '/sales' && entry.deviceId === deviceId()));
    });
    const summary = summariseTill(
      entries.map(({ body, context }) => ({ record: body, refund: context.refund })),
      memory.getState().lastFloat,
    );
    return { summary, expected: expectedCash(summary), events: entries.filter((entry) => entry.kind in CASH_EVENTS) };
  }

  let lastRead = null;

  /** Everything since the last settlement, sent or not: its `summary`, the `expected` cash and the cash `events`. */
  async function period() {
    // Only a new entry, or a voided one, changes it. Voiding always replaces the review list.
    const version = [deviceId(), journal.head.getState().lastSeq, journal.review.getState()];
    if (lastRead?.version.every((part, index) => part === version[index])) return lastRead.period;
    const read = await readPeriod();
    lastRead = { version, period: read };
    return read;
  }

  async function recordEvent(kind, fields, options) {
    session.require(CASH_EVENTS[kind].needs);
    return records.record(async () => ({ kind, ...(await fields()) }), options);
  }

  // Counting the drawer after midnight must not open the new day, so these records stay on the day being closed.
  const onClosingDay = () => ({ bizDate: status().closingDay });

  async function countFields(denominations, moreSummary) {
    const { summary, expected } = await period();
    const counted = valueOfPieces(denominations);
    return { ...onClosingDay(), denominations, expected, counted, summary: { ...summary, ...moreSummary } };
  }

  const listSheet = ({ receiptNo }) =>
    remembering({ sheets: [receiptNo, ...memory.getState().sheets].slice(0, MOST_SHEETS_LISTED) });

  function requireSettleable() {
    client.devices.cards.assertResolved();
    if (!status().canSettle) throw conflict('already_settled', 'This register has already settled today.');
  }

  return {
    memory,
    status,
    period,
    requireSettleable,

    /** Entering it again before the settlement corrects it. */
    setFloat: (amount) =>
      recordEvent('float', () => ({ amount, ...onClosingDay() }), {
        also: () => [remembering({ lastFloat: amount, floatPeriod: currentPeriod() })],
      }),

    /** Pieces put into the drawer count up, and pieces taken out count down. */
    makeChange: (denominations) => recordEvent('change', () => ({ denominations })),
    payIn: ({ amount, reason }) => recordEvent('payIn', () => ({ amount, reason })),
    payOut: ({ amount, reason }) => recordEvent('payOut', () => ({ amount, reason })),
    noteDrawerOpening: () => recordEvent('drawer', onClosingDay),

    check: (denominations) =>
      recordEvent('check', () => countFields(denominations), { also: (record) => [listSheet(record)] }),

    /** Closes the day and discards the held sales, in one write. */
    settle(denominations) {
      const held = client.holds.store;
      function fields() {
        requireSettleable();
        return countFields(denominations, { heldDiscarded: held.getState().carts.length });
      }
      return recordEvent('settle', fields, {
        also: (record) => [listSheet(record), [held, { ...held.getState(), carts: [] }]],
      });
    },

    /** The journal entries of this register's checks and settlements that it still keeps, newest first. */
    async sheets() {
      const entries = await Promise.all(
        memory.getState().sheets.map((receiptNo) => journal.findByReceiptNo(receiptNo)),
      );
      return entries.filter((entry) => entry?.deviceId === deviceId());
    },
  };
}
