import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, confirm, EmptyState, QueryState, Row, Screen } from '../../../components';
import { client, useApiMutation, useCan, useOnline } from '../../../stores';
import Details from './Details';
import LabelCard from './LabelCard';
import PricesCard from './PricesCard';
import ProductSheet from './ProductSheet';
import { useProduct } from './queries';

function Retirement({ product }) {
  const { t } = useTranslation();
  const setStatus = useApiMutation((status) => client.api.patch(`/products/${product.id}`, { status }), {
    success: t('common.saved'),
  });
  if (product.status === 'retired') {
    return <Button grow variant="secondary" label={t('products.restore')} onPress={() => setStatus.mutate('active')} />;
  }

  const label = t('products.retire');
  async function retire() {
    const message = t('products.retireConfirm', { name: product.name });
    if (await confirm({ title: label, message, confirmLabel: label, danger: true })) setStatus.mutate('retired');
  }
  return <Button grow variant="dangerOutline" label={label} onPress={retire} />;
}

function Body({ product, mayEdit }) {
  const { t } = useTranslation();
  const [can, isOnline] = [useCan(), useOnline()];
  const isProvisional = product.status === 'provisional';
  const completing = { label: t('products.complete'), onPress: () => router.push('/provisional') };
  return (
    <>
      {!isOnline && can('masters.edit') && (
        <Banner tone="pending" icon="cloud-offline" message={t('products.editOffline')} />
      )}
      {isProvisional && (
        <Banner tone="pending" message={t('products.provisional')} action={mayEdit ? completing : undefined} />
      )}
      <Details product={product} />
      {mayEdit && !isProvisional && <PricesCard productId={product.id} />}
      <LabelCard product={product} mayIssue={mayEdit} />
      <Row wrap>
        {can('audit.view') && (
          <Button
            grow
            variant="secondary"
            icon="footsteps"
            label={t('products.history')}
            onPress={() => router.push(`/audit?subjectId=${product.id}`)}
          />
        )}
        {mayEdit && !isProvisional && <Retirement product={product} />}
      </Row>
    </>
  );
}

export default function Product() {
  const { t } = useTranslation();
  const query = useProduct(useLocalSearchParams().id);
  const [isEditor, isOnline] = [useCan('masters.edit'), useOnline()];
  const [edited, setEdited] = useState(null);
  const footer = isEditor && query.data && (
    <Button
      size="large"
      icon="create"
      label={t('products.edit')}
      disabled={!isOnline}
      onPress={() => setEdited(query.data)}
    />
  );
  return (
    <Screen title={t('products.details')} footer={footer}>
      <QueryState query={query}>
        {(product) =>
          product ? (
            <Body product={product} mayEdit={isEditor && isOnline} />
          ) : (
            <EmptyState icon="cloud-offline-outline" message={t('errors.unreachable')} />
          )
        }
      </QueryState>
      {edited && <ProductSheet product={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
