import { productItem } from '@pos/domain/sellingTerms';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../components';
import { client, useMasters } from '../../stores';

/** A product's name, department and tax rate, as this store would ring it. */
export default function ProductSummary({ product }) {
  const { t } = useTranslation();
  const masters = useMasters();
  const { name, deptId, ratePct, reduced } = productItem(product, masters, client.records.today());
  const department = masters.departments.find(({ id }) => id === deptId).name;
  return (
    <Column gap="xs">
      <Text variant="title">{name}</Text>
      <Text variant="caption">
        {t(reduced ? 'emergency.reducedDepartment' : 'emergency.department', { name: department, ratePct })}
      </Text>
    </Column>
  );
}
