import { sumBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Banner,
  Column,
  Grid,
  List,
  ListRow,
  QueryState,
  Screen,
  StatusBadge,
  Text,
  TotalTile,
} from '../../../components';
import { Quantity } from '../../../features/stock';
import { formatNumber } from '../../../locales';
import { client, useApiQuery, useLocalQuery, useOnline, useSession, useSyncStatus } from '../../../stores';
import Actions from './Actions';
import RecountSheet from './RecountSheet';
import Summary from './Summary';

function Totals({ lines }) {
  const { t } = useTranslation();
  const unitsOff = (sign) => formatNumber(sumBy(lines, (line) => Math.max(sign * line.difference, 0)));
  return (
    <>
      <Grid columns={2}>
        <TotalTile label={t('stocktake.short')} value={unitsOff(-1)} tone="danger" />
        <TotalTile label={t('stocktake.over')} value={unitsOff(1)} tone="success" />
      </Grid>
      <Text variant="heading" color="title">
        {t('stock.products', { count: lines.length })}
      </Text>
    </>
  );
}

function LineRow({ line: { name, counted, book, difference, superseded }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      subtitle={`${t('stocktake.book')} ${formatNumber(book)} · ${t('stocktake.counted')} ${formatNumber(counted)}`}
      stripe={difference ? 'pending' : undefined}
      badges={superseded && <StatusBadge tone="neutral" label={t('stocktake.superseded')} />}
      trailing={<Quantity signed value={difference} color={difference ? 'success' : 'caption'} />}
      onPress={onPress}
    />
  );
}

/** The review needs the server, which has every device's counts. Offline, this screen still leads to counting. */
export default function Stocktake() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isOnline = useOnline();
  const [recounted, setRecounted] = useState(null);
  const own = useLocalQuery([`stocktake ${id}`], () => client.stocktakes.byId(id), { feeds: ['stocktakes'] });
  const topics = [`store:${useSession().store.id}`, ...(own.data ? [] : ['chain'])];
  const review = useApiQuery(`/stocktakes/${id}`, null, { topics, enabled: isOnline || own.data === null });
  const query = isOnline || !own.data ? review : own;
  const isOpen = query.data?.status === 'open';
  const isWaiting = useStore(client.stocktakes.tallies.store, (tallies) => id in tallies);
  const isSending = useSyncStatus((status) => status.unsent > 0);
  const notice = (!isOnline && 'reviewOffline') || (isOpen && isWaiting && 'waitingHere');

  return (
    <Screen
      title={t('stocktake.title')}
      scroll={false}
      footer={isOpen && <Actions stocktake={query.data} isComplete={isOnline && !isWaiting && !isSending} />}
    >
      <QueryState query={query}>
        {({ lines, ...stocktake }) => (
          <List
            items={lines}
            keyOf={(line) => line.productId}
            header={
              <Column>
                <Summary stocktake={stocktake} />
                {notice && <Banner tone="pending" message={t(`stocktake.${notice}`)} />}
                {stocktake.lateCounts > 0 && (
                  <Banner tone="danger" message={t('stocktake.late', { units: formatNumber(stocktake.lateCounts) })} />
                )}
                {lines && <Totals lines={lines} />}
              </Column>
            }
            renderItem={(line) => <LineRow line={line} onPress={isOpen ? () => setRecounted(line) : undefined} />}
            empty={lines ? { icon: 'barcode-outline', message: t('stocktake.noCounts') } : <></>}
          />
        )}
      </QueryState>
      {recounted && <RecountSheet stocktakeId={id} line={recounted} onClose={() => setRecounted(null)} />}
    </Screen>
  );
}
