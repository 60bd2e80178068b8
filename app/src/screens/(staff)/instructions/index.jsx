import { dueAt } from '@pos/domain/instructions';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Pills, Screen } from '../../../components';
import { openSlip, StartButton } from '../../../features/stock';
import StorePicker from '../../../features/stores/StorePicker';
import { ScanBar, useScans } from '../../../scanning';
import { client, useApiList, useCan, useLocalQuery, useOnline, useSession } from '../../../stores';
import { OWN_INSTRUCTIONS } from './queries';
import Summary from './Summary';

const FILTERS = { open: { open: 1 }, received: { status: 'received' }, cancelled: { status: 'cancelled' }, all: {} };

/** Six characters alone are enough when a slip's number is typed. */
const slipNoFrom = (spelt) =>
  `SLIP-${spelt
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^.*SLIP-?/, '')
    .trim()}`;

/** This store's open work comes from the device, so it is there offline. Anything else comes from the server. */
function useInstructions(filter, storeId) {
  const { store } = useSession();
  const isOwnWork = filter === 'open' && storeId === store.id;
  const own = useLocalQuery(['openInstructions'], client.instructions.open, {
    ...OWN_INSTRUCTIONS,
    enabled: isOwnWork,
  });
  const topics = storeId ? [`store:${storeId}`] : ['chain', `store:${store.id}`];
  const remote = useApiList(
    '/instructions',
    { storeId, limit: 50, ...FILTERS[filter] },
    { topics, enabled: !isOwnWork },
  );
  return isOwnWork ? { ...own, items: sortBy(own.data ?? [], [(it) => Number(!dueAt(it, store.id))]) } : remote;
}

export default function Instructions() {
  const { t } = useTranslation();
  const { store, employee } = useSession();
  const can = useCan();
  const isOnline = useOnline();
  const [filter, setFilter] = useState('open');
  const [chosenId, setChosenId] = useState(can('stores.all') ? null : store.id);
  const storeId = isOnline ? chosenId : store.id;
  const hasSeveralStores = can('stores.all') || employee.allStores || employee.storeIds.length > 1;
  const instructions = useInstructions(filter, storeId);
  useScans((spelt) => openSlip(slipNoFrom(spelt)));

  const footer = can('instructions.issue') && (
    <StartButton
      label={t('instructions.new')}
      offlineReason={t('common.needsConnection')}
      onPress={() => router.push('/instructions/new')}
    />
  );
  return (
    <Screen title={t('home.to.instructions')} scroll={false} footer={footer}>
      <ScanBar label={t('instructions.scanSlip')} />
      {hasSeveralStores && isOnline && (
        <StorePicker hideLabel noneLabel={t('common.allStores')} value={storeId} onChange={setChosenId} />
      )}
      <Pills
        filter
        label={t('common.status')}
        value={filter}
        onChange={setFilter}
        options={Object.keys(FILTERS).map((value) => ({ value, label: t(`instructions.filters.${value}`) }))}
      />
      <List
        query={instructions}
        renderItem={(instruction) => (
          <Summary instruction={instruction} onPress={() => router.push(`/instructions/${instruction.id}`)} />
        )}
        empty={{
          icon: 'swap-horizontal-outline',
          message: t(filter === 'open' ? 'instructions.nothingOpen' : 'instructions.nothingHere'),
        }}
      />
    </Screen>
  );
}
