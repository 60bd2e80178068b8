import { useTranslation } from 'react-i18next';
import { FormField, Pills } from '../../../components';
import { useMasters } from '../../../stores';
import { optionsOf, rateLabel } from '../options';

export const BLANK_DEPARTMENT = { name: '', taxRateId: null };

export default function DepartmentFields({ form, master }) {
  const { t } = useTranslation();
  const taxRates = useMasters((masters) => masters.taxRates);
  return (
    <>
      <FormField form={form} name="name" label={t('masters.departments.name')} autoFocus={!master} />
      <FormField
        form={form}
        name="taxRateId"
        as={Pills}
        label={t('masters.taxRate')}
        hint={t('masters.departments.rateHint')}
        options={optionsOf(taxRates, master?.taxRateId, rateLabel)}
      />
    </>
  );
}
