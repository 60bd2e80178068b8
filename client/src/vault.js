import { Refusal } from '@pos/domain/refusal';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

/** Raise it with a migration whenever a stored value changes shape. */
export const STORAGE_FORMAT = 1;

const storageFailed = (cause) =>
  Object.assign(new Refusal(507, 'storage_failed', 'This device could not save. Nothing was changed.'), { cause });

/** The register's durable state, as JSON over an AsyncStorage-shaped store. */
export async function openVault(storage) {
  const lock = new Mutex();
  const parse = (json) => (json ? JSON.parse(json) : null);

  const vault = {
    read: async (key) => parse(await storage.getItem(key)),

    async readMany(keys) {
      const values = keys.length > 0 ? await storage.getMany(keys) : {};
      return keys.map((key) => parse(values[key]));
    },

    remove: (keys) => lock.runExclusive(() => storage.removeMany(keys)),

    /** A zustand store that holds what is saved under `key`. Change it through `commit`. */
    async cell(key, initial) {
      const saved = await vault.read(key);
      return Object.assign(
        createStore(() => saved ?? initial),
        { key },
      );
    },

    /**
     * Writes the pairs that `plan()` returns, each `[cell or key, value]`, all or none. Plans run one at a time,
     * and cells change only once the write is durable.
     */
    commit: (plan) =>
      lock.runExclusive(async () => {
        const writes = await plan();
        const entries = writes.map(([target, value]) => [target.key ?? target, JSON.stringify(value)]);
        await storage.setMany(Object.fromEntries(entries)).catch((cause) => Promise.reject(storageFailed(cause)));
        for (const [target, value] of writes) target.setState?.(value, true);
      }),

    /** Changes some fields of one cell. */
    patch: (cell, fields) => vault.commit(() => [[cell, { ...cell.getState(), ...fields }]]),
  };

  const format = await vault.read('format');
  if (format > STORAGE_FORMAT)
    throw new Refusal(409, 'newer_storage', 'A newer version of the app saved this data. Update the app.');
  if (!format) await vault.commit(() => [['format', STORAGE_FORMAT]]);
  return vault;
}
