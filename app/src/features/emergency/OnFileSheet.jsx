import { productItem } from '@pos/domain/sellingTerms';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet } from '../../components';
import { toast } from '../../platform';
import { useKeys } from '../../scanning';
import { client } from '../../stores';
import PricePanel from './PricePanel';
import ProductSummary from './ProductSummary';

const TONES = { active: 'success', provisional: 'pending', retired: 'pending' };

/** What the Emergency Code sheet turns into when the code proves to be on file. */
export default function OnFileSheet({ product, labelPrice, selling, onAccept, onClose }) {
  const { t } = useTranslation();
  const { unitPrice } = productItem(product, client.masters.getState(), client.records.today());
  const accept = () => onAccept().catch(toast.error);
  useKeys((key) => key === 'Enter' && Boolean(accept()));

  const label = t(selling ? 'emergency.sellThis' : 'emergency.useThis');
  return (
    <Sheet
      title={t('emergency.title')}
      icon="flash"
      onClose={onClose}
      footer={<Button size="large" variant="success" icon="checkmark" label={label} onPress={accept} />}
    >
      <Banner
        tone={TONES[product.status]}
        title={t('emergency.onFile')}
        message={t(`emergency.onFileAs.${product.status}`)}
      />
      <ProductSummary product={product} />
      <PricePanel code={product.code} value={labelPrice ?? unitPrice} />
    </Sheet>
  );
}
