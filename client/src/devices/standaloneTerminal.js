import { createStore } from 'zustand/vanilla';

/**
 * A card terminal with no link to the register. `store.request` is what the cashier must key into it, and
 * `answer` takes the result that they read from its slip. Nothing else ends a request.
 */
export function createStandaloneTerminal() {
  const store = createStore(() => ({ request: null }));
  let finish = null;

  const ask = (type) => (request) =>
    new Promise((resolve) => {
      finish = resolve;
      store.setState({ request: { ...request, type } });
    });

  function answer(result) {
    store.setState({ request: null });
    finish?.(result);
    finish = null;
  }

  return { store, answer, charge: ask('charge'), refund: ask('refund') };
}
