import { asReissue } from '@pos/domain/documents/parts';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

const INDEX_KEY = 'prints';
const jobKey = (key) => `print:${key}`;

/**
 * A document is saved before it is printed and forgotten after, so neither a fault nor a crash loses it.
 * `store.waiting` holds the jobs that have not come out, as `{document, at}`, oldest first.
 * They are retried only on request, since a receipt that came out later would go to the wrong customer.
 */
export function createPrintQueue({ storage, gateway, now }) {
  const store = createStore(() => ({ waiting: [] }));
  const jobs = new Map();
  const oneAtATime = new Mutex();
  const publish = () => store.setState({ waiting: [...jobs.values()] });
  const index = () => JSON.stringify([...jobs.keys()]);
  // A full disk must not stop the paper: the job then waits in memory alone.
  const saveIfPossible = (write) => write.catch(() => {});

  async function load() {
    const keys = JSON.parse((await storage.getItem(INDEX_KEY)) ?? '[]');
    const saved = await storage.getMany(keys.map(jobKey));
    for (const key of keys) if (saved[jobKey(key)]) jobs.set(key, JSON.parse(saved[jobKey(key)]));
    publish();
  }

  async function forget(key) {
    jobs.delete(key);
    await saveIfPossible(storage.removeItem(jobKey(key)).then(() => storage.setItem(INDEX_KEY, index())));
  }

  async function send(job) {
    const { key } = job.document;
    try {
      await oneAtATime.runExclusive(async () => {
        // A second press, or a discard, may have dealt with it while it waited its turn.
        if (jobs.get(key) !== job) return;
        await gateway.printReceipt(job.document);
        await forget(key);
      });
    } finally {
      publish();
    }
  }

  /** Rejects with the printer's fault, leaving the job waiting. A paper that never came out is not marked as a reissue. */
  async function print(original, { reissue = false } = {}) {
    const earlier = jobs.get(original.key);
    const isMarked = earlier ? earlier.document.reissue : reissue;
    const job = { document: isMarked ? asReissue(original) : original, at: earlier?.at ?? now() };
    jobs.set(original.key, job);
    await saveIfPossible(storage.setMany({ [jobKey(original.key)]: JSON.stringify(job), [INDEX_KEY]: index() }));
    await send(job);
  }

  /** Prints the waiting jobs with these keys, in order, and stops at the first fault. */
  async function retry(keys) {
    for (const key of keys) if (jobs.has(key)) await send(jobs.get(key));
  }

  async function discard(keys) {
    for (const key of keys) await forget(key);
    publish();
  }

  return { store, load, print, retry, discard };
}
