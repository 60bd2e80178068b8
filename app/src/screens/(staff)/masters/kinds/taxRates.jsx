import * as field from '@pos/domain/fields';
import { taxRateSchema } from '@pos/domain/masterSchemas';
import { pendingChanges, ratePctOn } from '@pos/domain/schedules';
import {
  Column,
  DateField,
  FormField,
  NumberField,
  Pills,
  StatusBadge,
  Text,
  Toggle,
  useFormValues,
} from '../../../../components';
import { choicesOf } from '../../../../features/masters/options';
import RowsField from '../../../../features/masters/RowsField';
import { formatDate, t } from '../../../../locales';
import { client } from '../../../../stores';

const words = (key, values) => t(`masters.tax-rates.${key}`, values);

const renderChange = (bind) => (
  <>
    <Column grow={2}>
      <DateField label={t('products.prices.startsOn')} {...bind('startsOn')} />
    </Column>
    <NumberField grow decimal suffix="%" label={words('newRate')} {...bind('ratePct')} />
  </>
);

function Fields({ form, master }) {
  const hasChanges = useFormValues(form, (values) => values.changes.length > 0);
  return (
    <>
      <FormField form={form} name="name" label={t('common.name')} autoFocus={!master} />
      <FormField
        form={form}
        name="ratePct"
        as={NumberField}
        decimal
        suffix="%"
        label={hasChanges ? words('firstRate') : t('masters.taxRate')}
      />
      <RowsField
        form={form}
        name="changes"
        label={words('changes')}
        hint={t('products.prices.startsOnHint')}
        addLabel={words('addChange')}
        blank={{ startsOn: null, ratePct: null }}
        renderRow={renderChange}
      />
      <FormField
        form={form}
        name="rounding"
        as={Pills}
        label={words('rounding')}
        options={choicesOf('masters.tax-rates.roundings', field.rounding.options)}
      />
      <FormField form={form} name="reduced" as={Toggle} label={words('reduced')} hint={words('reducedHint')} />
    </>
  );
}

function row(rate) {
  const today = client.records.today();
  const badges = pendingChanges(rate.changes, today).map(({ startsOn, ratePct }) => (
    <StatusBadge
      key={startsOn}
      tone="pending"
      label={words('upcoming', { rate: ratePct, date: formatDate(startsOn) })}
    />
  ));
  return {
    subtitle: words(`roundings.${rate.rounding}`),
    trailing: <Text variant="heading">{`${ratePctOn(rate, today)}%`}</Text>,
    badges: badges.length > 0 && badges,
  };
}

export default {
  kind: 'tax-rates',
  form: () => ({
    schema: taxRateSchema,
    blank: { name: '', ratePct: null, reduced: false, rounding: 'floor', changes: [] },
  }),
  Fields,
  row,
};
