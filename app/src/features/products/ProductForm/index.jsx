import { Column, FormError, SubmitButton } from '../../../components';
import ProductFields from './ProductFields';
import { useProductForm } from './useProductForm';

export { ProductFields, useProductForm };

/** The whole form with its button, inside a Screen or a Sheet. Other props are `useProductForm`'s. */
export default function ProductForm({ initialCode, submitLabel, ...options }) {
  const form = useProductForm({ defaults: initialCode ? { code: initialCode } : {}, ...options });
  return (
    <Column gap="md">
      <ProductFields form={form} />
      <FormError form={form} />
      <SubmitButton form={form} label={submitLabel} />
    </Column>
  );
}
