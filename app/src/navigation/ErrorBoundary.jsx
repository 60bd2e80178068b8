import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../features/signIn/Notice';

export default function ErrorBoundary({ error, retry }) {
  const { t } = useTranslation();
  useEffect(() => console.error('Screen failed:', error.stack), [error]);

  async function goHome() {
    await retry();
    router.replace('/');
  }

  return (
    <Notice
      icon="warning-outline"
      title={t('signIn.crashTitle')}
      message={t('signIn.crash')}
      action={{ label: t('home.goHome'), onPress: goHome }}
    />
  );
}
