import { accessSync, constants, existsSync, mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { openServices } from '../services.js';

const SQLITE_PARTS = ['', '-wal', '-shm'];

/** The present moment, for a file's name. */
export const fileStamp = () => new Date().toISOString().replace(/[-:.]/g, '');

export function requireWritableFolder(folder, variable) {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw new Error(`Cannot write to ${folder} (${error.code}). Fix its permissions, or set ${variable}.`);
  }
}

export function requireSqliteFile({ databaseFile }) {
  if (!existsSync(databaseFile)) throw new Error(`There is no database at ${databaseFile}. Check POS_DATA_DIR.`);
}

/** Keeps other servers and restores off the SQLite data. The system lets go of the lock even after a crash. */
export function lockData({ dataDir }) {
  requireWritableFolder(dataDir, 'POS_DATA_DIR');
  const lock = new Database(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`Another multi-store-pos is running on ${dataDir}. Stop it first.`);
  }
  return () => lock.close();
}

export async function whileLocked(config, work) {
  const unlock = lockData(config);
  return work().finally(unlock);
}

/** Renames the SQLite database, with the log that may hold its last sales. Returns the new name, if there was one. */
export function setDatabaseAside({ dataDir, databaseFile }, label) {
  const kept = join(dataDir, `${label}-${fileStamp()}.sqlite`);
  for (const part of SQLITE_PARTS) if (existsSync(databaseFile + part)) renameSync(databaseFile + part, kept + part);
  return existsSync(kept) ? kept : null;
}

/** Opens the services, with an error that says which database failed. The URL may hold a password, so it is not shown. */
export async function openData(config) {
  try {
    return await openServices(config);
  } catch (error) {
    const place = config.databaseUrl ? 'the database at DATABASE_URL' : config.databaseFile;
    throw new Error(`Cannot open ${place}: ${error.message || error.code}`, { cause: error });
  }
}

export async function withData(config, work) {
  const services = await openData(config);
  return work(services).finally(services.close);
}

/** The same, for work on a chain that must already exist. */
export function withChain(config, work) {
  if (!config.databaseUrl) requireSqliteFile(config);
  return withData(config, async (services) => {
    if (!services.directory.organisation) throw new Error('That database holds no organisation.');
    return work(services);
  });
}
