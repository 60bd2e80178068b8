import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';
import { FormalReceiptSheet } from '../documents';
import { issuerOf, useReceipts } from './useReceipts';

/** Reprints a sale's or a return's receipt, and issues a sale's formal receipt. */
export default function ReceiptButtons({ record, children }) {
  const { t } = useTranslation();
  const { reissue } = useReceipts();
  const [isPrinting, setPrinting] = useState(false);
  const [isFormalOpen, setFormalOpen] = useState(false);

  async function reprint() {
    setPrinting(true);
    await reissue(record);
    setPrinting(false);
  }

  return (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="print-outline"
        label={t('sales.reprint')}
        loading={isPrinting}
        onPress={reprint}
      />
      {record.kind === 'sale' && record.status !== 'returned' && (
        <Button
          grow
          variant="secondary"
          icon="document-text-outline"
          label={t('sales.formalReceipt')}
          onPress={() => setFormalOpen(true)}
        />
      )}
      {children}
      {isFormalOpen && (
        <FormalReceiptSheet sale={record} context={issuerOf(record)} onClose={() => setFormalOpen(false)} />
      )}
    </Row>
  );
}
