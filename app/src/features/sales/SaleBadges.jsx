import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components';

const SYNC_BADGES = {
  sent: { tone: 'info', icon: 'cloud-done', key: 'common.sent' },
  unsent: { tone: 'pending', icon: 'cloud-upload', key: 'common.unsent' },
  refused: { tone: 'danger', icon: 'alert-circle', key: 'common.needsReview' },
};

/** Whether the server has a sale or a return, and what has come back of a sale. */
export default function SaleBadges({ record: { kind, status, syncState } }) {
  const { t } = useTranslation();
  const { key, ...look } = SYNC_BADGES[syncState];
  return (
    <>
      <StatusBadge {...look} label={t(key)} />
      {kind === 'return' && <StatusBadge tone="danger" icon="arrow-undo" label={t('sales.return')} />}
      {kind === 'sale' && status !== 'completed' && (
        <StatusBadge icon="arrow-undo" label={t(`sales.status.${status}`)} />
      )}
    </>
  );
}
