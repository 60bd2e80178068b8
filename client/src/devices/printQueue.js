import { asReissue } from '@pos/domain/documents/parts';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

const INDEX_KEY = 'prints';
const jobKey = (key) => `print/${key}`;
const issuedKey = (key) => `issued/${key}`;

/**
 * A document is saved before it is printed and forgotten after, so neither a fault nor a crash loses it.
 * `store.waiting` holds the jobs that have not come out, as `{document, at}`, oldest first.
 * They are retried only on request, since a receipt that came out later would go to the wrong customer.
 */
export async function openPrintQueue({ vault, now }, gateway) {
  const saved = await vault.readMany(((await vault.read(INDEX_KEY)) ?? []).map(jobKey));
  const jobs = new Map(saved.filter(Boolean).map((job) => [job.document.key, job]));
  const waiting = () => ({ waiting: [...jobs.values()] });
  const store = createStore(waiting);
  const oneAtATime = new Mutex();

  // A full disk must not stop the paper: the job then waits in memory alone.
  const saveIfPossible = (writes) => vault.commit(() => [[INDEX_KEY, [...jobs.keys()]], ...writes]).catch(noop);

  async function forget(keys) {
    for (const key of keys) jobs.delete(key);
    await saveIfPossible([]);
    await vault.remove(keys.map(jobKey)).catch(noop);
  }

  async function send(job) {
    const { key } = job.document;
    try {
      await oneAtATime.runExclusive(async () => {
        // A second press, or a discard, may have dealt with it while it waited its turn.
        if (jobs.get(key) !== job) return;
        await gateway().printReceipt(job.document);
        await forget([key]);
      });
    } finally {
      store.setState(waiting());
    }
  }

  async function enqueue(original, reissue, also) {
    const earlier = jobs.get(original.key);
    const isMarked = earlier ? earlier.document.reissue : reissue;
    const job = { document: isMarked ? asReissue(original) : original, at: earlier?.at ?? now() };
    jobs.set(original.key, job);
    await saveIfPossible([[jobKey(original.key), job], ...also]);
    await send(job);
  }

  return {
    store,

    /** Rejects with the printer's fault, and the job waits. A paper that never came out is not marked as a reissue. */
    print: (document, { reissue = false } = {}) => enqueue(document, reissue, []),

    /** For a paper given on request, such as a formal receipt: each one after this register's first is a reissue. */
    issue: async (document) =>
      enqueue(document, await vault.read(issuedKey(document.key)), [[issuedKey(document.key), true]]),

    /** Prints the waiting jobs with these keys, in order, and stops at the first fault. */
    async retry(keys) {
      for (const key of keys) if (jobs.has(key)) await send(jobs.get(key));
    },

    async discard(keys) {
      await forget(keys);
      store.setState(waiting());
    },
  };
}
