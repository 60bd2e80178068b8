import { cashTender, EMPTY_CART, priceCart } from '@pos/domain/cart';
import { conflict } from '@pos/domain/refusal';

/** Takes the money for the cart. Each way gives the sale's journal entry only once it is stored. */
export async function openCheckout(client) {
  const { cart, masters, records, session, sync } = client;
  const total = () => priceCart(cart.store.getState(), masters.getState().store.taxMode).total;

  // The attempt holds the sale as it was charged, so a restart, a new price or another cashier changes nothing.
  const recordCharge = ({ id, draft: { sale, context }, tender, cleared }) =>
    records.record({ ...sale, id, tenders: [tender] }, { context, also: [[cart.store, EMPTY_CART], cleared] });

  return {
    total,

    payCash: async (tendered) => cart.complete([cashTender(total(), tendered)]),

    /** Gives `{outcome, committed}`. After `unknown`, the cart stays frozen until the attempt is resolved. */
    payCard: () =>
      cart.checkOut((sale) => {
        if (!sync.store.getState().online) throw conflict('card_offline', 'Card unavailable offline');
        const draft = { sale, context: { employeeName: session.require().name } };
        return client.devices.cards.ask(
          { type: 'charge', amount: sale.total, employeeId: sale.employeeId, draft },
          recordCharge,
        );
      }),

    /** The `commit` for `cards.resolve`, whichever way the money went. Gives the journal entry. */
    commitCard: (attempt) => (attempt.type === 'charge' ? recordCharge(attempt) : client.returns.recordRefund(attempt)),
  };
}
