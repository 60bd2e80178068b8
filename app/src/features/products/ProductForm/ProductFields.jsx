import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, FormField, MultiSelect, NumberField, Row, Select, Sheet, useFormValues } from '../../../components';
import { useCan, useMasters } from '../../../stores';
import DepartmentForm from '../../masters/DepartmentForm';
import { attributeLabel, byId, optionsOf, rateLabel } from '../../masters/options';
import CodeFields from './CodeFields';

function FirstDepartment({ onSaved }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('masters.departments.add');
  return (
    <>
      <Banner tone="pending" message={t('products.needsDepartment')} action={{ label, onPress: () => setOpen(true) }} />
      <Sheet open={isOpen} title={label} icon="albums" onClose={() => setOpen(false)}>
        <DepartmentForm onSaved={onSaved} />
      </Sheet>
    </>
  );
}

/** Every field of a form from `useProductForm`. Attributes and purchase categories appear once some exist. */
export default function ProductFields({ form }) {
  const { t } = useTranslation();
  const { departments, taxRates, attributes, purchaseCategories } = useMasters();
  const seesCost = useCan('cost.view');
  const { deptId, taxRateId, attrIds, purchaseCategoryId } = useFormValues(form);
  const departmentRate = byId(taxRates, byId(departments, deptId)?.taxRateId);
  const departmentOptions = optionsOf(departments, deptId);
  const attributeOptions = optionsOf(attributes, attrIds, attributeLabel);
  const categoryOptions = optionsOf(purchaseCategories, purchaseCategoryId);

  return (
    <>
      <FormField form={form} name="name" label={t('products.name')} />
      <Row align="flex-start" gap="md">
        <FormField form={form} name="price" as={NumberField} yen grow label={t('common.price')} />
        {seesCost && <FormField form={form} name="cost" as={NumberField} yen grow label={t('common.cost')} />}
      </Row>
      {departmentOptions.length > 0 ? (
        <FormField form={form} name="deptId" as={Select} label={t('common.department')} options={departmentOptions} />
      ) : (
        <FirstDepartment onSaved={({ id }) => form.setFieldValue('deptId', id)} />
      )}
      <CodeFields form={form} />
      <FormField
        form={form}
        name="taxRateId"
        as={Select}
        label={t('masters.taxRate')}
        noneLabel={
          departmentRate
            ? t('products.departmentRateOf', { rate: rateLabel(departmentRate) })
            : t('products.departmentRate')
        }
        options={optionsOf(taxRates, taxRateId, rateLabel)}
      />
      {attributeOptions.length > 0 && (
        <FormField
          form={form}
          name="attrIds"
          as={MultiSelect}
          label={t('masters.attributes.title')}
          placeholder={t('common.none')}
          options={attributeOptions}
        />
      )}
      {categoryOptions.length > 0 && (
        <FormField
          form={form}
          name="purchaseCategoryId"
          as={Select}
          label={t('products.purchaseCategory')}
          noneLabel={t('common.none')}
          options={categoryOptions}
        />
      )}
    </>
  );
}
