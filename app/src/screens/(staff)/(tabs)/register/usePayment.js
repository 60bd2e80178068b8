import { useRef, useState } from 'react';
import { useReceipts } from '../../../../features/sales';
import { errorText, t } from '../../../../locales';
import { haptics } from '../../../../platform';
import { client } from '../../../../stores';

/** Takes the payment once, however often it is asked, and gives `onSold` the stored sale. */
export function usePayment(onSold) {
  const { handOut } = useReceipts();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  // State lags behind the presses that a stalled screen delivers together.
  const isTaken = useRef(false);

  async function take(pay) {
    if (isTaken.current) return;
    isTaken.current = true;
    setBusy(true);
    setProblem(null);
    const entry = await pay().catch((error) => {
      haptics.error();
      setProblem(error.code === 'storage_failed' ? t('pay.notSaved') : errorText(error));
    });
    isTaken.current = Boolean(entry);
    if (!entry) return setBusy(false);
    const sale = client.sales.fromEntry(entry);
    onSold(sale);
    handOut(sale);
  }

  async function charge() {
    const { outcome, committed } = await client.checkout.payCard();
    if (outcome === 'declined') setProblem(t('pay.cardNotTaken'));
    return committed;
  }

  return {
    isBusy,
    problem,
    payCash: (tendered) => take(() => client.checkout.payCash(tendered)),
    payCard: () => take(charge),
  };
}
