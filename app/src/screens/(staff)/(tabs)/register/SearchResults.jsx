import { productItem } from '@pos/domain/sellingTerms';
import { useTranslation } from 'react-i18next';
import { Card, List, ListRow, Money } from '../../../../components';
import { ProvisionalBadge } from '../../../../features/emergency';
import { client, useLocalQuery } from '../../../../stores';

function Match({ product, onPick }) {
  const { name, code, unitPrice, provisional } = productItem(
    product,
    client.masters.getState(),
    client.records.today(),
  );
  return (
    <ListRow
      flat
      title={name}
      subtitle={code}
      badges={provisional && <ProvisionalBadge />}
      trailing={<Money amount={unitPrice} />}
      onPress={() => onPick(product)}
    />
  );
}

/** `asCode` is the button that rings the text up as a code, when it could be one. */
export default function SearchResults({ query, onPick, asCode }) {
  const { t } = useTranslation();
  const found = useLocalQuery(['productSearch', query], () => client.catalogue.search(query), { feeds: ['products'] });
  return (
    <Card grow flush title={t('register.matches')} icon="search">
      <List
        flush
        query={found}
        items={found.data ?? []}
        renderItem={(product) => <Match product={product} onPick={onPick} />}
        empty={{
          icon: 'search-outline',
          message: t(asCode ? 'register.noMatchForCode' : 'common.nothingFound'),
          action: asCode,
        }}
      />
    </Card>
  );
}
