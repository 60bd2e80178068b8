import { businessDay, toInstant, wallClock } from '@pos/domain/days';
import { formatReceiptNo } from '@pos/domain/receiptNumbers';
import { checkRecord } from '@pos/domain/records';

const later = (date, other) => (date && (!other || date > other) ? date : other);

/** Writes the register's work to its journal. When a call resolves the work is safe, and on its way to the server. */
export function createRecords(client) {
  const { journal, enrolment, masters, session, now, uuid } = client;

  /** This device's latest record and settlement. The server remembers the settlement across a reinstall. */
  function days() {
    const head = journal.head.getState();
    const own = head.deviceId === enrolment.store.getState().deviceId ? head : {};
    const lastSettledDate = later(own.lastSettledDate, masters.getState().device?.lastSettledDate) ?? null;
    return { lastRecordDate: own.lastRecordDate ?? null, lastSettledDate };
  }

  const currentDay = () =>
    businessDay({ store: masters.getState().store, nowMs: now(), serverMs: client.sync.lastServerMs(), ...days() });

  async function append(plan) {
    const entry = await journal.append(async (seq) => {
      const planned = await plan(seq);
      const stamp = { deviceId: enrolment.store.getState().deviceId, mastersSeq: masters.getState().seq };
      return { ...planned, entry: { ...planned.entry, ...stamp } };
    });
    client.sync.soon();
    return entry;
  }

  return {
    days,
    businessDay: currentDay,
    /** The store's calendar date, on which prices and rates change. */
    today: () => wallClock(Math.max(now(), client.sync.lastServerMs()), masters.getState().store.timeZone).date,

    /**
     * Numbers a sale, return or cash event and stores it with the counter, and with `also` (vault writes), in one
     * write. `fields` and `also` may be functions, run inside that write. `context` stays on the register.
     */
    record: (fields, { context, also = [] } = {}) =>
      append(async (seq) => {
        const own = typeof fields === 'function' ? await fields() : fields;
        const head = journal.head.getState();
        const { receiptPrefix, deviceId } = enrolment.store.getState();
        const lastNumber = (head.receiptPrefix === receiptPrefix ? head.lastNumber : 0) + 1;
        const { record } = checkRecord({
          id: uuid(),
          employeeId: own.employeeId ?? session.require().id,
          offline: true,
          bizDate: currentDay(),
          at: toInstant(now()),
          ...own,
          receiptNo: formatReceiptNo(receiptPrefix, lastNumber),
        });
        const settled = record.kind === 'settle' && { lastSettledDate: record.bizDate, settledThrough: seq };
        const employeeName = session.store.getState().employee?.name;
        return {
          entry: { kind: record.kind, path: '/sales', body: record, context: { employeeName, ...context } },
          head: { ...days(), receiptPrefix, lastNumber, deviceId, lastRecordDate: record.bizDate, ...settled },
          also: typeof also === 'function' ? also(record) : also,
        };
      }),

    /** Queues any other POST, which must be idempotent on its `id`. Its route takes `staffOrQueued` and `queuedBy`. */
    queue: (kind, path, fields, { context, also } = {}) =>
      append(() => {
        const { receiptPrefix } = enrolment.store.getState();
        const { id: employeeId, name: employeeName } = session.require();
        const body = { id: uuid(), employeeId, receiptPrefix, offline: true, at: toInstant(now()), ...fields };
        return { entry: { kind, path, body, context: { employeeName, ...context } }, also };
      }),

    /** Sends a refused entry again under a manager's approval. */
    async resend(seq, approvedBy) {
      await journal.amend(seq, { approvedBy });
      client.sync.soon();
    },
  };
}
