import { adjustmentFormSchema } from '@pos/domain/stockSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormField,
  FormSheet,
  KeyValue,
  NumberField,
  Pills,
  Text,
  useForm,
  useFormValues,
} from '../../../components';
import { formatNumber } from '../../../locales';
import { uuid } from '../../../platform';
import { client, useApiMutation, useCan, useOnline } from '../../../stores';

const REASONS = ['damaged', 'expired', 'lost', 'found', 'mistake'];

function AdjustSheet({ product, level, onClose }) {
  const { t } = useTranslation();
  // One id for the sheet, so that pressing again after a lost reply cannot adjust twice.
  const [id] = useState(uuid);
  const save = useApiMutation(
    ({ direction, qty, note }) =>
      client.api.post('/stock/moves', {
        id,
        storeId: level.storeId,
        productId: product.id,
        delta: direction * qty,
        reason: 'adjust',
        note,
      }),
    { silent: true, success: t('stock.adjusted'), onSuccess: onClose },
  );
  const form = useForm({
    schema: adjustmentFormSchema,
    defaultValues: { direction: -1, qty: null, note: '' },
    onSubmit: save.mutateAsync,
  });
  const { direction, qty, note } = useFormValues(form);
  const directions = [
    { value: -1, label: t('stock.takeOut'), icon: 'remove' },
    { value: 1, label: t('stock.putIn'), icon: 'add' },
  ];
  const reasons = REASONS.map((key) => t(`stock.adjustReasons.${key}`)).map((label) => ({ value: label, label }));

  return (
    <FormSheet form={form} icon="create" title={t('stock.adjust')} onClose={onClose}>
      <Text variant="strong">{`${product.name} · ${level.store.name}`}</Text>
      <FormField form={form} name="direction" as={Pills} hideLabel label={t('stock.adjust')} options={directions} />
      <FormField form={form} name="qty" as={NumberField} label={t('common.quantity')} />
      <KeyValue
        label={t('stock.afterAdjusting')}
        value={`${formatNumber(level.qty)} → ${formatNumber(level.qty + direction * (qty || 0))}`}
      />
      <FormField form={form} name="note" label={t('stock.reason')} />
      <Pills
        hideLabel
        label={t('stock.usualReasons')}
        options={reasons}
        value={note}
        onChange={(text) => form.setFieldValue('note', text)}
      />
    </FormSheet>
  );
}

export default function AdjustButton({ product, level, ...button }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isOnline = useOnline();
  if (!useCan('stock.adjust') || !level.isMine) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="create"
        label={t('stock.adjust')}
        disabled={!isOnline}
        onPress={() => setOpen(true)}
        {...button}
      />
      {isOpen && <AdjustSheet product={product} level={level} onClose={() => setOpen(false)} />}
    </>
  );
}
