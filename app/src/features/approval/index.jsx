import { useTranslation } from 'react-i18next';
import { Banner, Sheet, showDialog } from '../../components';
import { client } from '../../stores';
import PinEntry from '../signIn/PinEntry';

function ApprovalSheet({ permission, reason, onDone }) {
  const { t } = useTranslation();
  const approve = async (pin) => onDone(await client.session.approve(pin, permission));
  return (
    <Sheet title={t('signIn.approvalTitle')} width="narrow" onClose={() => onDone(null)}>
      {Boolean(reason) && <Banner tone="pending" icon="key" message={reason} />}
      <PinEntry prompt={t('signIn.approvalPrompt')} submitLabel={t('signIn.approve')} check={approve} />
    </Sheet>
  );
}

/** Gives the employee who approves one action, or null. Someone who holds the permission is not asked. */
export async function requestApproval(permission, { reason } = {}) {
  if (client.session.can(permission)) return client.session.require();
  return (await showDialog(ApprovalSheet, { permission, reason })) ?? null;
}
