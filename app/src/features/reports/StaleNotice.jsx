import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { formatTime } from '../../locales';
import { useOnline } from '../../stores';

/** Says so when the figures on screen can no longer be refreshed. */
export default function StaleNotice({ query }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!query.data || (online && !query.error)) return null;
  return (
    <Banner
      tone="pending"
      icon="cloud-offline"
      message={t('reports.stale', { when: formatTime(query.dataUpdatedAt) })}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
