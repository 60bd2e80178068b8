import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useReceipts } from '../../../features/sales';
import { t } from '../../../locales';
import { toast } from '../../../platform';
import { client, queryClient, useStore } from '../../../stores';

/** Takes returns and carries on with unfinished ones. `paying` is the one whose money is being handed over. */
export function useRefunding() {
  const { handOut } = useReceipts();
  const open = useStore(client.returns.store, (returns) => returns.open);
  const isFocused = useIsFocused();
  const [isBusy, setBusy] = useState(false);
  const [freshId, setFreshId] = useState(null);
  const isRunning = useRef(false);

  /** Gives whether the return is now in the journal. A second press while the first runs does nothing. */
  async function run(step) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusy(true);
    const progress = await step().catch((error) => {
      toast.error(error);
      queryClient.invalidateQueries();
    });
    if (progress?.outcome === 'declined') toast.warning(t('pay.cardNotTaken'));
    if (progress?.isDue) {
      setFreshId(progress.record.id);
      handOut(progress.record);
    }
    isRunning.current = false;
    setBusy(false);
    return Boolean(progress);
  }

  const paying = isFocused && !isBusy ? open.find(({ stage }) => stage === 'paying') : undefined;
  return {
    isBusy,
    paying,
    isFresh: paying?.id === freshId,
    waiting: open.filter(({ stage }) => stage !== 'paying'),
    take: (sale, lines) => run(() => client.returns.take(sale, lines)),
    resume: (id) => run(() => client.returns.resume(id)),
  };
}
