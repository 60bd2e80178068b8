import { customerSchema, NO_DETAILS } from '@pos/domain/customers';
import { pick, pickBy, range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, NumberField, Select, useForm } from '../../components';
import { toast } from '../../platform';
import { client } from '../../stores';

/** Edits `customer`, or registers a new one. */
export default function CustomerFormSheet({ customer, onSaved, onClose }) {
  const { t } = useTranslation();
  const [opened] = useState(() => pick(customer ?? NO_DETAILS, Object.keys(NO_DETAILS)));
  const form = useForm({
    schema: customerSchema,
    defaultValues: opened,
    async onSubmit(fields) {
      const changes = pickBy(fields, (value, name) => value !== opened[name]);
      const saved = await (customer ? client.customers.edit(customer.id, changes) : client.customers.register(fields));
      toast.success(t('common.saved'));
      onSaved(saved);
    },
  });
  const months = range(1, 13).map((value) => ({ value, label: t(`customers.months.${value}`) }));

  return (
    <FormSheet
      form={form}
      icon="person"
      title={t(customer ? 'customers.edit' : 'customers.register')}
      onClose={onClose}
    >
      <FormField form={form} name="name" label={t('customers.name')} autoFocus={!customer} />
      <FormField form={form} name="kana" label={t('customers.kana')} placeholder={t('common.optional')} />
      <FormField form={form} name="contact" label={t('customers.contact')} placeholder={t('customers.contactHint')} />
      <FormField
        form={form}
        name="birthMonth"
        as={Select}
        options={months}
        noneLabel={t('common.none')}
        label={t('customers.birthMonth')}
      />
      <FormField form={form} name="points" as={NumberField} label={t('customers.points')} />
    </FormSheet>
  );
}
