import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../components';
import { formatYen } from '../../locales';
import { toast } from '../../platform';
import { client } from '../../stores';
import FloatSheet from './FloatSheet';
import OverdueBanner from './OverdueBanner';
import { useTillStatus } from './queries';
import styles from './styles';

/** What the day needs before selling: an earlier settlement, or the float. It is a strip, so it never holds up a scan. */
export default function DayGate() {
  const { t } = useTranslation();
  const { data: status } = useTillStatus();
  const [isEditing, setEditing] = useState(false);
  const [isSaving, setSaving] = useState(false);
  if (status?.isOverdue) return <OverdueBanner day={status.closingDay} />;
  if (!status?.needsFloat) return null;

  async function keepLastFloat() {
    setSaving(true);
    await client.till.setFloat(status.lastFloat).catch(toast.error);
    setSaving(false);
  }

  return (
    <Row role="group" aria-label={t('cash.kinds.float')} style={styles.gate}>
      <Text variant="label" grow>
        {t('cash.floatQuestion', { amount: formatYen(status.lastFloat) })}
      </Text>
      <Button variant="ghost" label={t('cash.changeFloat')} onPress={() => setEditing(true)} />
      <Button variant="secondary" label={t('cash.keepFloat')} loading={isSaving} onPress={keepLastFloat} />
      {isEditing && <FloatSheet lastFloat={status.lastFloat} onClose={() => setEditing(false)} />}
    </Row>
  );
}
