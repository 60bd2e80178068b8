import { CASH_EVENTS } from '@pos/domain/cashEvents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceTile, Grid, KeyValue, QueryState, Screen } from '../../../components';
import FloatSheet from '../../../features/cash/FloatSheet';
import OverdueBanner from '../../../features/cash/OverdueBanner';
import { useTillPeriod, useTillStatus } from '../../../features/cash/queries';
import { useRecordedDrawer } from '../../../features/cash/useRecordedDrawer';
import { formatDay } from '../../../locales';
import { useCan } from '../../../stores';
import CashMoveSheet from './CashMoveSheet';
import ChangeSheet from './ChangeSheet';
import EventList from './EventList';
import { EVENT_ICONS } from './eventIcons';

export default function Cash() {
  const { t } = useTranslation();
  const can = useCan();
  const statusQuery = useTillStatus();
  const period = useTillPeriod();
  const openDrawer = useRecordedDrawer();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const kinds = Object.keys(EVENT_ICONS).filter((kind) => can(CASH_EVENTS[kind].needs));

  return (
    <Screen title={t('cash.title')}>
      <QueryState query={statusQuery}>
        {({ isOverdue, closingDay, hasFloat, lastFloat }) => (
          <>
            {isOverdue && <OverdueBanner day={closingDay} />}
            <Card title={t('cash.drawer')} icon="cash" trailing={formatDay(closingDay)}>
              <KeyValue
                label={t(hasFloat ? 'cash.kinds.float' : 'cash.floatCarried')}
                amount={lastFloat}
                variant="total"
              />
              <Grid fill minWidth={120} gap="sm">
                {kinds.map((kind) => (
                  <ChoiceTile
                    key={kind}
                    icon={EVENT_ICONS[kind]}
                    label={t(`cash.kinds.${kind}`)}
                    onPress={kind === 'drawer' ? openDrawer : () => setSheet(kind)}
                  />
                ))}
              </Grid>
            </Card>
            {sheet === 'float' && <FloatSheet lastFloat={lastFloat} onClose={close} />}
          </>
        )}
      </QueryState>
      <QueryState query={period}>{({ events }) => <EventList events={events} />}</QueryState>
      {sheet === 'change' && <ChangeSheet onClose={close} />}
      {(sheet === 'payIn' || sheet === 'payOut') && <CashMoveSheet kind={sheet} onClose={close} />}
    </Screen>
  );
}
