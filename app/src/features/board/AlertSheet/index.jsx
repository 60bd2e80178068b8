import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, KeyValue, QueryState, Row, Sheet, Text } from '../../../components';
import { formatDateTime } from '../../../locales';
import { useApiQuery, useCan, useSession } from '../../../stores';
import { KINDS, summaryOf } from '../kinds';
import { useClearAlerts } from '../useClearAlerts';
import Evidence from './Evidence';

export default function AlertSheet({ alert, onClose }) {
  const { t } = useTranslation();
  const { isChain } = useSession();
  const { storeId, id, kind } = alert;
  const full = useApiQuery('/alerts/detail', { storeId, id });
  const clearing = useClearAlerts(onClose);
  const link = KINDS[kind].link(alert);
  const canFollow = useCan(link.needs);
  const facts = [
    [t('common.store'), isChain && alert.storeName],
    [t('board.registers'), alert.deviceName],
    [t('board.receiptNo'), alert.receiptNo],
    [t('common.date'), formatDateTime(alert.at)],
    [t('board.clearedBy'), alert.clearedAt && `${alert.clearedByName ?? ''} ${formatDateTime(alert.clearedAt)}`],
  ].filter(([, value]) => value);

  function follow() {
    onClose();
    router.push(link.to);
  }

  const footer = (
    <Row wrap>
      {canFollow && <Button grow variant="secondary" label={t(`board.links.${link.name}`)} onPress={follow} />}
      {clearing && !alert.clearedAt && (
        <Button grow label={t('board.clear')} onPress={() => clearing.clear([alert])} {...clearing.button} />
      )}
    </Row>
  );
  return (
    <Sheet title={t(`board.kinds.${kind}`)} icon={KINDS[kind].icon} onClose={onClose} footer={footer}>
      <Text variant="strong">{summaryOf(alert)}</Text>
      <Text color="caption">{t(`board.advice.${kind}`)}</Text>
      {facts.map(([label, value]) => (
        <KeyValue key={label} label={label} value={value} />
      ))}
      <QueryState query={full}>{({ detail }) => <Evidence detail={detail} />}</QueryState>
    </Sheet>
  );
}
