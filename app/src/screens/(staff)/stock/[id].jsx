import { unitsIn } from '@pos/domain/instructions';
import { searchText } from '@pos/domain/searchText';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, EmptyState, List, QueryState, Row, Screen, SearchField, Text } from '../../../components';
import { formatNumber, formatYen } from '../../../locales';
import { toast } from '../../../platform';
import { useScans } from '../../../scanning';
import { client, useCan, useSession } from '../../../stores';
import OtherStoreRow from './OtherStoreRow';
import { useProductStock } from './queries';
import StoreCard from './StoreCard';

const MOST_STORES_WITHOUT_SEARCH = 8;

function Stores({ product, rows, isLive, isSettled }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { isChain } = useSession();
  const seesOthers = useCan('stock.others') && isChain;
  const [focus, ...others] = rows;
  const matches = ({ store }) => searchText(`${store.name} ${store.code} ${store.area}`).includes(searchText(search));
  const facts = [product.code, product.cost != null && `${t('common.cost')} ${formatYen(product.cost)}`];

  const header = (
    <Column>
      <Column gap="xs">
        <Text variant="title" color="title">
          {product.name}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </Column>
      <StoreCard product={product} level={focus} />
      {seesOthers && (
        <Row justify="space-between" wrap>
          <Text variant="heading" color="title">
            {t('stock.otherStores')}
          </Text>
          {isLive && <Text variant="strong">{t('stock.chainTotal', { units: formatNumber(unitsIn(rows)) })}</Text>}
        </Row>
      )}
      {seesOthers && !isLive && isSettled && <Banner tone="pending" message={t('stock.othersOffline')} />}
      {others.length > MOST_STORES_WITHOUT_SEARCH && (
        <SearchField label={t('stock.findStore')} value={search} onChange={setSearch} />
      )}
    </Column>
  );

  return (
    <List
      items={others.filter(matches)}
      keyOf={(level) => level.storeId}
      header={header}
      renderItem={(level) => <OtherStoreRow product={product} level={level} focus={focus} />}
      empty={search ? { icon: 'search-outline' } : <></>}
    />
  );
}

/** One product across all stores. Scanning another product shows that one instead. */
export default function ProductStock() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id, storeId = store.id } = useLocalSearchParams();
  const stock = useProductStock(id, storeId);

  useScans(async (spelt) => {
    const { product, code } = await client.catalogue.identify(spelt);
    if (product) router.setParams({ id: product.id });
    else toast.warning(t('common.productNotFound', { code }));
  });

  return (
    <Screen title={t('stock.title')} scroll={false}>
      <QueryState query={stock}>
        {(data) => (data ? <Stores {...data} /> : <EmptyState icon="cube-outline" message={t('errors.not_found')} />)}
      </QueryState>
    </Screen>
  );
}
