import { recountSchema } from '@pos/domain/stockSchemas';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, NumberField, Text, useForm } from '../../../components';
import { uuid } from '../../../platform';
import { client, useApiMutation } from '../../../stores';

export default function RecountSheet({ stocktakeId, line: { productId, name, counted }, onClose }) {
  const { t } = useTranslation();
  const save = useApiMutation(
    ({ qty }) =>
      client.api.post(`/stocktakes/${stocktakeId}/counts`, { id: uuid(), lines: [{ productId, qty, recount: true }] }),
    { silent: true, onSuccess: onClose },
  );
  const form = useForm({ schema: recountSchema, defaultValues: { qty: counted }, onSubmit: save.mutateAsync });
  return (
    <FormSheet form={form} icon="refresh" width="narrow" title={t('stocktake.recount')} onClose={onClose}>
      <Text variant="strong">{name}</Text>
      <FormField
        form={form}
        name="qty"
        as={NumberField}
        autoFocus
        label={t('stocktake.counted')}
        hint={t('stocktake.recountHelp')}
      />
    </FormSheet>
  );
}
