import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, List, Screen, Text } from '../../../components';
import { SaleRow, useSalesSearch } from '../../../features/sales';
import { formatYen } from '../../../locales';
import { ScanBar, useScans } from '../../../scanning';
import { client, useSession } from '../../../stores';

function Unfinished({ open: { id, receiptNo, total, stage }, refunding }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="pending"
      title={t('returns.unfinished', { receiptNo, amount: formatYen(total) })}
      message={t(`returns.waitingFor.${stage}`)}
      action={{ label: t(`returns.resume.${stage}`), loading: refunding.isBusy, onPress: () => refunding.resume(id) }}
    />
  );
}

/** Takes a receipt's number or barcode, and lists this store's latest sales for a customer who has neither. */
export default function FindSale({ refunding, onFound }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const [receiptNo, setReceiptNo] = useState(null);
  const sales = useSalesSearch(receiptNo ? { receiptNo } : { storeId: store.id });
  const isSale = ({ kind }) => kind === 'sale';

  useScans(async (text) => {
    const wanted = client.sales.receiptNoFrom(text);
    const { items } = await client.sales.search({ receiptNo: wanted });
    // A return's own receipt leads to its sale.
    if (items.length === 1) onFound({ id: items[0].originalSaleId ?? items[0].id });
    else setReceiptNo(wanted);
  });

  const header = (
    <>
      {refunding.waiting.map((open) => (
        <Unfinished key={open.id} open={open} refunding={refunding} />
      ))}
      {sales.isLocal && <Banner tone="pending" icon="cloud-offline" message={t('returns.offlineNote')} />}
      {!receiptNo && !sales.isLocal && <Text color="caption">{t('returns.findPrompt')}</Text>}
    </>
  );
  const empty = receiptNo
    ? {
        message: t('returns.notFound', { receiptNo }),
        action: { variant: 'secondary', label: t('returns.showRecent'), onPress: () => setReceiptNo(null) },
      }
    : { message: t('sales.empty') };

  return (
    <Screen scroll={false}>
      <ScanBar label={t('sales.receiptNo')} />
      <List
        query={sales}
        items={sales.items.filter(isSale)}
        header={header}
        renderItem={(sale) => <SaleRow record={sale} onPress={() => onFound(sale)} />}
        empty={{ icon: 'receipt-outline', ...empty }}
      />
    </Screen>
  );
}
