import { setTimeout as sleep } from 'node:timers/promises';

export const PATIENCE_MS = 30_000;
const RETRY_MS = 100;

/** Repeats `check` until it stops throwing, for what happens in the background. */
export async function eventually(check, timeoutMs = PATIENCE_MS) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(RETRY_MS);
    }
  }
}
