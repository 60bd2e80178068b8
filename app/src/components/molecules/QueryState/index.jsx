import { useTranslation } from 'react-i18next';
import { errorText } from '../../../locales';
import Loading from '../../atoms/Loading';
import EmptyState from '../EmptyState';

/** Shows a read's progress, or its error with a retry. Once there is data it calls `children(data)`. */
export default function QueryState({ query, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  const retry = { label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: query.refetch };
  return <EmptyState icon="cloud-offline-outline" message={errorText(query.error)} action={retry} />;
}
