import { priceOn } from '@pos/domain/schedules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Grid, List, ListRow, Money, Pills, Row, Screen, Select } from '../../../components';
import { byId, choicesOf, optionsOf } from '../../../features/masters/options';
import { toast } from '../../../platform';
import { ScanBar, useScans } from '../../../scanning';
import { client, useCan, useDebounced, useMasters, useOnline } from '../../../stores';
import { productBadges } from './productBadges';
import ProductSheet from './ProductSheet';
import { useProducts } from './queries';

const open = ({ id }) => router.push(`/products/${id}`);

export default function Products() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState('active');
  const [deptId, setDeptId] = useState(null);
  const [draft, setDraft] = useState(null);
  const departments = useMasters((masters) => masters.departments);
  const [mayEdit, isOnline] = [useCan('masters.edit'), useOnline()];
  const q = useDebounced(search.trim());
  const products = useProducts({ q, status, deptId });
  const isFiltered = Boolean(q || deptId) || status !== 'active';

  useScans(async (spelt) => {
    const { kind, code, product } = await client.catalogue.identify(spelt);
    if (product) open(product);
    else if (kind !== 'product' && kind !== 'priced') toast.warning(t('products.notAProductCode'));
    else if (mayEdit && isOnline) setDraft({ code, deptId });
    else toast.warning(t('common.productNotFound', { code }));
  });

  async function openByCode(typed) {
    const { product } = await client.catalogue.identify(typed);
    if (product) open(product);
  }

  const renderRow = (product) => (
    <ListRow
      title={product.name}
      subtitle={[product.code ?? t('products.noCode'), byId(departments, product.deptId)?.name].join(' · ')}
      badges={productBadges(product)}
      trailing={<Money variant="strong" amount={priceOn(product, client.records.today())} />}
      onPress={() => open(product)}
    />
  );

  const footer = mayEdit && (
    <Row>
      <Button
        size="large"
        variant="secondary"
        label={t('products.import')}
        disabled={!isOnline}
        onPress={() => router.push('/import')}
      />
      <Button
        grow
        size="large"
        icon="add"
        label={t('products.add')}
        disabled={!isOnline}
        onPress={() => setDraft({ deptId })}
      />
    </Row>
  );

  return (
    <Screen title={t('products.title')} scroll={false} footer={footer}>
      <ScanBar value={search} onChange={setSearch} onSubmit={openByCode} />
      {isOnline ? (
        <Grid fill minWidth={300} gap="sm">
          <Pills
            filter
            label={t('common.status')}
            options={choicesOf('products.statuses', ['active', 'provisional', 'retired'])}
            value={status}
            onChange={setStatus}
          />
          <Select
            hideLabel
            icon="albums-outline"
            label={t('common.department')}
            noneLabel={t('products.allDepartments')}
            options={optionsOf(departments)}
            value={deptId}
            onChange={setDeptId}
          />
        </Grid>
      ) : (
        <Banner tone="pending" icon="cloud-offline" message={t('products.offline')} />
      )}
      <List
        query={products}
        renderItem={renderRow}
        empty={isFiltered ? { icon: 'search-outline' } : { icon: 'pricetags-outline', message: t('products.empty') }}
      />
      {draft && (
        <ProductSheet defaults={draft} onSaved={(saved) => saved.code || open(saved)} onClose={() => setDraft(null)} />
      )}
    </Screen>
  );
}
