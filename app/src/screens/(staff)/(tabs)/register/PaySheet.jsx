import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet } from '../../../../components';
import { CardOutcome } from '../../../../features/sales';
import { formatYen } from '../../../../locales';
import { toast } from '../../../../platform';
import { useScans } from '../../../../scanning';
import { client, useOnline } from '../../../../stores';
import { useLayout } from '../../../../theme';
import { Paid, PaidButtons } from './Paid';
import Tender from './Tender';
import { usePayment } from './usePayment';
import { useTendered } from './useTendered';

/** A scan changes nothing while money is being taken. Once it is, a scan begins the next sale. */
function Scans({ isPaid, onNextSale }) {
  const { t } = useTranslation();
  useScans((code) => (isPaid ? onNextSale(code) : toast.warning(t('pay.scanIgnored'))));
  return null;
}

/** Takes the money, and then shows the `sale`. `onClose(code)` gets the scan that closed it, if one did. */
export default function PaySheet({ sale, onSold, onClose }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isOnline = useOnline();
  // The cart empties a moment before the sale is shown.
  const [total] = useState(client.checkout.total);
  const [method, setMethod] = useState('cash');
  const tendered = useTendered();
  const { isBusy, problem, payCash, payCard } = usePayment(onSold);
  const close = () => onClose();

  const confirmation =
    method === 'cash'
      ? { label: t('pay.confirm'), disabled: tendered.amount < total, onPress: () => payCash(tendered.amount) }
      : { label: t('pay.charge', { amount: formatYen(total) }), disabled: !isOnline, onPress: payCard };

  const footer = sale ? (
    <PaidButtons sale={sale} onNextSale={close} />
  ) : (
    <>
      {Boolean(problem) && <Banner tone="danger" message={problem} />}
      <Button size="large" variant="success" icon="checkmark-circle" loading={isBusy} {...confirmation} />
    </>
  );
  return (
    <Sheet
      title={t(sale ? 'pay.complete' : 'pay.title')}
      icon={sale ? 'receipt' : 'wallet'}
      tall={Boolean(sale)}
      width={isWide ? 'wide' : 'narrow'}
      onClose={isBusy && !sale ? undefined : close}
      footer={footer}
    >
      {sale ? (
        <Paid sale={sale} />
      ) : (
        <Tender
          {...{ total, method, tendered }}
          onMethod={(chosen) => isBusy || setMethod(chosen)}
          onCash={payCash}
          onCard={payCard}
        />
      )}
      <Scans isPaid={Boolean(sale)} onNextSale={onClose} />
      <CardOutcome onSold={onSold} />
    </Sheet>
  );
}
