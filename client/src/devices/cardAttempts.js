import { conflict } from '@pos/domain/refusal';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'cardAttempt';

export const cardTender = ({ amount, cardRef }) => ({ type: 'card', amount, changeGiven: 0, cardRef });

/**
 * The one card payment or refund that is not yet in the journal. `store.attempt` is null, or
 * `{id, type, amount, draft, at, status, cardRef}` with a status of `asking`, `unknown` or `approved`.
 *
 * `commit(attempt)` writes the record under `attempt.id`, from whatever the caller put in `draft`. It runs again if
 * the app dies before the attempt is cleared, so writing the same id twice must change nothing.
 */
export function createCardAttempts({ storage, gateway, now }) {
  const store = createStore(() => ({ attempt: null }));
  const show = (attempt) => store.setState({ attempt });
  const save = (attempt) => storage.setItem(STORAGE_KEY, JSON.stringify(attempt));
  let resolving = null;

  async function load() {
    const attempt = JSON.parse(await storage.getItem(STORAGE_KEY));
    show(attempt?.status === 'asking' ? { ...attempt, status: 'unknown' } : attempt);
  }

  /** Call before taking any tender: the customer may have paid already. */
  function assertResolved() {
    if (store.getState().attempt) throw conflict('card_unresolved', 'An earlier card result must be confirmed first.');
  }

  async function clear() {
    await storage.removeItem(STORAGE_KEY);
    show(null);
  }

  async function conclude(attempt, { outcome, cardRef }, commit) {
    if (outcome === 'unknown') {
      show({ ...attempt, status: 'unknown' });
      return { outcome };
    }
    if (outcome === 'declined') {
      await clear();
      return { outcome };
    }
    const approved = { ...attempt, status: 'approved', cardRef };
    try {
      await save(approved);
      const committed = await commit(approved);
      await clear();
      return { outcome, committed };
    } catch (error) {
      show(approved);
      throw error;
    }
  }

  /** `type` is `charge` or `refund`. Resolves with `{outcome, committed}`, where `committed` is what `commit` gave. */
  async function ask({ id, type, amount, draft }, commit) {
    assertResolved();
    const attempt = { id, type, amount, draft, at: now(), status: 'asking' };
    show(attempt);
    try {
      await save(attempt);
    } catch (error) {
      show(null);
      throw error;
    }
    // A terminal that fails may still have moved the money.
    const result = await gateway[type]({ id, amount }).catch(() => ({ outcome: 'unknown' }));
    return conclude(attempt, result, commit);
  }

  /** Ends an attempt with the result that the cashier found on the terminal. The terminal is not asked again. */
  function resolve(result, commit) {
    resolving ??= conclude(store.getState().attempt, result, commit).finally(() => {
      resolving = null;
    });
    return resolving;
  }

  return { store, load, assertResolved, ask, resolve };
}
