import { LIMITS } from '@pos/domain/limits';
import { Refusal } from '@pos/domain/refusal';
import { isUnreachable } from './http.js';

// Small enough to cross a poor link within the time-out, even at three bytes a character.
const BATCH_CHARACTERS = 500_000;
const TRY_LATER = new Set([401, 408, 429]);

const refusalOf = (status, { code, message }) => ({ status, code, message });
const isRecord = (entry) => entry.path === '/sales' && !entry.setAside;

function leadingRecords(entries) {
  let characters = 0;
  const end = entries.findIndex(
    (entry, index) =>
      !isRecord(entry) || ((characters += JSON.stringify(entry.body).length) > BATCH_CHARACTERS && index > 0),
  );
  return end === -1 ? entries : entries.slice(0, end);
}

/** Sends the queue in order, a batch a call. */
export function createUploader({ journal, enrolment }) {
  let batchSize = LIMITS.recordsPerRequest;

  async function sendRecords(entries) {
    const { results } = await enrolment.api.post('/sales', { records: entries.map((entry) => entry.body) });
    return entries.map(({ seq, body }, index) => {
      const { id, status, error } = results?.[index] ?? {};
      if (id !== body.id) throw new Refusal(0, 'unreachable', 'The answer did not name the record that was sent.');
      return { seq, refusal: error && refusalOf(status, error) };
    });
  }

  async function sendOther({ seq, path, body, setAside }) {
    if (!setAside) await enrolment.api.post(path, body);
    return [{ seq }];
  }

  async function send(batch) {
    try {
      const answers = await (isRecord(batch[0]) ? sendRecords(batch) : sendOther(batch[0]));
      batchSize = Math.min(batchSize * 2, LIMITS.recordsPerRequest);
      return answers;
    } catch (error) {
      // A link too slow for this batch, or a proxy with a lower limit, may still carry a smaller one.
      if (batch.length > 1) batchSize = Math.ceil(batch.length / 2);
      if (isUnreachable(error) || TRY_LATER.has(error.status) || !(error instanceof Refusal)) throw error;
      return batch.length > 1 ? [] : [{ seq: batch[0].seq, refusal: refusalOf(error.status, error) }];
    }
  }

  return {
    /** Gives false when nothing was due. */
    async sendNext() {
      const [first] = await journal.due(1);
      if (!first) return false;
      const answers = await send(isRecord(first) ? leadingRecords(await journal.due(batchSize)) : [first]);
      if (answers.length > 0) await journal.acknowledge(answers);
      return true;
    },
    resetPace() {
      batchSize = LIMITS.recordsPerRequest;
    },
  };
}
