import { toInstant } from '@pos/domain/days';
import { LIMITS } from '@pos/domain/limits';
import { overLimit } from '@pos/domain/refusal';
import { omit } from 'es-toolkit';

/**
 * What has been scanned and not yet submitted, kept across a restart. `store` maps a key to its lines
 * `{productId, qty, at}`, the latest scan first. The screen changes at once, and the write follows.
 */
export async function openTallies({ vault, now }, name) {
  const store = await vault.cell(name, {});
  const linesOf = (key) => store.getState()[key] ?? [];
  const stamped = (productId, qty) => ({ productId, qty, at: toInstant(now()) });
  const others = (key, productId) => linesOf(key).filter((line) => line.productId !== productId);
  const find = (key, productId) => linesOf(key).find((line) => line.productId === productId);

  function replace(key, lines) {
    store.setState(lines.length > 0 ? { ...store.getState(), [key]: lines } : omit(store.getState(), [key]), true);
    return vault.commit(() => [[store.key, store.getState()]]);
  }

  return {
    store,
    linesOf,
    replace,
    remove: (key, productId) => replace(key, others(key, productId)),

    async addOne(key, productId) {
      const qty = (find(key, productId)?.qty ?? 0) + 1;
      if (qty > LIMITS.unitsPerLine) throw overLimit('units a line', LIMITS.unitsPerLine);
      await replace(key, [stamped(productId, qty), ...others(key, productId)]);
    },

    /** Leaves the line where it is, so that it does not move under a finger. */
    set(key, productId, qty) {
      const lines = find(key, productId) ? linesOf(key) : [...linesOf(key), { productId }];
      return replace(
        key,
        lines.map((line) => (line.productId === productId ? stamped(productId, qty) : line)),
      );
    },

    /** The write that empties a tally, to go with the record that submits it. */
    cleared: (key) => [store, omit(store.getState(), [key])],
  };
}
