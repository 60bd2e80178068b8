import Database from 'better-sqlite3';

/** An AsyncStorage in memory. `beforeWrite` may throw to fail a write, and `values` can be saved and put back. */
export function memoryStorage() {
  const storage = {
    values: new Map(),
    beforeWrite: () => {},
    getItem: async (key) => storage.values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, storage.values.get(key) ?? null])),
    async setMany(entries) {
      storage.beforeWrite();
      for (const [key, value] of Object.entries(entries)) storage.values.set(key, value);
    },
    async removeMany(keys) {
      storage.beforeWrite();
      for (const key of keys) storage.values.delete(key);
    },
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: (key) => storage.removeMany([key]),
  };
  return storage;
}

/** expo-sqlite's part, played by better-sqlite3. */
export function memorySql() {
  const database = new Database(':memory:');
  return {
    database,
    all: async (text, params = []) => database.prepare(text).all(params),
    run: async (text, params = []) => database.prepare(text).run(params),
    exec: async (text) => void database.exec(text),
  };
}

/** What outlives a restart of the app. */
export const newHardware = () => ({ storage: memoryStorage(), secrets: memoryStorage(), sql: memorySql() });
