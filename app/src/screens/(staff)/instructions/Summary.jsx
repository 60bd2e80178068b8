import { dueAt, unitsIn } from '@pos/domain/instructions';
import { useTranslation } from 'react-i18next';
import { ListRow, StatusBadge } from '../../../components';
import { Quantity, useStoreName } from '../../../features/stock';
import { formatDateTime } from '../../../locales';
import { useSession } from '../../../stores';

const STAGES = {
  issued: { tone: 'info', icon: 'paper-plane' },
  shipped: { tone: 'info', icon: 'car' },
  partlyReceived: { tone: 'info', icon: 'hourglass' },
  receivedEarly: { tone: 'pending' },
  received: { tone: 'success' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

/** An instruction's route and state, as a row. */
export default function Summary({ instruction, onPress }) {
  const { t } = useTranslation();
  const nameOf = useStoreName();
  const { type, stage, slipNo, fromStoreId, toStoreId, supplier, at, lines, steps, flags } = instruction;
  const due = dueAt(instruction, useSession().store.id);
  const from = type === 'order' ? (supplier ?? t('instructions.supplier')) : nameOf(fromStoreId);
  return (
    <ListRow
      title={`${from} → ${nameOf(toStoreId)}`}
      subtitle={`${t(`instructions.kinds.${type}`)} ${slipNo}\n${formatDateTime(at)}`}
      stripe={due ? 'pending' : undefined}
      badges={
        <>
          <StatusBadge {...STAGES[stage]} label={t(`instructions.stages.${stage}`)} />
          {due && (
            <StatusBadge tone="pending" icon={due === 'ship' ? 'exit' : 'enter'} label={t(`instructions.due.${due}`)} />
          )}
          {lines.some((line) => line.difference) && (
            <StatusBadge tone="danger" label={t('instructions.hasDifference')} />
          )}
          {flags.length > 0 && <StatusBadge tone="danger" icon="flag" label={t('instructions.outOfTurn')} />}
          {steps.some((step) => step.unsent) && (
            <StatusBadge tone="pending" icon="cloud-upload" label={t('common.unsent')} />
          )}
        </>
      }
      trailing={<Quantity value={unitsIn(lines)} caption={t('stock.products', { count: lines.length })} />}
      onPress={onPress}
    />
  );
}
