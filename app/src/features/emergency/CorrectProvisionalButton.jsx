import { useTranslation } from 'react-i18next';
import { Button, showDialog } from '../../components';
import { client, useLocalQuery } from '../../stores';
import CorrectionSheet from './CorrectionSheet';

const correct = async (product) => (await showDialog(CorrectionSheet, { product })) ?? null;

/** Gives `correct(product)`, which resolves to the corrected product or null. The cart's lines follow the correction. */
export const useProvisionalCorrection = () => correct;

/** Draws nothing unless the product is provisional and this employee may correct it. */
export default function CorrectProvisionalButton({ productId, onCorrected }) {
  const { t } = useTranslation();
  const correctProduct = useProvisionalCorrection();
  const { data: product } = useLocalQuery(['correctable', productId], () => client.catalogue.byId(productId), {
    feeds: ['products'],
  });
  if (!product || !client.emergency.mayCorrect(product)) return null;

  async function open() {
    if (await correctProduct(product)) onCorrected?.();
  }

  return <Button variant="ghost" icon="create-outline" label={t('emergency.correctLine')} onPress={open} />;
}
