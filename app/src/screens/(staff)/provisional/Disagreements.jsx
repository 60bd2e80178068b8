import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components';
import { formatYen } from '../../../locales';

export const hasDisagreement = ({ disagrees }) => disagrees.price || disagrees.tax;

export default function Disagreements({ entry: { disagrees, prices, ratePcts } }) {
  const { t } = useTranslation();
  const priceRange = { low: formatYen(prices[0]), high: formatYen(prices.at(-1)) };
  const rates = ratePcts.map((ratePct) => `${ratePct}%`).join(' / ');
  return (
    <>
      {disagrees.price && (
        <StatusBadge tone="pending" icon="warning" label={t('provisional.pricesDiffer', priceRange)} />
      )}
      {disagrees.tax && <StatusBadge tone="danger" icon="warning" label={t('provisional.ratesDiffer', { rates })} />}
    </>
  );
}
