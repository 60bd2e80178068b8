import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiSelect, Select } from '../../../components';
import { useCan, useMasters, useSession } from '../../../stores';

/** Offers the employee's own stores, or with `anyStore` the whole chain. A chain of one store has no picker. */
export default function StorePicker({ label, multiple, anyStore, exclude, ...select }) {
  const { t } = useTranslation();
  const { employee, isChain } = useSession();
  const stores = useMasters((masters) => masters.stores);
  const seesAll = useCan('stores.all') || anyStore || employee.allStores;
  const options = useMemo(
    () =>
      stores
        .filter(({ id }) => id !== exclude && (seesAll || employee.storeIds.includes(id)))
        .map(({ id, name, code, area }) => ({
          value: id,
          label: name,
          hint: [code, area].filter(Boolean).join(' · '),
        })),
    [stores, exclude, seesAll, employee],
  );
  if (!isChain) return null;
  const Picker = multiple ? MultiSelect : Select;
  return <Picker icon="storefront-outline" label={label ?? t('common.store')} options={options} {...select} />;
}
