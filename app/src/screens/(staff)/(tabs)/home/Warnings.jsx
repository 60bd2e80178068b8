import { MINUTE_MS } from '@pos/domain/days';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { openDestination } from '../../../../navigation/moves';
import { client, useStore, useSyncStatus } from '../../../../stores';

const TOLERATED_SKEW_MINUTES = 5;

export default function Warnings() {
  const { t } = useTranslation();
  const { online, flagged, clockSkewMs } = useSyncStatus();
  const hasProducts = useStore(client.copy.store, ({ products }) => products.complete);
  const minutes = Math.round(Math.abs(clockSkewMs) / MINUTE_MS);
  const review = { label: t('home.review'), onPress: () => openDestination('/queue') };

  return (
    <>
      {flagged > 0 && <Banner tone="danger" title={t('home.flagged', { count: flagged })} action={review} />}
      {!online && (
        <Banner tone="pending" icon="cloud-offline" title={t('home.offline')} message={t('home.offlineHelp')} />
      )}
      {minutes > TOLERATED_SKEW_MINUTES && (
        <Banner tone="pending" title={t('home.clockSkew', { minutes })} message={t('home.clockSkewHelp')} />
      )}
      {!hasProducts && (
        <Banner
          icon="cloud-download"
          title={t('home.catalogueIncomplete')}
          message={t('home.catalogueIncompleteHelp')}
        />
      )}
    </>
  );
}
