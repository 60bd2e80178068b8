import { floatSchema } from '@pos/domain/cashEvents';
import { useTranslation } from 'react-i18next';
import { ChoiceTile, FormField, FormSheet, Grid, NumberField, useForm } from '../../components';
import { formatYen } from '../../locales';
import { toast } from '../../platform';
import { client } from '../../stores';

const USUAL_FLOATS = [10_000, 30_000, 50_000];

export default function FloatSheet({ lastFloat, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: floatSchema,
    defaultValues: { amount: lastFloat },
    async onSubmit({ amount }) {
      await client.till.setFloat(amount);
      toast.success(t('cash.floatSet', { amount: formatYen(amount) }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      width="narrow"
      icon="wallet"
      title={t('cash.kinds.float')}
      submitLabel={t('cash.record')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="amount"
        as={NumberField}
        yen
        autoFocus
        label={t('common.amount')}
        hint={t('cash.floatHint')}
      />
      <Grid columns={USUAL_FLOATS.length} gap="sm">
        {USUAL_FLOATS.map((amount) => (
          <ChoiceTile key={amount} label={formatYen(amount)} onPress={() => form.setFieldValue('amount', amount)} />
        ))}
      </Grid>
    </FormSheet>
  );
}
