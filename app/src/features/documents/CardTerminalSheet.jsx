import { useStore } from 'zustand';
import { terminal } from '../../devices';
import { toast } from '../../platform';
import { client } from '../../stores';
import CardResultForm from './CardResultForm';

/**
 * Opens by itself while the terminal is being asked, and while an earlier attempt is unresolved. For the second,
 * it calls `commit` as `cards.ask` would have, and gives `onResolved({outcome, committed}, attempt)`.
 */
export default function CardTerminalSheet({ commit, onResolved }) {
  const { cards } = client.devices;
  const attempt = useStore(cards.store, (state) => state.attempt);
  const request = useStore(terminal.store, (state) => state.request);

  async function resolve(result) {
    try {
      const resolved = await cards.resolve(result, commit);
      onResolved?.(resolved, attempt);
    } catch (error) {
      toast.error(error);
    }
  }

  if (request)
    return <CardResultForm key="asking" attempt={{ ...request, status: 'asking' }} onResult={terminal.answer} />;
  if (!attempt || attempt.status === 'asking') return null;
  return <CardResultForm key={attempt.id} attempt={attempt} onResult={resolve} />;
}
