import { needsPriceCheck } from '@pos/domain/emergency';
import { LIMITS } from '@pos/domain/limits';
import { confirm, showDialog } from '../../components';
import { t } from '../../locales';
import { haptics, toast } from '../../platform';
import { client } from '../../stores';
import EmergencySheet from './EmergencySheet';
import MisreadSheet from './MisreadSheet';
import PriceCheckSheet from './PriceCheckSheet';

const FOR_THE_CALLER = ['receipt', 'slip'];
const REGISTRABLE = ['product', 'priced', 'misread'];

/** Says what a scan that is no product is. Gives null, as a scan that came to nothing does. */
export function explainScan({ kind }) {
  haptics.warning();
  toast.warning(t(`emergency.notProduct.${kind}`, { limit: LIMITS.codeLength }));
  return null;
}

const warnOfRetired = ({ name }) =>
  confirm({
    title: t('emergency.retiredTitle'),
    message: t('emergency.retiredQuestion', { name }),
    confirmLabel: t('emergency.sellAnyway'),
  });

/** Asks what must be asked before a product on file is sold. Gives the product to add to the cart, or null. */
export async function clearForSale(product, { labelPrice } = {}) {
  const isUnchecked = needsPriceCheck(product) && labelPrice === undefined;
  if (!isUnchecked && product.status !== 'retired') return product;
  haptics.warning();
  if (isUnchecked) return (await showDialog(PriceCheckSheet, { product })) ?? null;
  return (await warnOfRetired(product)) ? product : null;
}

async function registerUnknown({ kind, code, price }, selling) {
  haptics.warning();
  if (kind === 'misread' && !(await showDialog(MisreadSheet, { code }))) return null;
  const department = await client.emergency.suggestDepartment(code);
  if (department) return showDialog(EmergencySheet, { code, labelPrice: price, deptId: department.id, selling });
  toast.warning(t('emergency.noDepartments'));
  return null;
}

async function resolveScan(spelt, { selling = false } = {}) {
  const scan = await client.catalogue.identify(spelt);
  if (FOR_THE_CALLER.includes(scan.kind)) return scan;
  if (!REGISTRABLE.includes(scan.kind)) return explainScan(scan);
  let { product } = scan;
  if (!product) product = await registerUnknown(scan, selling);
  else if (selling) product = await clearForSale(product, { labelPrice: scan.price });
  return product ? { product, unitPrice: scan.price } : null;
}

/**
 * Gives `resolveScan(spelt, {selling})`, which opens whatever sheets a scan needs. It resolves to `{product, unitPrice}`
 * (a price only from a label), to `{kind: 'receipt' | 'slip', code}`, or to null once there is nothing more to do.
 */
export const useScanResolver = () => resolveScan;
