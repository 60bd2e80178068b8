import { openDatabaseAsync } from 'expo-sqlite';

/** The searchable copy of what the server owns. Open it once. */
export async function openDatabase() {
  const database = await openDatabaseAsync('catalogue.db');
  return {
    all: (sql, params = []) => database.getAllAsync(sql, params),
    run: (sql, params = []) => database.runAsync(sql, params),
    exec: (sql) => database.execAsync(sql),
  };
}
