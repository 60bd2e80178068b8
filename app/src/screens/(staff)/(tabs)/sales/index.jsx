import { pick, pickBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner, List, Screen } from '../../../../components';
import { SaleRow, useSalesSearch } from '../../../../features/sales';
import { ScanBar, useScans } from '../../../../scanning';
import { client } from '../../../../stores';
import Filters from './Filters';

const NO_FILTER = { receiptNo: undefined, customerId: undefined, storeId: undefined, from: undefined, to: undefined };

const open = ({ id }) => router.push(`/sales/${id}`);

export default function Sales() {
  const { t } = useTranslation();
  const filter = pickBy(pick(useLocalSearchParams(), Object.keys(NO_FILTER)), Boolean);
  const sales = useSalesSearch(filter);
  const isFiltered = Object.keys(filter).length > 0;

  useScans(async (text) => {
    const receiptNo = client.sales.receiptNoFrom(text);
    const { items } = await client.sales.search({ receiptNo });
    if (items.length === 1) open(items[0]);
    else router.setParams({ ...NO_FILTER, receiptNo });
  });

  const empty = isFiltered
    ? {
        message: t('sales.noMatch'),
        action: { variant: 'secondary', label: t('sales.showAll'), onPress: () => router.setParams(NO_FILTER) },
      }
    : { message: t('sales.empty') };
  return (
    <Screen scroll={false}>
      <ScanBar label={t('sales.receiptNo')} />
      <Filters filter={filter} onChange={(changes) => router.setParams({ receiptNo: undefined, ...changes })} />
      <List
        query={sales}
        header={sales.isLocal && <Banner tone="pending" icon="cloud-offline" message={t('sales.localOnly')} />}
        renderItem={(record) => <SaleRow record={record} onPress={() => open(record)} />}
        empty={{ icon: 'receipt-outline', ...empty }}
      />
    </Screen>
  );
}
