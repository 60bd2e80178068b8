import { cashMoveSchema } from '@pos/domain/cashEvents';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, NumberField, useForm } from '../../../components';
import { useDocuments } from '../../../features/documents';
import { toast } from '../../../platform';
import { client } from '../../../stores';
import { EVENT_ICONS } from './eventIcons';

/** `kind` is `payIn` or `payOut`. */
export default function CashMoveSheet({ kind, onClose }) {
  const { t } = useTranslation();
  const { openDrawer } = useDocuments();
  const form = useForm({
    schema: cashMoveSchema,
    defaultValues: { amount: null, reason: '' },
    async onSubmit(move) {
      await client.till[kind](move);
      toast.success(t('cash.recorded'));
      openDrawer();
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      width="narrow"
      icon={EVENT_ICONS[kind]}
      title={t(`cash.kinds.${kind}`)}
      submitLabel={t('cash.recordAndOpen')}
      onClose={onClose}
    >
      <FormField form={form} name="amount" as={NumberField} yen autoFocus label={t('common.amount')} />
      <FormField form={form} name="reason" label={t('cash.reason')} placeholder={t(`cash.reasonExample.${kind}`)} />
    </FormSheet>
  );
}
