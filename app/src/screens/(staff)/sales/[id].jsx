import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, KeyValue, QueryState, Screen } from '../../../components';
import { DocumentPreview } from '../../../features/documents';
import { ReceiptButtons, SaleRow, useReceipts, useSale } from '../../../features/sales';
import { formatDate } from '../../../locales';
import { client, useCan, useLocalQuery, useSession } from '../../../stores';

function Facts({ record: { bizDate, customerId, segment, guestCount, lines, returned = [] } }) {
  const { t } = useTranslation();
  const enabled = useCan('customers.edit') && Boolean(customerId);
  const { data: customer } = useLocalQuery(['customer', customerId], () => client.customers.byId(customerId), {
    enabled,
  });
  const facts = { bizDate: formatDate(bizDate), customer: enabled && customer?.name, segment, guestCount };
  return (
    <Card gap="sm">
      {Object.entries(facts).map(
        ([name, value]) => Boolean(value) && <KeyValue key={name} label={t(`sales.${name}`)} value={value} />,
      )}
      {returned.map(
        (qty, index) =>
          qty > 0 && (
            <KeyValue
              key={index}
              color="danger"
              label={lines[index].name}
              value={t('sales.returnedOf', { qty, sold: lines[index].qty })}
            />
          ),
      )}
    </Card>
  );
}

function Actions({ record }) {
  const { t } = useTranslation();
  const { canSell } = useSession();
  const canReturn = useCan('register.return') && canSell && record.kind === 'sale' && record.status !== 'returned';
  return (
    <ReceiptButtons record={record}>
      {canReturn && (
        <Button
          grow
          icon="arrow-undo"
          label={t('sales.takeReturn')}
          onPress={() => router.push({ pathname: '/returns', params: { saleId: record.id } })}
        />
      )}
      {record.kind === 'return' && (
        <Button
          grow
          variant="secondary"
          icon="receipt-outline"
          label={t('sales.original')}
          onPress={() => router.push(`/sales/${record.originalSaleId}`)}
        />
      )}
    </ReceiptButtons>
  );
}

export default function Sale() {
  const { t } = useTranslation();
  const sale = useSale(useLocalSearchParams().id);
  const { paperOf } = useReceipts();
  return (
    <Screen title={t('sales.detail')} width="narrow" footer={sale.data && <Actions record={sale.data} />}>
      <QueryState query={sale}>
        {(record) => (
          <>
            <SaleRow record={record} />
            <Facts record={record} />
            <DocumentPreview document={paperOf(record)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
