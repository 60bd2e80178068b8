import { Mutex } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { confirm } from '../../../../components';
import { clearForSale, explainScan, useScanResolver } from '../../../../features/emergency';
import { t } from '../../../../locales';
import { haptics } from '../../../../platform';
import { client } from '../../../../stores';
import { attempt } from './cart';

function add(product, unitPrice) {
  client.cart.addProduct(product, { unitPrice });
  haptics.tap();
}

async function offerSale(receiptNo) {
  const question = {
    title: t('register.receiptScanned'),
    message: t('register.receiptQuestion', { receiptNo }),
    confirmLabel: t('register.openSale'),
  };
  if (!(await confirm(question))) return;
  const [record] = (await client.sales.search({ receiptNo })).items;
  router.push(record ? `/sales/${record.id}` : { pathname: '/sales', params: { receiptNo } });
}

/** Puts goods in the cart, one at a time and in the order asked, whichever input they come from. */
export function useRinging() {
  const resolveScan = useScanResolver();
  const [turns] = useState(() => new Mutex());

  async function inTurn(work) {
    await turns.acquire();
    await attempt(work);
    turns.release();
  }

  async function ring(spelt) {
    const found = await resolveScan(spelt, { selling: true });
    if (found?.product) add(found.product, found.unitPrice);
    else if (found?.kind === 'receipt' && client.session.can('sales.search')) await offerSale(found.code);
    else if (found) explainScan(found);
  }

  async function ringChosen(chosen) {
    const product = await clearForSale(chosen);
    if (product) add(product);
  }

  return {
    ringCode: (spelt) => inTurn(() => ring(spelt)),
    ringProduct: (product) => inTurn(() => ringChosen(product)),
    /** Runs `work` once the scans before it are in the cart. */
    inTurn,
  };
}
