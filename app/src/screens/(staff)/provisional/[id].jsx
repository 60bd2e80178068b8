import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../../components';
import { useApiQuery } from '../../../stores';
import EntryDesk from './EntryDesk';
import { LIVE } from './queries';
import { openNextAfter } from './run';

// A form must start from the product as it is now, never from an earlier visit.
const FRESH = { gcTime: 0 };

export default function ProvisionalEntry() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const entry = useApiQuery(`/provisional/${id}`, null, { ...LIVE, ...FRESH });
  const product = useApiQuery(`/products/${id}`, null, FRESH);
  const isGone = entry.error?.status === 404;

  if (entry.data && product.data)
    return <EntryDesk key={id} entry={entry.data} product={product.data} isGone={isGone} />;
  const next = { label: t('common.next'), onPress: () => openNextAfter(id) };
  return (
    <Screen title={t('provisional.entryTitle')}>
      {isGone ? (
        <EmptyState icon="checkmark-done-outline" message={t('provisional.gone')} action={next} />
      ) : (
        <QueryState query={entry.data ? product : entry}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
