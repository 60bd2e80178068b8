import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Grid, List, Pills, Row, Screen, TotalTile } from '../../../components';
import StorePicker from '../../../features/stores/StorePicker';
import { formatNumber } from '../../../locales';
import { useApiList } from '../../../stores';
import { useLayout } from '../../../theme';
import { LIVE, useExport } from './queries';
import QueueRow from './QueueRow';
import { openEntry } from './run';

const ENTRIES_PER_PAGE = 30;

/** One row of pills picks both the order and the filter. */
const VIEWS = { takings: { sort: 'takings' }, age: { sort: 'age' }, disagreeing: { disagreeing: true } };

export default function ProvisionalQueue() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [view, setView] = useState('takings');
  const [storeId, setStoreId] = useState(null);
  const filter = { ...VIEWS[view], storeId };
  const queue = useApiList('/provisional', { ...filter, limit: ENTRIES_PER_PAGE }, LIVE);
  const file = useExport('/provisional.csv', 'provisional');
  const totals = queue.firstPage?.totals;
  const views = Object.keys(VIEWS).map((value) => ({
    value,
    label: t(`provisional.views.${value}`),
    count: value === 'disagreeing' ? totals?.disagreeing : undefined,
  }));

  const Filters = isWide ? Row : Column;
  const header = (
    <>
      <Grid columns={2} fill>
        <TotalTile tone="pending" icon="flash" label={t('provisional.waiting')} value={formatNumber(totals?.count)} />
        <TotalTile tone="success" icon="cash" label={t('provisional.takings')} amount={totals?.takings} />
      </Grid>
      <Filters gap="md">
        <Pills filter grow={isWide} label={t('provisional.order')} options={views} value={view} onChange={setView} />
        <StorePicker hideLabel grow={isWide} noneLabel={t('common.allStores')} value={storeId} onChange={setStoreId} />
      </Filters>
    </>
  );
  const footer = (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="swap-vertical"
        label={t('provisional.corrections.title')}
        onPress={() => router.push('/provisional/corrections')}
      />
      <Button
        grow
        variant="secondary"
        icon="download-outline"
        label={t('common.exportCsv')}
        disabled={queue.items.length === 0}
        loading={file.isPending}
        onPress={() => file.mutate(filter)}
      />
    </Row>
  );
  const isFiltered = Boolean(storeId) || view === 'disagreeing';

  return (
    <Screen title={t('provisional.title')} scroll={false} footer={footer}>
      <List
        query={queue}
        header={header}
        renderItem={(entry) => <QueueRow entry={entry} onPress={() => openEntry(entry.id, queue.items, filter)} />}
        empty={{ icon: 'checkmark-done-outline', message: t(isFiltered ? 'common.nothingFound' : 'provisional.empty') }}
      />
    </Screen>
  );
}
