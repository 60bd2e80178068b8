import { slip } from '@pos/domain/documents/slip';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components';
import { DocumentPreview, useDocuments } from '../../../features/documents';
import { useStoreName } from '../../../features/stock';

export default function SlipSheet({ instruction, onClose }) {
  const { t } = useTranslation();
  const documents = useDocuments();
  const nameOf = useStoreName();
  const names = { from: nameOf(instruction.fromStoreId), to: nameOf(instruction.toStoreId) };
  const paper = slip(instruction, names, documents.context());
  const print = <Button size="large" icon="print" label={t('common.print')} onPress={() => documents.print(paper)} />;
  return (
    <Sheet title={t('instructions.slip')} icon="receipt" onClose={onClose} footer={print}>
      <DocumentPreview document={paper} />
    </Sheet>
  );
}
