import { ATTENTION_KINDS } from '@pos/domain/board';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, List, ListRow, Pills, Screen, StatusBadge, Text } from '../../../../components';
import AlertSheet from '../../../../features/board/AlertSheet';
import { KINDS, placeOf, summaryOf } from '../../../../features/board/kinds';
import { useBoard, useLiveOptions } from '../../../../features/board/queries';
import { useClearAlerts } from '../../../../features/board/useClearAlerts';
import { formatAgo } from '../../../../locales';
import { useApiList } from '../../../../stores';
import { useLayout } from '../../../../theme';

function ClearShown({ alerts }) {
  const { t } = useTranslation();
  const clearing = useClearAlerts();
  const label = t('board.clearShown', { count: alerts.length });
  async function clear() {
    if (await confirm({ title: label, message: t('board.clearShownMessage'), confirmLabel: t('board.clear') }))
      clearing.clear(alerts);
  }
  return clearing && <Button variant="secondary" label={label} onPress={clear} {...clearing.button} />;
}

export default function Attention() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { storeId, ...opened } = useLocalSearchParams();
  const [filter, setFilter] = useState(opened.cleared ? 'cleared' : (opened.kind ?? 'all'));
  const [chosen, setChosen] = useState(null);
  const kind = ATTENTION_KINDS.includes(filter) ? filter : null;
  const counts = useBoard(storeId).data?.totals.attention ?? {};
  const alerts = useApiList('/alerts', { storeId, kind, cleared: filter === 'cleared' }, useLiveOptions(storeId));
  const kinds = ATTENTION_KINDS.filter((name) => counts[name] || name === kind);
  const options = [
    { value: 'all', label: t('common.all') },
    ...kinds.map((value) => ({ value, label: t(`board.kinds.${value}`), count: counts[value] })),
    { value: 'cleared', label: t('board.clearedList'), icon: 'checkmark' },
  ];
  const canClearShown = kind && alerts.items.length > 1 && !alerts.isPlaceholderData;

  const renderAlert = (alert) => (
    <ListRow
      stripe={alert.clearedAt ? 'neutral' : KINDS[alert.kind].tone}
      title={placeOf(alert)}
      subtitle={summaryOf(alert)}
      badges={
        <StatusBadge
          tone={alert.clearedAt ? 'neutral' : KINDS[alert.kind].tone}
          icon={KINDS[alert.kind].icon}
          label={t(`board.kinds.${alert.kind}`)}
        />
      }
      trailing={alert.kind !== 'negative' && <Text variant="caption">{formatAgo(alert.clearedAt ?? alert.at)}</Text>}
      onPress={() => setChosen(alert)}
    />
  );
  return (
    <Screen title={t('board.attention')} scroll={false} footer={canClearShown && <ClearShown alerts={alerts.items} />}>
      <Pills filter={!isWide} hideLabel label={t('board.kind')} options={options} value={filter} onChange={setFilter} />
      <List
        query={alerts}
        keyOf={(alert) => `${alert.storeId} ${alert.id}`}
        renderItem={renderAlert}
        empty={{
          icon: 'checkmark-done-outline',
          message: t(filter === 'cleared' ? 'board.noneCleared' : 'board.allClear'),
        }}
      />
      {chosen && <AlertSheet alert={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
