import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../components';
import { useSession } from '../../stores';
import ChainBoard from './ChainBoard';
import { useBoard } from './queries';
import StoreToday from './StoreToday';

/** Someone with one store in reach never meets the chain's lists. */
export default function Board({ storeId }) {
  const { t } = useTranslation();
  const { isChain } = useSession();
  const query = useBoard(storeId);
  if (query.data) return query.data.registers ? <StoreToday query={query} /> : <ChainBoard query={query} />;
  return (
    <Screen title={t(isChain ? 'board.title' : 'board.today')}>
      <QueryState query={query} />
    </Screen>
  );
}
