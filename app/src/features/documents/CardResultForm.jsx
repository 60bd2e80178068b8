import { cardSlipSchema } from '@pos/domain/documents/schemas';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, confirm, FormField, FormSheet, Money, Text, useForm } from '../../components';

/** Asks the cashier what the terminal said. It cannot be closed without an answer, since money may have moved. */
export default function CardResultForm({ attempt, onResult }) {
  const { t } = useTranslation();
  const { type, amount, status, cardRef } = attempt;
  const isInDoubt = status === 'unknown' || status === 'approved';
  const form = useForm({
    schema: cardSlipSchema,
    defaultValues: { cardRef: cardRef ?? '' },
    onSubmit: (slip) => onResult({ outcome: 'approved', ...slip }),
  });

  async function decline() {
    const question = {
      title: t(`devices.card.${type}.declined`),
      message: t('devices.card.declineQuestion'),
      danger: true,
    };
    if (!isInDoubt || (await confirm(question))) await onResult({ outcome: 'declined' });
  }

  return (
    <FormSheet
      form={form}
      width="narrow"
      icon="card"
      title={t(`devices.card.${type}.title`)}
      submitLabel={t(`devices.card.${type}.approved`)}
      footer={<Button variant="dangerOutline" label={t(`devices.card.${type}.declined`)} onPress={decline} />}
    >
      {status !== 'asking' && (
        <Banner tone="pending" title={t(`devices.card.${status}`)} message={t(`devices.card.${status}Help`)} />
      )}
      <Column align="center" gap="xs">
        {status === 'asking' && <Text align="center">{t(`devices.card.${type}.prompt`)}</Text>}
        <Money amount={amount} variant="display" />
      </Column>
      <FormField form={form} name="cardRef" label={t('devices.card.slipNo')} hint={t('devices.card.slipNoHint')} />
    </FormSheet>
  );
}
