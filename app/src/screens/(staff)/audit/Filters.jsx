import { useTranslation } from 'react-i18next';
import { Button, DateField, Row, Select, Sheet } from '../../../components';
import StorePicker from '../../../features/stores/StorePicker';

export const SUBJECT_ICONS = {
  products: 'pricetag',
  'store-prices': 'cash',
  stock: 'cube',
  stocktake: 'clipboard',
  employees: 'person',
  roles: 'shield-checkmark',
  'pin-clash': 'warning',
  stores: 'storefront',
  devices: 'tablet-portrait',
  budgets: 'trending-up',
  departments: 'albums',
  attributes: 'color-palette',
  'purchase-categories': 'file-tray-full',
  'tax-rates': 'calculator',
  settings: 'options',
  customers: 'people',
};

export default function Filters({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const bind = (name) => ({
    value: filters[name] ?? null,
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const subjects = Object.keys(SUBJECT_ICONS).map((value) => ({ value, label: t(`audit.subjects.${value}`) }));
  return (
    <Sheet
      title={t('audit.filter')}
      icon="funnel"
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Select label={t('audit.subject')} noneLabel={t('common.all')} options={subjects} {...bind('subject')} />
      <StorePicker noneLabel={t('common.allStores')} {...bind('storeId')} />
      <Row>
        <DateField grow label={t('common.from')} {...bind('from')} />
        <DateField grow label={t('common.to')} {...bind('to')} />
      </Row>
    </Sheet>
  );
}
