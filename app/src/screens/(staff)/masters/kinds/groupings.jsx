import { ATTRIBUTE_KINDS, attributeSchema, departmentSchema, purchaseCategorySchema } from '@pos/domain/masterSchemas';
import { FormField, Pills } from '../../../../components';
import DepartmentFields, { BLANK_DEPARTMENT } from '../../../../features/masters/DepartmentForm/DepartmentFields';
import { byId, choicesOf, rateLabel } from '../../../../features/masters/options';
import { t } from '../../../../locales';

export const departments = {
  kind: 'departments',
  form: () => ({ schema: departmentSchema, blank: BLANK_DEPARTMENT }),
  Fields: DepartmentFields,
  row({ taxRateId }, { taxRates }) {
    const rate = byId(taxRates, taxRateId);
    return { subtitle: rate && rateLabel(rate) };
  },
};

export const attributes = {
  kind: 'attributes',
  form: () => ({ schema: attributeSchema, blank: { kind: ATTRIBUTE_KINDS[0], value: '' } }),
  Fields: ({ form, master }) => (
    <>
      <FormField
        form={form}
        name="kind"
        as={Pills}
        label={t('masters.attributes.kind')}
        options={choicesOf('masters.attributes.kinds', ATTRIBUTE_KINDS)}
      />
      <FormField form={form} name="value" label={t('common.name')} autoFocus={!master} />
    </>
  ),
  row: ({ kind, value }) => ({ title: value, subtitle: t(`masters.attributes.kinds.${kind}`) }),
};

export const purchaseCategories = {
  kind: 'purchase-categories',
  form: () => ({ schema: purchaseCategorySchema, blank: { name: '' } }),
  Fields: ({ form, master }) => <FormField form={form} name="name" label={t('common.name')} autoFocus={!master} />,
  row: () => ({}),
};
