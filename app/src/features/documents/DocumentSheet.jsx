import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components';
import DocumentPreview from './DocumentPreview';
import { useDocuments } from './useDocuments';

/** Shows a document that has been issued, with a button to reissue it. Children go above the paper. */
export default function DocumentSheet({ title, document, onClose, children }) {
  const { t } = useTranslation();
  const { reissue } = useDocuments();
  const [isPrinting, setPrinting] = useState(false);

  async function print() {
    setPrinting(true);
    await reissue(document);
    setPrinting(false);
  }

  const button = (
    <Button variant="secondary" icon="print" label={t('devices.reissue')} loading={isPrinting} onPress={print} />
  );
  return (
    <Sheet title={title ?? document.name} icon="receipt" onClose={onClose} footer={button}>
      {children}
      <DocumentPreview document={document} />
    </Sheet>
  );
}
