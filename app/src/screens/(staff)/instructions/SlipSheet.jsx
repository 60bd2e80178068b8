import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components';
import { DocumentPreview } from '../../../features/documents';
import { useSlip } from '../../../features/stock';

export default function SlipSheet({ instruction, onClose }) {
  const { t } = useTranslation();
  const { slipOf, printSlip } = useSlip();
  const print = <Button size="large" icon="print" label={t('common.print')} onPress={() => printSlip(instruction)} />;
  return (
    <Sheet title={t('instructions.slip')} icon="receipt" onClose={onClose} footer={print}>
      <DocumentPreview document={slipOf(instruction)} />
    </Sheet>
  );
}
