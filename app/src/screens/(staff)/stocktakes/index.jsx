import { stocktakeSchema } from '@pos/domain/stockSchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, List, Screen, Text, useForm } from '../../../components';
import { StartButton } from '../../../features/stock';
import { uuid } from '../../../platform';
import { client, useApiList, useApiMutation, useLocalQuery, useOnline, useSession } from '../../../stores';
import Summary from './Summary';

function StartSheet({ onClose }) {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => ({ id: uuid(), name: '' }));
  const start = useApiMutation((body) => client.api.post('/stocktakes', body), {
    silent: true,
    onSuccess({ id }) {
      onClose();
      router.push(`/stocktakes/${id}`);
      router.push({ pathname: '/stocktakes/count', params: { id } });
    },
  });
  const form = useForm({ schema: stocktakeSchema, defaultValues, onSubmit: start.mutateAsync });
  return (
    <FormSheet
      form={form}
      icon="clipboard"
      title={t('stocktake.start')}
      submitLabel={t('stocktake.startCounting')}
      onClose={onClose}
    >
      <Text>{t('stocktake.startHelp')}</Text>
      <FormField form={form} name="name" label={t('stocktake.name')} />
    </FormSheet>
  );
}

export default function Stocktakes() {
  const { t } = useTranslation();
  const { store } = useSession();
  const isOnline = useOnline();
  const [isStarting, setStarting] = useState(false);
  const remote = useApiList('/stocktakes', null, { topics: [`store:${store.id}`], enabled: isOnline });
  const own = useLocalQuery(['stocktakes'], client.stocktakes.all, { feeds: ['stocktakes'], enabled: !isOnline });

  const footer = (
    <StartButton
      label={t('stocktake.start')}
      offlineReason={t('stocktake.startOffline')}
      onPress={() => setStarting(true)}
    />
  );
  return (
    <Screen title={t('stocktake.title')} scroll={false} footer={footer}>
      <List
        query={isOnline ? remote : { ...own, items: own.data }}
        renderItem={(stocktake) => (
          <Summary stocktake={stocktake} onPress={() => router.push(`/stocktakes/${stocktake.id}`)} />
        )}
        empty={{ icon: 'clipboard-outline', message: t('stocktake.empty') }}
      />
      {isStarting && <StartSheet onClose={() => setStarting(false)} />}
    </Screen>
  );
}
