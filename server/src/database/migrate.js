import fs from 'node:fs/promises';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const files = await fs.readdir(FOLDER);
  const entries = files.map(async (file) => [file.replace('.js', ''), await import(new URL(file, FOLDER))]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Brings the database up to this release's format, which is the name of its last migration. */
export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error('This database was written by a newer release. Update multi-store-pos to open it.');
  }
  if (error) throw error;
}
