import { useTranslation } from 'react-i18next';
import { Banner, Button, QueryState, Sheet } from '../../../components';
import { DocumentPreview } from '../../../features/documents';
import { Outcome, ReceiptButtons, useReceipts } from '../../../features/sales';
import { toast } from '../../../platform';
import { useSwallowScans } from '../../../scanning';
import { client, useLocalQuery } from '../../../stores';

/** A return whose money is due. Unless it `isFresh`, the app stopped here, and the cash may have been handed over. */
export default function RefundSheet({ open, isFresh }) {
  const { t } = useTranslation();
  const { paperOf } = useReceipts();
  const record = useLocalQuery(['refund', open.id], () => client.returns.recordOf(open));
  const close = () => client.returns.close(open.id).catch(toast.error);
  useSwallowScans();

  const footer = (
    <>
      {record.data && <ReceiptButtons record={record.data} />}
      <Button size="large" variant="success" icon="checkmark-circle" label={t('common.done')} onPress={close} />
    </>
  );
  return (
    <Sheet title={t('returns.complete')} icon="arrow-undo" width="narrow" onClose={close} footer={footer}>
      {!isFresh && open.method === 'cash' && <Banner tone="pending" message={t('returns.interrupted')} />}
      <Outcome label={t(`returns.outcome.${open.method}`)} amount={open.total} />
      <QueryState query={record}>{(found) => <DocumentPreview document={paperOf(found)} />}</QueryState>
    </Sheet>
  );
}
