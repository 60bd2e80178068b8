import { PENDING_KINDS } from '@pos/domain/instructions';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components';
import { formatNumber } from '../../locales';

const ICONS = { inTransit: 'car', onOrder: 'document-text', toReceive: 'enter', toShip: 'exit' };

export const hasBadges = (level) => level.qty < 0 || PENDING_KINDS.some((kind) => level[kind] > 0);

/** What to know about a level besides its quantity. */
export default function PendingBadges({ level, kinds = PENDING_KINDS }) {
  const { t } = useTranslation();
  return (
    <>
      {level.qty < 0 && <StatusBadge tone="danger" label={t('stock.negative')} />}
      {kinds
        .filter((kind) => level[kind] > 0)
        .map((kind) => (
          <StatusBadge
            key={kind}
            tone="info"
            icon={ICONS[kind]}
            label={`${t(`stock.${kind}`)} ${formatNumber(level[kind])}`}
          />
        ))}
    </>
  );
}
