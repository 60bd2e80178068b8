import { valueOfPieces } from '@pos/domain/cashEvents';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, QueryState, Row, Screen } from '../../../components';
import PieceCounter from '../../../features/cash/PieceCounter';
import { useTillPeriod, useTillStatus } from '../../../features/cash/queries';
import { useRecordedDrawer } from '../../../features/cash/useRecordedDrawer';
import { DocumentSheet } from '../../../features/documents';
import { formatDay } from '../../../locales';
import { useCan } from '../../../stores';
import { useLayout } from '../../../theme';
import CountFigures from './CountFigures';
import DayNotices from './DayNotices';
import History from './History';
import Takings from './Takings';
import { useCount } from './useCount';

export default function Settlement() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { data: status } = useTillStatus();
  const period = useTillPeriod();
  const count = useCount();
  const openDrawer = useRecordedDrawer();
  const canOpenDrawer = useCan('cash.change');
  const Panes = isWide ? Row : Column;

  const footer = status && period.data && (
    <Panes gap={isWide ? 'xxl' : 'sm'}>
      <Column grow={isWide}>
        <CountFigures expected={period.data.expected} counted={valueOfPieces(count.pieces)} />
      </Column>
      <Column grow={isWide}>
        <Row>
          <Button
            grow
            size="large"
            variant="secondary"
            label={t('cash.check')}
            disabled={count.isBusy}
            onPress={count.check}
          />
          <Button
            grow
            size="large"
            label={t('cash.settle')}
            disabled={count.isBusy || !status.canSettle}
            onPress={count.settle}
          />
        </Row>
      </Column>
    </Panes>
  );

  return (
    <Screen title={t('cash.settlementTitle')} width={isWide ? 'wide' : 'content'} footer={footer}>
      {status && <DayNotices status={status} />}
      <Panes gap="md" align={isWide ? 'flex-start' : undefined}>
        <Column grow={isWide}>
          <Card title={t('cash.countTitle')} icon="calculator" trailing={status && formatDay(status.closingDay)}>
            <PieceCounter pieces={count.pieces} onChange={count.setPieces} />
            {canOpenDrawer && (
              <Button variant="secondary" icon="lock-open" label={t('cash.kinds.drawer')} onPress={openDrawer} />
            )}
          </Card>
        </Column>
        <Column grow={isWide}>
          <QueryState query={period}>{({ summary }) => <Takings summary={summary} />}</QueryState>
          <History onOpen={count.show} />
        </Column>
      </Panes>
      {count.sheet && <DocumentSheet {...count.sheet} onClose={() => count.show(null)} />}
    </Screen>
  );
}
