import { addItem, assertWithinLimits, EMPTY_CART, needsApproval, saleFromCart } from '@pos/domain/cart';
import { conflict, forbidden } from '@pos/domain/refusal';
import { departmentItem, productItem } from '@pos/domain/sellingTerms';

/** The sale being rung up. Its `store` holds a cart from domain/cart.js, and it survives a crash. */
export async function openCart(client) {
  const { vault, masters, session, records } = client;
  const { cards } = client.devices;
  const store = await vault.cell('cart', EMPTY_CART);
  const taxMode = () => masters.getState().store.taxMode;
  let isSaveWaiting = false;
  let isLeaving = false;

  function requireFree() {
    if (isLeaving) throw conflict('cart_busy', 'This sale is already being completed.');
    // The customer may have paid for exactly this cart.
    if (cards.store.getState().attempt?.type === 'charge') cards.assertResolved();
  }

  // The screen never waits for the disk. If this save fails the next change repeats it, and paying reports it.
  function saveSoon() {
    if (isSaveWaiting) return;
    isSaveWaiting = true;
    const saved = vault.commit(() => {
      isSaveWaiting = false;
      return [[store.key, store.getState()]];
    });
    Promise.allSettled([saved]);
  }

  /** Applies a change from domain/cart.js, such as `(cart) => setQuantity(cart, key, 2)`. */
  function change(apply) {
    requireFree();
    const next = apply(store.getState());
    assertWithinLimits(next, taxMode());
    store.setState(next, true);
    saveSoon();
  }

  /** Keeps the cart as it is until `work(cart)` ends. */
  async function freeze(work) {
    requireFree();
    isLeaving = true;
    try {
      return await work(store.getState());
    } finally {
      isLeaving = false;
    }
  }

  /** Freezes the cart while `move(cart, emptied)` stores it elsewhere. `emptied` must be part of that same write. */
  const handOver = (move) =>
    freeze((cart) => {
      if (cart.lines.length === 0) throw conflict('cart_empty', 'There is nothing in the cart.');
      return move(cart, [store, EMPTY_CART]);
    });

  const lacksApproval = () => needsApproval(store.getState()) && !session.can('discount.high');

  /** Hands `take(sale, emptied)` the sale record's fields, all but its tenders, once it may be paid for. */
  const checkOut = (take) =>
    handOver((cart, emptied) => {
      const employee = session.require('register.sell');
      if (lacksApproval()) throw forbidden('This discount needs a manager’s approval.');
      cards.assertResolved();
      return take({ ...saleFromCart(cart, taxMode(), []), employeeId: employee.id }, emptied);
    });

  return {
    store,
    change,
    freeze,
    handOver,
    checkOut,
    lacksApproval,

    /** `unitPrice` overrides the product's, for a label that carries its own. */
    addProduct(product, { qty, unitPrice } = {}) {
      const item = productItem(product, masters.getState(), records.today());
      change((cart) => addItem(cart, { ...item, unitPrice: unitPrice ?? item.unitPrice }, qty));
    },

    addDepartment: (department, unitPrice, qty) =>
      change((cart) => addItem(cart, departmentItem(department, unitPrice, masters.getState(), records.today()), qty)),

    /**
     * Makes the cart a sale and gives its journal entry. Only then may the drawer open. If it throws, nothing was
     * stored and the cart is as it was.
     */
    complete: (tenders) => checkOut((sale, emptied) => records.record({ ...sale, tenders }, { also: [emptied] })),
  };
}
