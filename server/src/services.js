import { createGuessGuard } from './access/misses.js';
import { migrate } from './database/migrate.js';
import { openDatabase } from './database/open.js';
import { createReader } from './database/reader.js';
import { createHub } from './features/live/hub.js';
import { createDirectory } from './features/masters/directory.js';

/** What every feature works with. Commands and the chain generator use it without the HTTP server. */
export async function openServices(config, { now = Date.now } = {}) {
  const db = openDatabase(config);
  const directory = createDirectory();
  try {
    await migrate(db);
    await directory.catchUp(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const live = await createHub(db, config);
  const reader = createReader(db, config);
  return {
    config,
    db,
    directory,
    live,
    now,
    read: reader.read,
    guard: createGuessGuard(db, now),
    async close() {
      await Promise.all([live.close(), reader.close()]);
      await db.destroy();
    },
  };
}
