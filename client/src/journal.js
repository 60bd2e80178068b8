// Everything that the register has done, one key an entry, in the order it was done. The queue is the part after
// `sentThrough`, plus the entries held for review. So an acknowledgement moves a mark and deletes nothing.
import { DAY_MS } from '@pos/domain/days';
import { omit, range } from 'es-toolkit';

const KEEP_MS = 35 * DAY_MS;
const ENTRIES_PER_READ = 500;

const EMPTY_HEAD = { oldestSeq: 1, lastSeq: 0, sentThrough: 0, settledThrough: 0 };

const entryKey = (seq) => `entry/${seq}`;
const receiptKey = (receiptNo) => `receipt/${receiptNo}`;

/** An entry is `{seq, kind, path, body, context, deviceId, madeMs, mastersSeq}`. A `void` one never took effect. */
export async function openJournal({ vault, now }) {
  const [head, review] = await Promise.all([vault.cell('journal', EMPTY_HEAD), vault.cell('review', {})]);

  const read = async (seqs) => (await vault.readMany(seqs.map(entryKey))).filter(Boolean);
  const get = async (seq) => (await read([seq]))[0];
  const withHead = (fields) => [head, { ...head.getState(), ...fields }];
  const heldSeqs = (isWanted) =>
    Object.entries(review.getState()).flatMap(([seq, held]) => (isWanted(held) ? [Number(seq)] : []));

  /** Visits the kept entries from `fromSeq` to `toSeq` a batch at a time, until `visit` returns true. */
  async function scan({ fromSeq = 1, toSeq = Infinity, newestFirst = false }, visit) {
    const first = Math.max(fromSeq, head.getState().oldestSeq);
    const last = Math.min(toSeq, head.getState().lastSeq);
    for (let done = 0; first + done <= last; done += ENTRIES_PER_READ) {
      const steps = range(done, Math.min(done + ENTRIES_PER_READ, last - first + 1));
      const entries = await read(steps.map((step) => (newestFirst ? last - step : first + step)));
      if (await visit(entries.filter((entry) => !entry.void))) return;
    }
  }

  const amendment = async (seq, change) => [entryKey(seq), change(await get(seq))];

  return {
    head,
    /** By seq, the entries that the server refused: `{status, code, message, resend}`. */
    review,
    get,
    read,
    scan,

    async findByReceiptNo(receiptNo) {
      const seq = await vault.read(receiptKey(receiptNo));
      return seq ? get(seq) : undefined;
    },

    /** `plan(seq)` returns `{entry, head?, also?}`, and all of it is written at once. Gives the entry. */
    async append(plan) {
      let appended;
      await vault.commit(async () => {
        const seq = head.getState().lastSeq + 1;
        const { entry, head: fields, also = [] } = await plan(seq);
        appended = { ...entry, seq, madeMs: now() };
        const pointer = entry.body.receiptNo ? [[receiptKey(entry.body.receiptNo), seq]] : [];
        return [[entryKey(seq), appended], withHead({ ...fields, lastSeq: seq }), ...pointer, ...also];
      });
      return appended;
    },

    counts() {
      const { lastSeq, sentThrough } = head.getState();
      const flagged = heldSeqs((held) => !held.resend).length;
      return { unsent: lastSeq - sentThrough + heldSeqs((held) => held.resend).length, flagged };
    },

    /** `unsent`, `refused` or `sent`. */
    stateOf(seq) {
      const held = review.getState()[seq];
      if (held) return held.resend ? 'unsent' : 'refused';
      return seq > head.getState().sentThrough ? 'unsent' : 'sent';
    },

    /** The first `limit` entries that are due to go, in order. */
    due(limit) {
      const { sentThrough, lastSeq } = head.getState();
      const fresh = range(sentThrough + 1, Math.min(lastSeq, sentThrough + limit) + 1);
      return read([...heldSeqs((held) => held.resend), ...fresh].slice(0, limit));
    },

    /** Records the server's answers, each `{seq, refusal?}`. */
    acknowledge: (answers) =>
      vault.commit(() => {
        const sentThrough = Math.max(head.getState().sentThrough, answers.at(-1).seq);
        const touched = answers.filter(({ seq, refusal }) => refusal || review.getState()[seq]);
        if (touched.length === 0) return [withHead({ sentThrough })];
        const refused = touched.filter(({ refusal }) => refusal).map(({ seq, refusal }) => [seq, refusal]);
        const held = {
          ...omit(
            review.getState(),
            touched.map(({ seq }) => seq),
          ),
          ...Object.fromEntries(refused),
        };
        return [withHead({ sentThrough }), [review, held]];
      }),

    /** Changes an entry's body, and sends it again if it was refused. */
    amend: (seq, fields, also = []) =>
      vault.commit(async () => {
        const held = review.getState()[seq];
        const resend = held ? [[review, { ...review.getState(), [seq]: { ...held, resend: true } }]] : [];
        return [
          await amendment(seq, (entry) => ({ ...entry, body: { ...entry.body, ...fields } })),
          ...resend,
          ...also,
        ];
      }),

    /** Takes a refused entry off the queue and keeps it, with `marks` such as `{void: true}`. */
    setAside: (seq, marks, also = []) =>
      vault.commit(async () => [
        await amendment(seq, (entry) => ({ ...entry, ...marks, setAside: true })),
        [review, omit(review.getState(), [seq])],
        ...also,
      ]),

    /** Queues every kept entry again, for a server that was restored. It ignores those that it still has. */
    rewind: () => vault.commit(() => [withHead({ sentThrough: head.getState().oldestSeq - 1 }), [review, {}]]),

    /** Forgets one batch of entries that are old, acknowledged and settled. `serverMs` guards against a wrong clock. */
    async prune(serverMs) {
      const { oldestSeq, sentThrough, settledThrough } = head.getState();
      const firstHeld = heldSeqs(() => true)[0] ?? Infinity;
      const last = Math.min(sentThrough, firstHeld - 1, oldestSeq + ENTRIES_PER_READ - 1);
      const isSpent = ({ seq, body, madeMs }) =>
        madeMs < Math.min(serverMs, now()) - KEEP_MS && (seq < settledThrough || !body.receiptNo);
      const entries = last < oldestSeq ? [] : await read(range(oldestSeq, last + 1));
      const end = entries.find((entry) => !isSpent(entry))?.seq ?? last + 1;
      if (end <= oldestSeq) return false;
      const pointers = entries.flatMap(({ seq, body }) =>
        seq < end && body.receiptNo ? [receiptKey(body.receiptNo)] : [],
      );
      await vault.commit(() => [withHead({ oldestSeq: end })]);
      await vault.remove([...range(oldestSeq, end).map(entryKey), ...pointers]);
      return true;
    },
  };
}
