import { toInstant } from '@pos/domain/days';
import { notFound } from '@pos/domain/refusal';

/** Carts put aside, as `{carts: [{id, at, employeeName, cart}]}`, oldest first. A settlement empties the list. */
export async function openHolds({ vault, cart, session, counts, now, uuid }) {
  const store = await vault.cell('holds', { carts: [] });
  const count = ({ carts }) => counts.setState({ holds: carts.length });
  count(store.getState());
  store.subscribe(count);

  const others = (id) => store.getState().carts.filter((held) => held.id !== id);
  const requireHolder = () => session.require('register.hold');
  const asHeld = (current, employee) => ({
    id: uuid(),
    at: toInstant(now()),
    employeeName: employee.name,
    cart: current,
  });

  return {
    store,

    hold: () =>
      cart.handOver((current, emptied) => {
        const held = asHeld(current, requireHolder());
        return vault.commit(() => [[store, { carts: [...store.getState().carts, held] }], emptied]);
      }),

    /** Whatever is in the cart goes on hold in its place, so that nothing is lost. */
    restore: (id) =>
      cart.freeze((current) =>
        vault.commit(() => {
          const employee = requireHolder();
          const wanted = store.getState().carts.find((held) => held.id === id);
          if (!wanted) throw notFound('held sale');
          const displaced = current.lines.length > 0 ? [asHeld(current, employee)] : [];
          return [
            [store, { carts: [...others(id), ...displaced] }],
            [cart.store, wanted.cart],
          ];
        }),
      ),

    discard: (id) => vault.commit(() => requireHolder() && [[store, { carts: others(id) }]]),
  };
}
