import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Loading, Pills } from '../../../components';
import GuestPage from '../../../features/signIn/GuestPage';
import { ownServerAddress } from '../../../platform/host';
import { client, useCounts } from '../../../stores';
import { serverAddress } from '../../../stores/preferences';
import { useSignInChoices } from '../../../stores/signInStage';
import { AccountForm, CodeForm, PlaceForm } from './forms';

const stopMoving = () => useSignInChoices.setState({ isMoving: false });

export default function SignIn() {
  const { t } = useTranslation();
  const [method, setMethod] = useState('byAccount');
  const [login, setLogin] = useState(null);
  const isMoving = useSignInChoices((choices) => choices.isMoving);
  const unsent = useCounts().queue;
  const setup = useQuery({
    queryKey: ['needsSetup'],
    queryFn: client.enrolment.needsSetup,
    enabled: Boolean(serverAddress()),
    retry: false,
    gcTime: 0,
  });

  if (!serverAddress()) return <Redirect href="/server" />;
  if (setup.data) return <Redirect href="/setup" />;
  if (setup.isPending)
    return (
      <GuestPage>
        <Loading />
      </GuestPage>
    );
  if (login) {
    return (
      <GuestPage title={t('signIn.placeTitle')}>
        <PlaceForm login={login} onEnrolled={stopMoving} />
        <Button variant="ghost" label={t('common.back')} onPress={() => setLogin(null)} />
      </GuestPage>
    );
  }

  const methods = ['byAccount', 'byCode'].map((value) => ({ value, label: t(`signIn.${value}`) }));
  return (
    <GuestPage title={t('signIn.title')}>
      {unsent > 0 && <Banner tone="pending" icon="cloud-upload" message={t('signIn.keptRecords', { count: unsent })} />}
      <Pills label={t('signIn.method')} options={methods} value={method} onChange={setMethod} />
      {method === 'byAccount' ? <AccountForm onLogin={setLogin} /> : <CodeForm onEnrolled={stopMoving} />}
      {isMoving && <Button variant="ghost" label={t('common.cancel')} onPress={stopMoving} />}
      {!ownServerAddress && !isMoving && (
        <Button variant="ghost" label={t('signIn.changeServer')} onPress={() => router.replace('/server')} />
      )}
    </GuestPage>
  );
}
