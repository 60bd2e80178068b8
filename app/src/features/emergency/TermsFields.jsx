import { defaultName } from '@pos/domain/emergency';
import { departmentItem } from '@pos/domain/sellingTerms';
import { useTranslation } from 'react-i18next';
import { Column, FormField, Row, Select, useFormValues } from '../../components';
import { client, useMasters } from '../../stores';
import { useLayout } from '../../theme';
import PriceKeypad from './PriceKeypad';
import PricePanel from './PricePanel';

const ROOMY_FROM = 800;

/** Everything fits above the keypad on a small phone, and beside it on a tablet. */
export default function TermsFields({ form, code, isPriceFixed }) {
  const { t } = useTranslation();
  const { isWide, height } = useLayout();
  const masters = useMasters();
  const chosenId = useFormValues(form, (values) => values.deptId);
  const departments = masters.departments.filter(({ id, retired }) => !retired || id === chosenId);
  const isTight = !isWide && !isPriceFixed && height < ROOMY_FROM;

  function optionOf(department) {
    const { ratePct, reduced } = departmentItem(department, 0, masters, client.records.today());
    const label = t(reduced ? 'emergency.reducedDepartment' : 'emergency.department', {
      name: department.name,
      ratePct,
    });
    return { value: department.id, label };
  }

  function renameFor(deptId) {
    const nameFor = ({ name }) => defaultName(name, code);
    if (!departments.map(nameFor).includes(form.getFieldValue('name'))) return;
    form.setFieldValue('name', nameFor(departments.find(({ id }) => id === deptId)));
  }

  const fields = (
    <Column gap="md" grow={isWide}>
      <FormField form={form} name="price" as={PricePanel} code={code} isEntering={!isPriceFixed} />
      <FormField
        form={form}
        name="name"
        label={t('emergency.name')}
        hideLabel={isTight}
        prefix={isTight && t('emergency.name')}
        selectTextOnFocus
      />
      <FormField
        form={form}
        name="deptId"
        as={Select}
        label={t('common.department')}
        hideLabel={isTight}
        icon="albums-outline"
        options={departments.map(optionOf)}
        onChange={renameFor}
      />
    </Column>
  );
  const Layout = isWide ? Row : Column;
  return (
    <Layout gap={isWide ? 'xl' : 'md'} align="stretch">
      {fields}
      {!isPriceFixed && (
        <Column grow={isWide}>
          <PriceKeypad form={form} compact={isTight} />
        </Column>
      )}
    </Layout>
  );
}
