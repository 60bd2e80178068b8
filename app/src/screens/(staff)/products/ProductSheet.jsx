import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components';
import { ProductFields, useProductForm } from '../../../features/products/ProductForm';
import { toast } from '../../../platform';

export default function ProductSheet({ product, defaults, onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useProductForm({
    product,
    defaults,
    onSaved(saved) {
      toast.success(t('common.saved'));
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet form={form} title={t(product ? 'products.edit' : 'products.add')} icon="pricetag" onClose={onClose}>
      <ProductFields form={form} />
    </FormSheet>
  );
}
