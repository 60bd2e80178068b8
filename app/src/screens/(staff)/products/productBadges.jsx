import { changeInForce, pendingChanges } from '@pos/domain/schedules';
import { StatusBadge } from '../../../components';
import { t } from '../../../locales';
import { client } from '../../../stores';

/** What is unusual about a product here today, or false when nothing is. */
export function productBadges({ status, priceChanges = [], storePriceChanges = [] }) {
  const today = client.records.today();
  const hasOverride = Number.isInteger(changeInForce(storePriceChanges, today)?.price);
  const hasSchedule = pendingChanges([...priceChanges, ...storePriceChanges], today).length > 0;
  const badges = [
    status === 'provisional' && { tone: 'pending', icon: 'flash', label: t('products.statuses.provisional') },
    status === 'retired' && { label: t('products.statuses.retired') },
    hasOverride && { tone: 'info', icon: 'storefront', label: t('products.hasOverride') },
    hasSchedule && { tone: 'pending', label: t('products.hasSchedule') },
  ].filter(Boolean);
  return badges.length > 0 && badges.map((badge) => <StatusBadge key={badge.label} {...badge} />);
}
