import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, Money } from '../../../components';
import { formatTime, formatYen } from '../../../locales';
import { EVENT_ICONS } from './eventIcons';

function describeChange(denominations) {
  const side = (sign) =>
    Object.entries(denominations)
      .filter(([, count]) => count * sign > 0)
      .map(([value, count]) => `${formatYen(Number(value))}×${count * sign}`)
      .join(' ');
  return `${side(1)} → ${side(-1)}`;
}

function EventRow({ entry: { body, context } }) {
  const { t } = useTranslation();
  const { kind, amount } = body;
  const detail = kind === 'change' ? describeChange(body.denominations) : body.reason;
  return (
    <ListRow
      flat
      icon={EVENT_ICONS[kind]}
      title={t(`cash.kinds.${kind}`)}
      subtitle={[`${formatTime(body.at)}  ${context.employeeName}`, detail].filter(Boolean).join('\n')}
      trailing={
        amount !== undefined && <Money amount={kind === 'payOut' ? -amount : amount} signed={kind === 'payIn'} />
      }
    />
  );
}

export default function EventList({ events }) {
  const { t } = useTranslation();
  const shown = events.filter(({ kind }) => kind in EVENT_ICONS).reverse();
  return (
    <Card flush title={t('cash.events')} icon="time">
      {shown.length === 0 && <EmptyState icon="cash-outline" message={t('cash.noEvents')} />}
      {shown.map((entry) => (
        <EventRow key={entry.seq} entry={entry} />
      ))}
    </Card>
  );
}
