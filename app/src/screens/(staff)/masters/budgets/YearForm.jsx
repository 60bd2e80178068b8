import { budgetPlanSchema } from '@pos/domain/masterSchemas';
import { range, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormField,
  Grid,
  IconButton,
  KeyValue,
  NumberField,
  Row,
  Text,
  useForm,
  useFormDirty,
  useFormValues,
} from '../../../../components';
import { confirmDiscard } from '../../../../components/molecules/Confirm';
import StorePicker from '../../../../features/stores/StorePicker';
import { formatMonth } from '../../../../locales';
import { client, useApiMutation } from '../../../../stores';
import FormScreen from '../FormScreen';

const monthsOf = (year, budgets) =>
  range(1, 13)
    .map((number) => `${year}-${String(number).padStart(2, '0')}`)
    .map((month) => ({ month, amount: budgets.find((budget) => budget.month === month)?.amount ?? null }));

export default function YearForm({ storeId, year, budgets, onShow }) {
  const { t } = useTranslation();
  const [saved, setSaved] = useState({ storeId, months: monthsOf(year, budgets) });
  const save = useApiMutation((plan) => client.api.put('/masters/budgets', plan), {
    silent: true,
    success: t('common.saved'),
  });
  const form = useForm({
    schema: budgetPlanSchema,
    defaultValues: saved,
    async onSubmit(plan) {
      const months = plan.months.filter(({ amount }, index) => amount !== saved.months[index].amount);
      await save.mutateAsync({ storeId, months });
      setSaved(plan);
      form.reset(plan);
    },
  });
  const isDirty = useFormDirty(form);
  const total = useFormValues(form, ({ months }) => sumBy(months, ({ amount }) => amount || 0));

  async function show(other) {
    if (!isDirty || (await confirmDiscard())) onShow({ storeId, year, ...other });
  }

  const stepper = (icon, label, step) => (
    <IconButton variant="onGradient" icon={icon} label={t(label)} onPress={() => show({ year: year + step })} />
  );
  const years = (
    <Row>
      {stepper('chevron-back', 'masters.budgets.previousYear', -1)}
      {stepper('chevron-forward', 'masters.budgets.nextYear', 1)}
    </Row>
  );

  return (
    <FormScreen
      form={form}
      title={t('masters.budgets.title')}
      summary={<KeyValue variant="title" label={t('masters.budgets.total')} amount={total} />}
    >
      <StorePicker hideLabel value={storeId} onChange={(chosen) => show({ storeId: chosen })} />
      <Card title={t('masters.budgets.year', { year })} icon="calendar" trailing={years}>
        <Text variant="caption">{t('masters.budgets.help')}</Text>
        <Grid minWidth={150}>
          {saved.months.map(({ month }, index) => (
            <FormField
              key={month}
              form={form}
              name={`months[${index}].amount`}
              as={NumberField}
              yen
              label={formatMonth(month)}
            />
          ))}
        </Grid>
      </Card>
    </FormScreen>
  );
}
