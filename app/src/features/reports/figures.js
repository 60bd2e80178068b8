import { ratio } from '@pos/domain/reportFigures';
import { formatPercent } from '../../locales';

export const formatShare = (share) => formatPercent(share === null ? null : share * 100);

/** "—" where there is nothing to compare with. */
export const formatRatio = (amount, base) => formatShare(ratio(amount, base));

export function ratioTone(amount, base) {
  const share = ratio(amount, base);
  if (share === null) return 'neutral';
  return share >= 1 ? 'success' : 'pending';
}
