import { approveDiscounts, needsApproval, priceCart } from '@pos/domain/cart';
import { HIGH_DISCOUNT_PCT } from '@pos/domain/pricing';
import { requestApproval } from '../../../../features/approval';
import { t } from '../../../../locales';
import { haptics, toast } from '../../../../platform';
import { client, useMasters, useStore } from '../../../../stores';

export const useCart = (select) => useStore(client.cart.store, select);

export const useHasLines = () => useCart((cart) => cart.lines.length > 0);

// Several parts show the totals, and a long cart is priced only once for them all.
let latest = {};

export function usePricedCart() {
  const taxMode = useMasters((masters) => masters.store.taxMode);
  return useCart((cart) => {
    if (latest.cart !== cart || latest.taxMode !== taxMode)
      latest = { cart, taxMode, priced: priceCart(cart, taxMode) };
    return latest.priced;
  });
}

/** Runs work on the cart, and shows its refusal. Gives whether it went through. */
export async function attempt(work) {
  try {
    await work();
    return true;
  } catch (error) {
    haptics.error();
    toast.error(error);
    return false;
  }
}

export const changeCart = (apply) => attempt(() => client.cart.change(apply));

/** Makes a change that may take a discount past the limit, asking a manager first if it does. */
export async function changeWithApproval(apply = (cart) => cart) {
  if (!needsApproval(apply(client.cart.store.getState())) || client.session.can('discount.high'))
    return changeCart(apply);
  const reason = t('register.approvalReason', { percent: HIGH_DISCOUNT_PCT });
  const manager = await requestApproval('discount.high', { reason });
  return Boolean(manager) && changeCart((cart) => approveDiscounts(apply(cart), manager.id));
}
