import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, confirm, IconButton, ListRow, Row, Text } from '../../../components';
import { useDocuments } from '../../../features/documents';
import { formatDateTime, formatNumber } from '../../../locales';
import { client, useStore } from '../../../stores';

const MOST_SHOWN = 20;

export default function WaitingPrints() {
  const { t } = useTranslation();
  const { retry } = useDocuments();
  const { prints } = client.devices;
  const waiting = useStore(prints.store, (queue) => queue.waiting);
  const [isPrinting, setPrinting] = useState(false);
  if (waiting.length === 0) return null;
  const allKeys = waiting.map(({ document }) => document.key);

  async function print(keys) {
    setPrinting(true);
    await retry(keys);
    setPrinting(false);
  }

  async function discard(keys) {
    const question = { title: t('devices.waiting.discardTitle'), message: t('devices.waiting.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.discard'), danger: true })) await prints.discard(keys);
  }

  return (
    <Card flush title={t('devices.waiting.title')} icon="time" trailing={formatNumber(waiting.length)}>
      {waiting
        .slice(-MOST_SHOWN)
        .reverse()
        .map(({ document: { key, name }, at }) => (
          <ListRow
            key={key}
            flat
            stripe="pending"
            title={name}
            subtitle={formatDateTime(at)}
            actions={
              <>
                <IconButton
                  variant="soft"
                  icon="print"
                  label={t('devices.waiting.print', { name })}
                  disabled={isPrinting}
                  onPress={() => print([key])}
                />
                <IconButton
                  variant="danger"
                  icon="trash"
                  label={t('devices.waiting.discard', { name })}
                  onPress={() => discard([key])}
                />
              </>
            }
          />
        ))}
      <Column padding="md">
        {waiting.length > MOST_SHOWN && (
          <Text variant="caption">{t('devices.waiting.more', { number: waiting.length - MOST_SHOWN })}</Text>
        )}
        <Row wrap>
          <Button
            grow
            variant="dangerOutline"
            label={t('devices.waiting.discardAll')}
            onPress={() => discard(allKeys)}
          />
          <Button grow label={t('devices.waiting.printAll')} loading={isPrinting} onPress={() => print(allKeys)} />
        </Row>
      </Column>
    </Card>
  );
}
