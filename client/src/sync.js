import { HOUR_MS, MINUTE_MS } from '@pos/domain/days';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { openDownloader } from './download.js';
import { isUnreachable } from './http.js';
import { createUploader } from './upload.js';

const IDLE_MS = MINUTE_MS;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;
const BATCHES_PER_PULL = 20;

/**
 * The one sync loop. Its `store` holds `{online, unsent, flagged, lastSyncMs, clockSkewMs, error}`. It retries on its
 * own clock, because a network can report that it is up while nothing gets through.
 */
export async function openSync(client) {
  const { journal, enrolment, now } = client;
  const store = createStore(() => ({ online: true, lastSyncMs: 0, clockSkewMs: 0, error: null, ...journal.counts() }));
  for (const cell of [journal.head, journal.review]) cell.subscribe(() => store.setState(journal.counts()));
  const uploader = createUploader(client);
  const downloader = await openDownloader(client, store);
  const lock = new Mutex();
  const chores = { prunedMs: -Infinity, retriedMs: -Infinity };
  let queuedRound = null;
  let timer = null;
  let failures = 0;
  let isRunning = false;

  /** A return can arrive before its sale, which another register holds. That cures itself, so nobody need approve. */
  async function retryEarlyReturns() {
    if (Math.abs(now() - chores.retriedMs) < MINUTE_MS) return;
    chores.retriedMs = now();
    for (const [seq, { code }] of Object.entries(journal.review.getState())) {
      if (code === 'unknown_sale' && (await journal.get(seq)).body.offline) await journal.amend(seq, {});
    }
  }

  async function pruneHourly() {
    if (Math.abs(now() - chores.prunedMs) < HOUR_MS) return;
    if (!(await journal.prune(downloader.lastServerMs()))) chores.prunedMs = now();
  }

  async function exchange() {
    await retryEarlyReturns();
    for (let hasMore = true; hasMore && enrolment.isActive();) {
      for (let sent = 0; sent < BATCHES_PER_PULL && (await uploader.sendNext()); sent += 1)
        store.setState({ online: true });
      hasMore = (await downloader.pullNext()) || journal.counts().unsent > 0;
      store.setState({ online: true, error: null });
    }
    await pruneHourly();
  }

  async function round() {
    queuedRound = null;
    clearTimeout(timer);
    try {
      if (enrolment.isActive()) await exchange();
      failures = 0;
    } catch (error) {
      failures += 1;
      store.setState(isUnreachable(error) ? { online: false } : { error });
      await client.session.refresh({ mastersChanged: false }).catch((cause) => store.setState({ error: cause }));
    }
    const waitMs = failures === 0 ? IDLE_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    if (isRunning) timer = setTimeout(run, waitMs);
  }

  /** Resolves when a round that began after this call has ended. It never rejects: failures go to the store. */
  function run() {
    queuedRound ??= lock.runExclusive(round);
    return queuedRound;
  }

  const soon = () => isRunning && void run();

  return {
    store,
    run,
    soon,
    lastServerMs: downloader.lastServerMs,
    forgetMasters: downloader.forgetMasters,
    whilePaused: (work) => lock.runExclusive(work),

    /** Tries to send an entry now, and gives `{state, refusal}`. `unsent` means that no answer came. */
    async deliver({ seq }) {
      await run();
      return { state: journal.stateOf(seq), refusal: journal.review.getState()[seq] };
    },

    /** For the device's own network events, which are a hint and no more. */
    networkChanged(isConnected) {
      if (isConnected) uploader.resetPace();
      else store.setState({ online: false });
      soon();
    },

    start() {
      isRunning = true;
      soon();
    },
    async stop() {
      isRunning = false;
      await lock.waitForUnlock();
      clearTimeout(timer);
    },
  };
}
