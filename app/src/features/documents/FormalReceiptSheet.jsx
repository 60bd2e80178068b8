import { formalReceipt } from '@pos/domain/documents/receipts';
import { formalReceiptSchema } from '@pos/domain/documents/schemas';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, useForm, useFormValues } from '../../components';
import DocumentPreview from './DocumentPreview';
import { useDocuments } from './useDocuments';

/** `context` overrides the document's, for a sale made elsewhere or by someone else. */
export default function FormalReceiptSheet({ sale, context, onClose }) {
  const { t } = useTranslation();
  const documents = useDocuments();
  const paperFor = (fields) => formalReceipt(sale, fields, documents.context(context));
  const form = useForm({
    schema: formalReceiptSchema,
    defaultValues: { addressee: '', purpose: '' },
    async onSubmit(fields) {
      await documents.issue(paperFor(fields));
      onClose();
    },
  });
  const typed = useFormValues(form);

  return (
    <FormSheet
      form={form}
      title={t('devices.formal.title')}
      icon="document-text"
      submitLabel={t('devices.formal.issue')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="addressee"
        label={t('devices.formal.addressee')}
        hint={t('devices.formal.addresseeHint')}
        autoFocus
      />
      <FormField
        form={form}
        name="purpose"
        label={t('devices.formal.purpose')}
        placeholder={t('devices.formal.usualPurpose')}
      />
      <DocumentPreview document={paperFor(typed)} />
    </FormSheet>
  );
}
