import { useTranslation } from 'react-i18next';
import { Button, Card, SettingRow, StatusBadge } from '../../../../components';
import { openDestination } from '../../../../navigation/moves';
import { client, useApiQuery, useCan, useLocalQuery, useMasters } from '../../../../stores';
import { savePreferences, usePreferences } from '../../../../stores/preferences';

/** Leads whoever keeps the masters to the organisation's first sale, and is gone once there is one. */
export default function Checklist() {
  const { t } = useTranslation();
  const isHidden = usePreferences((preferences) => preferences.isChecklistDone);
  const enabled = useCan('masters.edit') && !isHidden;
  const hasDepartment = useMasters(({ departments }) => departments.length > 0);
  const isEmpty = useLocalQuery(['catalogueIsEmpty'], client.catalogue.isEmpty, { feeds: ['products'], enabled });
  const sales = useApiQuery('/sales', { limit: 1 }, { enabled });
  if (!enabled || sales.data?.items.length !== 0) return null;

  const steps = [
    { name: 'department', icon: 'albums', route: '/masters/departments', isDone: hasDepartment },
    { name: 'product', icon: 'pricetags', route: '/products', isDone: isEmpty.data === false },
    { name: 'sale', icon: 'cart', route: '/register' },
  ];

  return (
    <Card flush title={t('home.checklist.title')} icon="flag">
      {steps.map(({ name, icon, route, isDone }, index) => (
        <SettingRow
          key={name}
          icon={icon}
          tone={isDone ? 'success' : 'info'}
          title={`${index + 1}. ${t(`home.checklist.${name}`)}`}
          description={!isDone && t(`home.checklist.${name}Help`)}
          onPress={() => openDestination(route)}
        >
          {isDone && <StatusBadge tone="success" label={t('common.done')} />}
        </SettingRow>
      ))}
      <Button
        variant="ghost"
        label={t('home.checklist.hide')}
        onPress={() => savePreferences({ isChecklistDone: true })}
      />
    </Card>
  );
}
