import { useLocalSearchParams } from 'expo-router';
import { KINDS } from './kinds/all';
import MasterList from './MasterList';
import Permitted from './Permitted';

export default function Kind() {
  const { kind, storeId } = useLocalSearchParams();
  const description = KINDS.find((known) => known.kind === kind);
  return (
    <Permitted kind={description?.kind}>
      <MasterList key={kind} description={description} firstStoreId={storeId} />
    </Permitted>
  );
}
