import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { formatDay } from '../../locales';
import { useCan } from '../../stores';

export default function OverdueBanner({ day }) {
  const { t } = useTranslation();
  const canSettle = useCan('settle');
  return (
    <Banner
      tone="pending"
      title={t('cash.overdue', { day: formatDay(day) })}
      message={t(canSettle ? 'cash.overdueHelp' : 'cash.overdueAskManager')}
      action={canSettle && { label: t('cash.goSettle'), onPress: () => router.push('/settlement') }}
    />
  );
}
