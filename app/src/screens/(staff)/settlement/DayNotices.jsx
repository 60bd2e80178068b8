import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { formatDay } from '../../../locales';
import { openDestination } from '../../../navigation/moves';
import { client, useStore } from '../../../stores';

/** Which day a settlement would close, when that is not simply today, and any money whose fate is still open. */
export default function DayNotices({ status: { canSettle, isOverdue, closingDay, lastSettledDate } }) {
  const { t } = useTranslation();
  const cardAttempt = useStore(client.devices.cards.store, (cards) => cards.attempt);
  const openReturns = useStore(client.returns.store, (returns) => returns.open.length);
  const day = formatDay(closingDay);
  return (
    <>
      {!canSettle && (
        <Banner
          tone="success"
          title={t('cash.settled', { day: formatDay(lastSettledDate) })}
          message={t('cash.settledHelp', { day })}
        />
      )}
      {isOverdue && (
        <Banner tone="pending" title={t('cash.overdue', { day })} message={t('cash.closesEarlierDay', { day })} />
      )}
      {cardAttempt && (
        <Banner
          tone="danger"
          message={t('errors.card_unresolved')}
          action={{ label: t('home.to.register'), onPress: () => openDestination('/register') }}
        />
      )}
      {openReturns > 0 && (
        <Banner
          tone="pending"
          message={t('cash.openReturns')}
          action={{ label: t('home.to.returns'), onPress: () => router.push('/returns') }}
        />
      )}
    </>
  );
}
