import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components';
import CustomerFormSheet from '../../../features/customers/CustomerFormSheet';
import CustomerSearch from '../../../features/customers/CustomerSearch';

export default function Customers() {
  const { t } = useTranslation();
  const [isRegistering, setRegistering] = useState(false);
  const close = () => setRegistering(false);
  const footer = (
    <Button size="large" icon="person-add" label={t('customers.register')} onPress={() => setRegistering(true)} />
  );
  return (
    <Screen title={t('customers.title')} scroll={false} footer={footer}>
      <CustomerSearch onPick={({ id }) => router.push(`/customers/${id}`)} />
      {isRegistering && <CustomerFormSheet onSaved={close} onClose={close} />}
    </Screen>
  );
}
