import { groupBy, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  confirm,
  IconButton,
  ListRow,
  Money,
  QueryState,
  StatusBadge,
} from '../../../components';
import { storeNames } from '../../../features/masters/options';
import { formatDate } from '../../../locales';
import { client, useApiMutation, useMasters, useSession } from '../../../stores';
import PriceSheet from './PriceSheet';
import { usePrices } from './queries';

const FIRST_SHOWN = 10;

/** One line for each price and date. Stores that share both share a line, so an area's price reads as one. */
function linesOf({ price, priceChanges, stores }) {
  const overrides = stores.flatMap(({ storeId, ...own }) =>
    [...(own.price === null ? [] : [{ price: own.price }]), ...own.priceChanges].map((line) => ({ ...line, storeId })),
  );
  const shared = Object.values(groupBy(overrides, (line) => `${line.startsOn} ${line.price}`)).map((alike) => ({
    price: alike[0].price,
    startsOn: alike[0].startsOn,
    storeIds: alike.map((line) => line.storeId),
  }));
  return [{ price }, ...priceChanges, ...sortBy(shared, [(line) => line.startsOn ?? ''])];
}

function PriceLine({ path, line: { price, startsOn, storeIds } }) {
  const { t } = useTranslation();
  const stores = useMasters((masters) => masters.stores);
  const { isChain } = useSession();
  const title = storeIds ? storeNames(stores, storeIds) : t(isChain ? 'products.prices.chain' : 'common.price');
  const label = t(startsOn ? 'products.prices.cancel' : 'products.prices.remove');
  const undo = useApiMutation(() =>
    startsOn
      ? client.api.post(`${path}/cancel`, { storeIds, startsOn })
      : client.api.post(path, { storeIds, price: null }),
  );

  async function askToUndo() {
    if (await confirm({ title: label, message: title, danger: true })) undo.mutate();
  }

  const when = startsOn
    ? { tone: 'pending', label: t('products.prices.from', { date: formatDate(startsOn) }) }
    : { tone: 'success', label: t('products.prices.now') };
  return (
    <ListRow
      flat
      title={title}
      subtitle={price === null && t('products.prices.backToChain')}
      badges={<StatusBadge {...when} />}
      trailing={price !== null && <Money variant="strong" amount={price} />}
      actions={
        (startsOn || storeIds) && <IconButton variant="soft" icon="trash-outline" label={label} onPress={askToUndo} />
      }
    />
  );
}

export default function PricesCard({ productId }) {
  const { t } = useTranslation();
  const prices = usePrices(productId);
  const [isChanging, setChanging] = useState(false);
  const [mostShown, setMostShown] = useState(FIRST_SHOWN);
  const path = `/products/${productId}/prices`;
  const lines = prices.data ? linesOf(prices.data) : [];

  return (
    <Card flush title={t('products.prices.title')} icon="cash">
      <QueryState query={prices}>
        {() =>
          lines
            .slice(0, mostShown)
            .map((line) => <PriceLine key={[line.startsOn, line.storeIds?.[0]].join()} path={path} line={line} />)
        }
      </QueryState>
      <Column padding="lg" gap="sm">
        {lines.length > mostShown && (
          <Button
            variant="ghost"
            label={t('products.prices.showAll', { number: lines.length })}
            onPress={() => setMostShown(Infinity)}
          />
        )}
        <Button
          variant="secondary"
          icon="calendar"
          label={t('products.prices.change')}
          onPress={() => setChanging(true)}
        />
      </Column>
      {isChanging && <PriceSheet path={path} onClose={() => setChanging(false)} />}
    </Card>
  );
}
