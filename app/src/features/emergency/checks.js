import { isFarFromUsual } from '@pos/domain/emergency';
import { confirm } from '../../components';
import { formatYen, t } from '../../locales';
import { client } from '../../stores';
import { requestApproval } from '../approval';

/** True when the price is plausible for its department, or the cashier stands by it. */
export async function standsByPrice({ price, deptId }) {
  const usual = await client.emergency.usualPrices(deptId);
  if (!isFarFromUsual(price, usual)) return true;
  const department = client.masters.getState().departments.find(({ id }) => id === deptId).name;
  return confirm({
    title: t('emergency.farTitle', { price: formatYen(price) }),
    message: t('emergency.farMessage', { department, low: formatYen(usual.low), high: formatYen(usual.high) }),
    confirmLabel: t('emergency.farConfirm'),
    cancelLabel: t('emergency.farCancel'),
  });
}

/** Gives `{approvedBy}`, which is empty for an employee who needs no approval, or null when none is given. */
export async function obtainApproval({ name, price }) {
  if (client.session.can('products.emergency')) return {};
  const reason = t('emergency.approvalReason', { name, price: formatYen(price) });
  const manager = await requestApproval('products.emergency', { reason });
  return manager && { approvedBy: manager.id };
}
