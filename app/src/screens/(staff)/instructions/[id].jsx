import { unitsIn } from '@pos/domain/instructions';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Column, List, ListRow, QueryState, Row, Screen } from '../../../components';
import { Quantity } from '../../../features/stock';
import { formatDateTime } from '../../../locales';
import Actions from './Actions';
import { useInstruction } from './queries';
import Summary from './Summary';
import VarianceBadge from './VarianceBadge';

const COLUMNS = { ship: 'shippedQty', receive: 'receivedQty' };
const STEP_ICONS = { issue: 'paper-plane', ship: 'exit', receive: 'enter', cancel: 'close-circle' };

function LineRow({ line, done }) {
  const { t } = useTranslation();
  const { name, code, qty, shippedQty, receivedQty, difference } = line;
  const isShippedAmiss = done.includes('ship') && shippedQty !== qty;
  const badge = difference ? (
    <VarianceBadge expected={receivedQty + difference} actual={receivedQty} />
  ) : (
    isShippedAmiss && <VarianceBadge expected={qty} actual={shippedQty} />
  );
  return (
    <ListRow
      title={name}
      subtitle={code}
      stripe={badge ? 'danger' : undefined}
      badges={badge}
      trailing={
        <Row gap="lg">
          <Quantity value={qty} caption={t('instructions.columns.asked')} />
          {done.map((action) => (
            <Quantity key={action} value={line[COLUMNS[action]]} caption={t(`instructions.columns.${action}`)} />
          ))}
        </Row>
      }
    />
  );
}

function History({ instruction: { at, createdByName, lines, steps } }) {
  const { t } = useTranslation();
  const events = [{ id: 'issue', action: 'issue', at, employeeName: createdByName, lines }, ...steps];
  return (
    <Card flush title={t('instructions.history')} icon="time">
      {events.map((event) => (
        <ListRow
          flat
          key={`${event.action} ${event.id}`}
          icon={STEP_ICONS[event.action]}
          title={t(`instructions.steps.${event.action}`)}
          subtitle={[formatDateTime(event.at), event.employeeName, event.outOfTurn && t('instructions.outOfTurn')]
            .filter(Boolean)
            .join(' · ')}
          trailing={event.action !== 'cancel' && <Quantity value={unitsIn(event.lines)} />}
        />
      ))}
    </Card>
  );
}

function Details({ instruction }) {
  const { t } = useTranslation();
  const { note, flags, lines, steps } = instruction;
  const done = Object.keys(COLUMNS).filter((action) => steps.some((step) => step.action === action));
  return (
    <List
      items={lines}
      keyOf={(line) => line.productId}
      header={
        <Column>
          <Summary instruction={instruction} />
          {flags.length > 0 && <Banner tone="pending" message={t('instructions.outOfTurnHelp')} />}
          {note && <Banner icon="chatbox" message={note} />}
        </Column>
      }
      renderItem={(line) => <LineRow line={line} done={done} />}
      footer={<History instruction={instruction} />}
    />
  );
}

export default function Instruction() {
  const { t } = useTranslation();
  const query = useInstruction(useLocalSearchParams().id);
  const { data } = query;
  return (
    <Screen
      title={data?.slipNo ?? t('home.to.instructions')}
      scroll={false}
      footer={data && <Actions instruction={data} />}
    >
      <QueryState query={query}>{(instruction) => <Details instruction={instruction} />}</QueryState>
    </Screen>
  );
}
