import { useTranslation } from 'react-i18next';
import { Banner, Button, Grid, List, Screen, Text, TotalTile } from '../../../components';
import { errorText, formatDateTime, formatNumber } from '../../../locales';
import { client, useApiMutation, useSyncStatus } from '../../../stores';
import { MOST_LISTED, useQueuedEntries } from './queries';
import QueuedRow from './QueuedRow';

export default function Queue() {
  const { t } = useTranslation();
  const { online, unsent, flagged, lastSyncMs, error } = useSyncStatus();
  const entries = useQueuedEntries();
  const send = useApiMutation(client.sync.run);

  const summary = (
    <>
      <Grid columns={2}>
        <TotalTile
          label={t('common.unsent')}
          value={formatNumber(unsent)}
          icon="cloud-upload"
          tone={unsent > 0 ? 'pending' : 'info'}
        />
        <TotalTile
          label={t('common.needsReview')}
          value={formatNumber(flagged)}
          icon="alert-circle"
          tone={flagged > 0 ? 'danger' : 'info'}
        />
      </Grid>
      {!online && <Banner tone="pending" icon="cloud-offline" title={t('home.offline')} message={t('queue.safe')} />}
      {online && error && <Banner tone="danger" message={errorText(error)} />}
    </>
  );
  const footer = (
    <>
      <Text variant="caption" align="center">
        {t('queue.lastSync', { when: formatDateTime(lastSyncMs) })}
      </Text>
      <Button icon="sync" label={t('queue.sendNow')} loading={send.isPending} onPress={send.mutate} />
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <List
        query={entries}
        items={entries.data ?? []}
        keyOf={(entry) => String(entry.seq)}
        renderItem={(entry) => <QueuedRow entry={entry} />}
        header={summary}
        footer={
          unsent > MOST_LISTED && (
            <Text variant="caption" align="center">
              {t('queue.more', { number: unsent - MOST_LISTED })}
            </Text>
          )
        }
        empty={{ icon: 'cloud-done-outline', message: t('queue.empty') }}
      />
    </Screen>
  );
}
