import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from '../../platform';
import { client } from '../../stores';
import { CardTerminalSheet } from '../documents';
import { useReceipts } from './useReceipts';

/** Asks for the terminal's result when one is outstanding, also after a restart, and finishes that sale or return. */
export default function CardOutcome({ onSold }) {
  const { t } = useTranslation();
  const { handOut } = useReceipts();

  async function finish({ outcome, committed }) {
    if (outcome === 'declined') toast.warning(t('pay.cardNotTaken'));
    if (outcome !== 'approved') return;
    const record = await client.sales.present(committed);
    handOut(record);
    if (record.kind === 'sale' && onSold) onSold(record);
    else toast.success(t('pay.cardRecorded', { receiptNo: record.receiptNo }));
  }

  return useIsFocused() && <CardTerminalSheet commit={client.checkout.commitCard} onResolved={finish} />;
}
