import { useTranslation } from 'react-i18next';
import { Button, Card, Column, ListRow, Money, QueryState, StatusBadge, Text } from '../../../components';
import { ProvisionalBadge } from '../../../features/emergency';
import { pickProduct } from '../../../features/products/ProductPicker';
import { useApiQuery } from '../../../stores';

/** The products that this one may really be, and a search for any other. `onChoose` gets the one to merge into. */
export default function LookAlikes({ id, onChoose }) {
  const { t } = useTranslation();
  const found = useApiQuery(`/provisional/${id}/look-alikes`);

  async function search() {
    const product = await pickProduct({ title: t('provisional.merge.choose') });
    if (product) onChoose(product);
  }

  const badgesOf = ({ reasons, status }) => (
    <>
      {reasons.map((reason) => (
        <StatusBadge key={reason} tone="info" icon="checkmark" label={t(`provisional.reasons.${reason}`)} />
      ))}
      {status === 'provisional' && <ProvisionalBadge />}
    </>
  );

  return (
    <Card flush icon="git-merge" title={t('provisional.lookAlikes')}>
      <QueryState query={found}>
        {({ items }) =>
          items.map((product) => (
            <ListRow
              flat
              key={product.id}
              title={product.name}
              subtitle={product.code}
              badges={badgesOf(product)}
              trailing={<Money amount={product.price} />}
              onPress={() => onChoose(product)}
            />
          ))
        }
      </QueryState>
      <Column padding="lg">
        {found.data?.items.length === 0 && <Text color="caption">{t('provisional.noLookAlikes')}</Text>}
        <Button variant="secondary" icon="search" label={t('provisional.merge.search')} onPress={search} />
      </Column>
    </Card>
  );
}
