import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, ListRow, Money, QueryState, Screen, StatusBadge, Text } from '../../../components';
import { formatDateTime } from '../../../locales';
import { client, useApiList, useCan, useLocalQuery, useMasters, useOnline } from '../../../stores';
import Details from './Details';

function Purchase({ record }) {
  const { t } = useTranslation();
  const store = useMasters(({ stores }) => stores.find(({ id }) => id === record.storeId));
  const canOpen = useCan('sales.search');
  const isReturn = record.kind === 'return';
  const names = record.lines.map((line) => (isReturn ? record.original.lines[line.lineIndex] : line).name);
  return (
    <ListRow
      title={names.join(t('common.listSeparator'))}
      subtitle={`${formatDateTime(record.at)}  ${store?.name ?? ''}`}
      badges={isReturn && <StatusBadge tone="pending" icon="arrow-undo" label={t('customers.returned')} />}
      trailing={<Money amount={isReturn ? -record.total : record.total} />}
      onPress={canOpen ? () => router.push(`/sales/${record.id}`) : undefined}
    />
  );
}

function Profile({ customer }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const history = useApiList('/sales', { customerId: customer.id }, { enabled: isOnline });
  const empty = isOnline
    ? { icon: 'receipt-outline', message: t('customers.noPurchases') }
    : { icon: 'cloud-offline-outline', message: t('customers.historyOffline') };
  return (
    <List
      query={isOnline ? history : undefined}
      items={history.items}
      header={
        <>
          <Details customer={customer} />
          <Text role="heading" aria-level={2} variant="heading">
            {t('customers.history')}
          </Text>
        </>
      }
      empty={empty}
      renderItem={(record) => <Purchase record={record} />}
    />
  );
}

export default function Customer() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useLocalQuery(['customer', id], () => client.customers.byId(id), { feeds: ['customers'] });
  return (
    <Screen title={t('customers.one')} scroll={false}>
      <QueryState query={query}>
        {(customer) =>
          customer ? (
            <Profile customer={customer} />
          ) : (
            <EmptyState icon="person-outline" message={t('errors.not_found')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
