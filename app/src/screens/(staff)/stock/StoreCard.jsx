import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Grid, KeyValue, Row, StatusBadge, Text, TotalTile } from '../../../components';
import { PendingBadges } from '../../../features/stock';
import { formatDateTime, formatNumber } from '../../../locales';
import { useCan, useOnline, useSession } from '../../../stores';
import AdjustButton from './AdjustButton';
import { draftInstruction, openLedger } from './links';

/** One store's figures for the product, and what can be done about them. */
export default function StoreCard({ product, level }) {
  const { t } = useTranslation();
  const { isChain } = useSession();
  const isOnline = useOnline();
  const can = useCan();
  const { storeId, qty, unsent, asOf } = level;
  const action = (key, icon, onPress) => (
    <Button
      key={key}
      variant="secondary"
      icon={icon}
      label={t(`stock.${key}`)}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
  const canIssue = level.isMine && can('instructions.issue');
  const actions = [
    level.isMine && action('ledger', 'list', () => openLedger(product, storeId)),
    level.isMine && can('stock.adjust') && <AdjustButton key="adjust" product={product} level={level} />,
    canIssue && action('order', 'document-text', () => draftInstruction('order', product, { toStoreId: storeId })),
    canIssue &&
      isChain &&
      action('distribute', 'git-network', () => draftInstruction('distribution', product, { fromStoreId: storeId })),
  ].filter(Boolean);

  return (
    <Card title={level.store.name} icon="storefront">
      <Grid columns={2}>
        <TotalTile label={t('stock.onHand')} value={formatNumber(qty)} tone={qty < 0 ? 'danger' : 'success'} />
        <Column grow justify="center" gap="sm">
          {isChain && <KeyValue variant="strong" label={t('stock.inTransit')} value={formatNumber(level.inTransit)} />}
          <KeyValue variant="strong" label={t('stock.onOrder')} value={formatNumber(level.onOrder)} />
        </Column>
      </Grid>
      {Boolean(qty < 0 || unsent || level.toShip || level.toReceive) && (
        <Row wrap>
          <PendingBadges level={level} kinds={['toReceive', 'toShip']} />
          {Boolean(unsent) && (
            <StatusBadge
              tone="pending"
              icon="cloud-upload"
              label={t('stock.includesUnsent', { units: formatNumber(unsent, { signed: true }) })}
            />
          )}
        </Row>
      )}
      {asOf && <Text variant="caption">{t('common.lastUpdated', { when: formatDateTime(asOf) })}</Text>}
      {actions.length > 0 && (
        <Grid fill gap="sm" minWidth={140}>
          {actions}
        </Grid>
      )}
      {!isOnline && actions.length > 0 && <Text variant="caption">{t('common.needsConnection')}</Text>}
    </Card>
  );
}
