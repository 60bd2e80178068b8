import { labelOf, labelStrip } from '@pos/domain/labels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, KeyValue, Pills, Sheet, Stepper } from '../../../components';
import { printHtml } from '../../../devices/transports';
import { DocumentPreview, useDocuments } from '../../../features/documents';
import { choicesOf } from '../../../features/masters/options';
import { A4_POINTS, labelPages, LABELS_PER_PAGE } from '../../../features/products/labelPages';
import { toast } from '../../../platform';
import { client, useMasters } from '../../../stores';

const MOST_COPIES = 10 * LABELS_PER_PAGE;

export default function LabelSheet({ product, onClose }) {
  const { t, i18n } = useTranslation();
  const documents = useDocuments();
  const [paper, setPaper] = useState('receipt');
  const [copies, setCopies] = useState(1);
  const label = labelOf(product, useMasters(), client.records.today(), i18n.language);

  function choosePaper(chosen) {
    setPaper(chosen);
    setCopies(chosen === 'a4' ? LABELS_PER_PAGE : 1);
  }

  async function print() {
    onClose();
    if (paper === 'a4') await printHtml(labelPages(label, copies), A4_POINTS).catch(toast.error);
    else await documents.print(labelStrip(label, copies));
  }

  const footer = <Button size="large" icon="print" label={t('common.print')} onPress={print} />;
  return (
    <Sheet title={t('products.labels.print')} icon="barcode" footer={footer} onClose={onClose}>
      <DocumentPreview document={labelStrip(label, 1)} />
      <Pills
        label={t('products.labels.paper')}
        hint={paper === 'a4' && t('products.labels.a4Hint')}
        options={choicesOf('products.labels.papers', ['receipt', 'a4'])}
        value={paper}
        onChange={choosePaper}
      />
      <KeyValue label={t('products.labels.copies')}>
        <Stepper label={t('products.labels.copies')} min={1} max={MOST_COPIES} value={copies} onChange={setCopies} />
      </KeyValue>
    </Sheet>
  );
}
