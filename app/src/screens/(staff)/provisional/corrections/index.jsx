import { addDays } from '@pos/domain/days';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Grid, List, Row, Screen, Text, TotalTile } from '../../../../components';
import StorePicker from '../../../../features/stores/StorePicker';
import { formatYen } from '../../../../locales';
import { client, useApiList, useCan } from '../../../../stores';
import { LIVE, useExport } from '../queries';
import CorrectionRow from './CorrectionRow';

const DAYS_SHOWN = 90;

function recentDays() {
  const today = client.records.today();
  // A register that has settled books its next sales to tomorrow.
  return { from: addDays(today, -DAYS_SHOWN), to: addDays(today, 1), storeId: null };
}

export default function Corrections() {
  const { t } = useTranslation();
  const opensSales = useCan('sales.search');
  const [filter, setFilter] = useState(recentDays);
  const lines = useApiList('/corrections', filter, LIVE);
  const file = useExport('/corrections.csv', 'corrections');
  const bind = (name) => ({ value: filter[name], onChange: (value) => setFilter({ ...filter, [name]: value }) });
  const tile = (name) => ({
    label: t(`provisional.corrections.${name}`),
    value: formatYen(lines.firstPage?.totals[name], { signed: true }),
    tone: lines.firstPage?.totals[name] < 0 ? 'danger' : 'info',
  });

  const header = (
    <>
      <Row gap="md">
        <DateField grow label={t('common.from')} max={filter.to} {...bind('from')} />
        <DateField grow label={t('common.to')} min={filter.from} {...bind('to')} />
      </Row>
      <StorePicker hideLabel noneLabel={t('common.allStores')} {...bind('storeId')} />
      <Grid columns={2} fill>
        <TotalTile {...tile('priceDifference')} />
        <TotalTile {...tile('taxDifference')} />
      </Grid>
      <Text variant="caption">{t('provisional.corrections.note')}</Text>
    </>
  );
  const footer = (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('common.exportCsv')}
      disabled={lines.items.length === 0}
      loading={file.isPending}
      onPress={() => file.mutate(filter)}
    />
  );

  return (
    <Screen title={t('provisional.corrections.title')} scroll={false} footer={footer}>
      <List
        query={lines}
        header={header}
        renderItem={(line) => (
          <CorrectionRow line={line} onPress={opensSales ? () => router.push(`/sales/${line.recordId}`) : undefined} />
        )}
        empty={{ icon: 'checkmark-done-outline', message: t('provisional.corrections.empty') }}
      />
    </Screen>
  );
}
