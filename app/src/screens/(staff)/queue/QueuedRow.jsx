import { useTranslation } from 'react-i18next';
import { Button, confirm, ListRow, Money, Row, StatusBadge, Text } from '../../../components';
import { requestApproval } from '../../../features/approval';
import { errorText, formatDateTime } from '../../../locales';
import { toast } from '../../../platform';
import { client, useCan } from '../../../stores';

export default function QueuedRow({ entry: { seq, kind, body, context, madeMs, refusal } }) {
  const { t } = useTranslation();
  const canReview = useCan('records.approve');
  const title = [t([`queue.kinds.${kind}`, 'queue.kinds.other']), body.receiptNo ?? body.name]
    .filter(Boolean)
    .join(' ');
  const reason = refusal && t(`queue.reasons.${refusal.code}`, { defaultValue: errorText(refusal) });

  async function resend() {
    const approver = await requestApproval('records.approve', { reason: `${title}: ${reason}` });
    if (approver) await client.records.resend(seq, approver.id).catch(toast.error);
  }

  async function setAside() {
    const question = {
      title: t('queue.setAside'),
      message: t('queue.setAsideHelp'),
      confirmLabel: t('queue.setAside'),
      danger: true,
    };
    if (await confirm(question)) await client.journal.setAside(seq, {}).catch(toast.error);
  }

  return (
    <ListRow
      title={title}
      subtitle={[formatDateTime(madeMs), context?.employeeName].filter(Boolean).join(' · ')}
      stripe={refusal ? 'danger' : 'pending'}
      badges={
        refusal ? (
          <StatusBadge tone="danger" label={t('common.needsReview')} />
        ) : (
          <StatusBadge tone="pending" icon="cloud-upload" label={t('common.unsent')} />
        )
      }
      trailing={
        body.total !== undefined && <Money amount={kind === 'return' ? -body.total : body.total} variant="heading" />
      }
    >
      {refusal && (
        <>
          <Text>{reason}</Text>
          <Row wrap justify="flex-end">
            {canReview && <Button variant="ghost" label={t('queue.setAside')} onPress={setAside} />}
            <Button variant="secondary" icon="shield-checkmark" label={t('queue.resend')} onPress={resend} />
          </Row>
        </>
      )}
    </ListRow>
  );
}
