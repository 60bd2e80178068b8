import { useTranslation } from 'react-i18next';
import { Banner, Button, Loading, ProgressBar, Text } from '../../../components';
import GuestPage from '../../../features/signIn/GuestPage';
import { errorText } from '../../../locales';
import { client, useMasters, useStore, useSyncStatus } from '../../../stores';
import { useSignInChoices } from '../../../stores/signInStage';

export default function CatalogueLoading() {
  const { t } = useTranslation();
  const { loaded, total } = useStore(client.copy.store, (feeds) => feeds.products);
  const { online, error } = useSyncStatus();
  const store = useMasters((masters) => masters.store);
  const skip = () => useSignInChoices.setState({ hasSkippedLoading: true });

  return (
    <GuestPage title={t('signIn.loadingTitle')} brand={store?.name}>
      {total > 0 ? (
        <>
          <ProgressBar label={t('signIn.loadingTitle')} value={loaded / total} />
          <Text variant="strong" align="center">
            {t('signIn.loadingProgress', { loaded: Math.min(loaded, total), total })}
          </Text>
        </>
      ) : (
        <Loading />
      )}
      {(!online || error) && (
        <Banner
          tone="pending"
          icon="cloud-offline"
          message={online ? errorText(error) : t('signIn.waitingForServer')}
          action={{ label: t('common.retry'), onPress: client.sync.soon }}
        />
      )}
      <Text variant="caption" align="center">
        {t('signIn.loadingHelp')}
      </Text>
      {store && <Button variant="secondary" label={t('signIn.skip')} onPress={skip} />}
    </GuestPage>
  );
}
