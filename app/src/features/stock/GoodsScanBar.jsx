import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { haptics, toast } from '../../platform';
import { ScanBar, useScans } from '../../scanning';
import { explainScan, useScanResolver } from '../emergency';
import { pickProduct } from '../products/ProductPicker';

/** Takes goods by scan, typed code or name. An unknown code opens Emergency Code. */
export default function GoodsScanBar({ onProduct, paused }) {
  const { t } = useTranslation();
  const resolveScan = useScanResolver();

  async function take(product) {
    if (!product) return;
    try {
      await onProduct(product);
      haptics.tap();
    } catch (error) {
      toast.error(error);
    }
  }

  useScans(
    async (spelt) => {
      const found = await resolveScan(spelt);
      await take(found?.kind ? explainScan(found) : found?.product);
    },
    { paused },
  );

  return (
    <ScanBar label={t('stock.scanGoods')}>
      <IconButton
        variant="soft"
        icon="search"
        label={t('common.chooseProduct')}
        onPress={() => pickProduct().then(take)}
      />
    </ScanBar>
  );
}
