import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, Grid, ListRow, Row, Screen, StatusBadge, Text } from '../../components';
import { formatAgo, formatDate, formatDay } from '../../locales';
import { useApiQuery, useCan, useSession } from '../../stores';
import SalesBars from '../reports/SalesBars';
import SalesTiles from '../reports/SalesTiles';
import StaleNotice from '../reports/StaleNotice';
import AttentionCard from './AttentionCard';
import MonthCard from './MonthCard';
import { useLiveOptions } from './queries';

const USUAL_HOURS = [9, 20];

function Hours({ store }) {
  const { t } = useTranslation();
  const params = { from: store.date, to: store.date, storeId: store.id, groupBy: 'hour', compare: true };
  const rows = useApiQuery('/reports', params, useLiveOptions(store.id)).data?.rows ?? [];
  const hours = [...USUAL_HOURS, ...rows.map((row) => row.key)];
  const bars = range(Math.min(...hours), Math.max(...hours) + 1).map((hour) => ({
    total: 0,
    ...rows.find((row) => row.key === hour),
    label: String(hour),
  }));
  return (
    <Card title={t('board.byHour')} icon="time" trailing={formatDay(store.date)}>
      {rows.length > 0 ? (
        <SalesBars label={t('board.byHour')} bars={bars} />
      ) : (
        <Text color="caption">{t('board.noSalesYet')}</Text>
      )}
    </Card>
  );
}

function Register({ register: { name, isSilent, lastSeenAt, lastSettledDate, unsent, flagged } }) {
  const { t } = useTranslation();
  const badges = (
    <>
      <StatusBadge
        tone={isSilent ? 'pending' : 'info'}
        icon={isSilent ? 'cloud-offline' : 'cloud-done'}
        label={t('board.lastSeen', { ago: formatAgo(lastSeenAt) })}
      />
      {unsent > 0 && <StatusBadge tone="pending" icon="cloud-upload" label={`${t('common.unsent')} ${unsent}`} />}
      {flagged > 0 && <StatusBadge tone="danger" label={`${t('common.needsReview')} ${flagged}`} />}
    </>
  );
  const subtitle = t('board.lastSettled', { date: formatDate(lastSettledDate) });
  return <ListRow flat title={name} subtitle={subtitle} stripe={isSilent ? 'pending' : undefined} badges={badges} />;
}

/** One store's day: the whole board of a one-store shop, and the drill-down of a chain's. */
export default function StoreToday({ query }) {
  const { t } = useTranslation();
  const { isChain } = useSession();
  const canSearch = useCan('sales.search');
  const {
    totals,
    stores: [store],
    registers,
  } = query.data;
  const open = (pathname, params) => router.push({ pathname, params: { storeId: store.id, ...params } });
  const footer = (
    <Row>
      <Button
        grow
        variant="secondary"
        icon="bar-chart-outline"
        label={t('reports.title')}
        onPress={() => open('/reports')}
      />
      {canSearch && (
        <Button
          grow
          icon="receipt-outline"
          label={t('board.receipts')}
          onPress={() => open('/sales', { from: store.date, to: store.date })}
        />
      )}
    </Row>
  );
  return (
    <Screen title={isChain ? store.name : t('board.today')} width="wide" footer={footer}>
      <StaleNotice query={query} />
      <SalesTiles totals={totals} label={t('board.today')} />
      <Hours store={store} />
      <Grid fill minWidth={300}>
        <AttentionCard totals={totals} storeId={store.id} />
        <MonthCard totals={totals} />
        {registers.length > 0 && (
          <Card flush title={t('board.registers')} icon="tablet-landscape">
            {registers.map((register) => (
              <Register key={register.deviceId} register={register} />
            ))}
          </Card>
        )}
      </Grid>
    </Screen>
  );
}
