import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openSqlite } from '../database/sqlite.js';
import { changeMasters } from '../features/masters/change.js';
import { newId } from '../ids.js';
import { copyDatabase } from './backup.js';
import { setDatabaseAside, whileLocked, withChain } from './data.js';

const REGISTERS_FOLLOW = 'Registers will resend their records and rebuild their copies when they next connect.';

const renewEpoch = (services) =>
  changeMasters(services, ({ put }) => put('organisation', { ...services.directory.organisation, epoch: newId() }));

/** Copies through SQLite, which also reads the log beside a database that was set aside after a crash. */
async function stage(config, file, staged) {
  const backup = openSqlite(file, { readonly: true });
  try {
    const [{ quick_check: verdict }] = (await sql`pragma quick_check(1)`.execute(backup)).rows;
    if (verdict !== 'ok') throw new Error('It is damaged.');
    await copyDatabase(backup, staged);
  } finally {
    await backup.destroy();
  }
  await withChain({ ...config, databaseFile: staged }, renewEpoch);
}

/** The data in use is touched only after a copy of the backup has been checked, upgraded and given its epoch. */
export async function restore(config, file) {
  if (config.databaseUrl)
    throw new Error('This chain is on PostgreSQL. Restore it with pg_restore, then run announce-restore.');
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  return whileLocked(config, async () => {
    const staged = join(config.dataDir, `restoring-${newId()}.sqlite`);
    try {
      await stage(config, file, staged);
    } catch (error) {
      await Promise.all(['', '-wal', '-shm'].map((part) => rm(staged + part, { force: true })));
      throw new Error(`Cannot restore ${file}, and nothing was changed. ${(error.cause ?? error).message}`);
    }
    const kept = setDatabaseAside(config, 'replaced');
    await rename(staged, config.databaseFile);
    return [`Restored ${file}`, kept && `The database it replaced is kept as ${kept}`, REGISTERS_FOLLOW].filter(
      Boolean,
    );
  });
}

export async function announceRestore(config) {
  await withChain(config, renewEpoch);
  return [REGISTERS_FOLLOW];
}
