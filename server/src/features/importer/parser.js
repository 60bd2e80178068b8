import { Refusal } from '@pos/domain/refusal';
import { Piscina } from 'piscina';
import { unreadable } from './table.js';

const LONGEST_PARSE_MS = 120_000;

/** Reads files in a worker, one at a time. A file that exhausts its memory or time is refused, and the server goes on. */
export function createParser() {
  const pool = new Piscina({
    filename: import.meta.resolve('./parseWorker.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 1536 },
  });
  return {
    async parse(task) {
      const { refusal, ...parsed } = await pool
        .run(task, { signal: AbortSignal.timeout(LONGEST_PARSE_MS) })
        .catch((error) => {
          throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError' ? unreadable() : error;
        });
      if (refusal) throw new Refusal(...refusal);
      return parsed;
    },
    close: () => pool.destroy(),
  };
}
