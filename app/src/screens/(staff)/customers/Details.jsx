import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, confirm, KeyValue, Row, Text } from '../../../components';
import CustomerFormSheet from '../../../features/customers/CustomerFormSheet';
import { formatDate } from '../../../locales';
import { client, useApiMutation, useCan, useOnline } from '../../../stores';

const NO_VALUE = '—';

export default function Details({ customer }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const canErase = useCan('customers.erase');
  const [isEditing, setEditing] = useState(false);
  const erase = useApiMutation(() => client.customers.erase(customer.id));
  const close = () => setEditing(false);
  const { name, kana, contact, birthMonth, points, createdAt } = customer;
  if (customer.erased) return <Banner title={t('customers.erased')} message={t('customers.erasedHelp')} />;

  async function askToErase() {
    const question = { title: t('customers.erase'), message: t('customers.eraseQuestion', { name }) };
    if (await confirm({ ...question, confirmLabel: t('customers.eraseNow'), danger: true })) erase.mutate();
  }

  return (
    <Card title={name} icon="person" gap="sm">
      <KeyValue label={t('customers.points')} value={t('customers.balance', { points })} variant="title" />
      <KeyValue label={t('customers.kana')} value={kana || NO_VALUE} />
      <KeyValue label={t('customers.contact')} value={contact || NO_VALUE} />
      <KeyValue label={t('customers.birthMonth')} value={birthMonth ? t(`customers.months.${birthMonth}`) : NO_VALUE} />
      <KeyValue label={t('customers.since')} value={formatDate(createdAt)} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="create"
          label={t('common.edit')}
          disabled={!isOnline}
          onPress={() => setEditing(true)}
        />
        {canErase && (
          <Button
            grow
            variant="dangerOutline"
            label={t('customers.erase')}
            disabled={!isOnline}
            loading={erase.isPending}
            onPress={askToErase}
          />
        )}
      </Row>
      {!isOnline && <Text variant="caption">{t('customers.editOffline')}</Text>}
      {isEditing && <CustomerFormSheet customer={customer} onSaved={close} onClose={close} />}
    </Card>
  );
}
