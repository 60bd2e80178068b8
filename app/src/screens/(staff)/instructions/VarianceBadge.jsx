import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components';

/** How a line's units compare with those expected. While scanning, a shortage is only what is left to find. */
export default function VarianceBadge({ expected, actual, isScanning }) {
  const { t } = useTranslation();
  const units = Math.abs(actual - expected);
  if (actual === expected) return <StatusBadge tone="success" label={t('instructions.matches')} />;
  if (expected === 0) return <StatusBadge tone="danger" label={t('instructions.unlisted')} />;
  if (actual > expected) return <StatusBadge tone="danger" label={t('instructions.over', { units })} />;
  if (isScanning) return <StatusBadge tone="neutral" icon="barcode" label={t('instructions.left', { units })} />;
  return <StatusBadge tone="danger" label={t('instructions.short', { units })} />;
}
