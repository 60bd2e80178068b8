import { useTranslation } from 'react-i18next';
import { Button, Card, Column, ListRow, Money, QueryState, Text } from '../../../components';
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

  const reasonsOf = ({ reasons }) => reasons.map((reason) => t(`provisional.reasons.${reason}`)).join(' · ');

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
              badges={product.status === 'provisional' && <ProvisionalBadge />}
              trailing={<Money amount={product.price} />}
              onPress={() => onChoose(product)}
            >
              <Text variant="label" color="action">
                {reasonsOf(product)}
              </Text>
            </ListRow>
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
