import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '../../../components';
import { useCan } from '../../../stores';
import ImportPage from './ImportPage';

const ICONS = { products: 'pricetags-outline', stores: 'storefront-outline', stock: 'cube-outline' };

export default function Import() {
  const { t } = useTranslation();
  const [kind, setKind] = useState('products');
  const canAdjust = useCan('stock.adjust');
  const options = Object.entries(ICONS)
    .filter(([value]) => value !== 'stock' || canAdjust)
    .map(([value, icon]) => ({ value, icon, label: t(`importer.kinds.${value}`) }));
  const picker = <Pills filter label={t('importer.kind')} options={options} value={kind} onChange={setKind} />;
  return <ImportPage key={kind} kind={kind} picker={picker} />;
}
