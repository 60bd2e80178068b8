import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { MINUTE_MS, storeDay } from '@pos/domain/days';
import { sql } from 'kysely';
import { openSqlite } from '../database/sqlite.js';
import { fileStamp, requireSqliteFile, requireWritableFolder } from './data.js';

const NIGHTLY_HOUR = 3;
const CHECK_EVERY_MS = 10 * MINUTE_MS;
const NIGHTLY_NAME = /^nightly-\d{4}-\d\d-\d\d\.sqlite$/;

/** One consistent snapshot, taken without holding up writers. `file` exists only once it is whole. */
export async function copyDatabase(db, file) {
  requireWritableFolder(dirname(file), 'POS_BACKUP_DIR');
  const partial = `${file}.partial`;
  await rm(partial, { force: true });
  try {
    await sql`vacuum into ${partial}`.execute(db);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function backUp(config, chosenFile) {
  if (config.databaseUrl) throw new Error('This chain is on PostgreSQL. Back it up with pg_dump.');
  requireSqliteFile(config);
  const file = resolve(chosenFile ?? join(config.backupDir, `manual-${fileStamp()}.sqlite`));
  if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  const db = openSqlite(config.databaseFile, { readonly: true });
  await copyDatabase(db, file).finally(() => db.destroy());
  return [`Backed up to ${file}`];
}

/** Takes last night's backup if it is missing, as it is when the machine was off. Returns the new file, if any. */
export async function backUpIfDue({ config, directory, now, read }) {
  const [firstStore] = directory.all('stores');
  if (!firstStore) return null;
  const night = storeDay(now(), { timeZone: firstStore.timeZone, dateChangeHour: NIGHTLY_HOUR });
  const name = `nightly-${night}.sqlite`;
  const file = join(config.backupDir, name);
  if (existsSync(file)) return null;
  await read(import.meta.url, 'copyDatabase', file);
  const others = (await readdir(config.backupDir)).filter((other) => NIGHTLY_NAME.test(other) && other !== name);
  const surplus = others
    .sort()
    .reverse()
    .slice(config.backupsKept - 1);
  for (const old of surplus) await rm(join(config.backupDir, old));
  return file;
}

/** Returns the function that stops it. */
export function scheduleNightlyBackups(services, log) {
  let running = null;
  function check() {
    running ??= backUpIfDue(services)
      .then((file) => file && log.info({ file }, 'backup taken'))
      .catch((err) => log.error({ err }, 'backup failed'))
      .finally(() => (running = null));
  }
  const timer = setInterval(check, CHECK_EVERY_MS);
  check();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
