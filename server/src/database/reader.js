import { Piscina } from 'piscina';
import runRead from './readerWorker.js';

/**
 * `read(moduleUrl, name, input)` calls that module's `name(db, input)`. A SQLite query blocks its thread, so on a
 * file it runs in a worker, on a read-only connection, while sales carry on. Input and result must be plain data.
 */
export function createReader(db, { databaseUrl, databaseFile }) {
  const needsWorker = !databaseUrl && databaseFile !== ':memory:';
  const filename = new URL('./readerWorker.js', import.meta.url).href;
  const pool =
    needsWorker &&
    new Piscina({ filename, workerData: { databaseFile }, minThreads: 1, maxThreads: 2, idleTimeout: 60_000 });
  return {
    read: (moduleUrl, name, input) =>
      pool ? pool.run({ moduleUrl, name, input }) : runRead({ moduleUrl, name, input }, db),
    close: async () => pool && pool.destroy(),
  };
}
