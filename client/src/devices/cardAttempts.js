import { conflict } from '@pos/domain/refusal';
import { createStore } from 'zustand/vanilla';

/**
 * The one card payment or refund that is not yet in the journal. `store.attempt` is null, or
 * `{id, type, amount, employeeId, draft, at, status, cardRef}` with a status of `asking`, `unknown` or `approved`.
 *
 * After an approval, `commit({...attempt, tender, cleared})` writes the record under the attempt's id. It puts `cleared`
 * in that same write, so that at every instant either the attempt or the record is stored, and never both.
 */
export async function openCardAttempts({ vault, now, uuid }, gateway) {
  const saved = await vault.cell('cardAttempt', null);
  const store = createStore(() => ({ attempt: saved.getState() }));
  const show = (attempt) => store.setState({ attempt });
  const save = (attempt) => vault.commit(() => [[saved, attempt]]);
  let resolving = null;

  /** Call before taking any tender: the customer may have paid already. */
  function assertResolved() {
    if (store.getState().attempt) throw conflict('card_unresolved', 'An earlier card result must be confirmed first.');
  }

  async function complete(approved, commit) {
    await save(approved);
    const tender = { type: 'card', amount: approved.amount, changeGiven: 0, cardRef: approved.cardRef };
    const committed = await commit({ ...approved, tender, cleared: [saved, null] });
    if (saved.getState()) await save(null);
    return committed;
  }

  async function conclude(attempt, { outcome, cardRef }, commit) {
    const approved = outcome === 'approved' && { ...attempt, status: 'approved', cardRef };
    try {
      if (approved) return { outcome, committed: await complete(approved, commit) };
      if (outcome === 'declined') await save(null);
      return { outcome };
    } finally {
      show(saved.getState() && (approved || attempt));
    }
  }

  /** `type` is `charge` or `refund`. Resolves with `{outcome, committed}`, where `committed` is what `commit` gave. */
  async function ask({ id = uuid(), ...request }, commit) {
    assertResolved();
    // Stored as unknown, because that is what it will be if the app dies now.
    const attempt = { ...request, id, at: now(), status: 'unknown' };
    show({ ...attempt, status: 'asking' });
    try {
      await save(attempt);
    } catch (error) {
      show(null);
      throw error;
    }
    // A terminal that fails may still have moved the money.
    const result = await gateway()
      [attempt.type]({ id, amount: attempt.amount })
      .catch(() => ({ outcome: 'unknown' }));
    return conclude(attempt, result, commit);
  }

  /** Ends an attempt with the result that the cashier found on the terminal. The terminal is not asked again. */
  function resolve(result, commit) {
    resolving ??= conclude(store.getState().attempt, result, commit).finally(() => {
      resolving = null;
    });
    return resolving;
  }

  return { store, assertResolved, ask, resolve };
}
