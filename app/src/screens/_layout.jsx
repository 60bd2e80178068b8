import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Toasts from '../components/molecules/Toasts';
import { attachDevices } from '../devices';
import Notice from '../features/signIn/Notice';
import { errorText } from '../locales';
import AppDrawer from '../navigation/AppDrawer';
import { describePage } from '../platform/host';
import WedgeListener from '../scanning/WedgeListener';
import { queryClient } from '../stores';
import { openApp, useOpening } from '../stores/openApp';

export { default as ErrorBoundary } from '../navigation/ErrorBoundary';

openApp(attachDevices);

export default function RootLayout() {
  const { t, i18n } = useTranslation();
  const { state, error } = useOpening();

  useEffect(() => describePage({ language: i18n.language }), [i18n.language]);

  if (state === 'opening') return null;
  if (state === 'insecure')
    return <Notice icon="lock-open-outline" title={t('signIn.insecureTitle')} message={t('signIn.insecure')} />;
  if (state === 'otherTab')
    return <Notice icon="browsers-outline" title={t('signIn.otherTabTitle')} message={t('signIn.otherTab')} />;
  if (state === 'failed')
    return (
      <Notice
        icon="warning-outline"
        title={t('signIn.openFailedTitle')}
        message={error.code === 'newer_storage' ? errorText(error) : t('signIn.openFailed')}
      />
    );

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppDrawer />
        <WedgeListener />
        <Toasts />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
