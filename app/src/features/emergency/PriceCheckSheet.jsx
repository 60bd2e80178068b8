import { storeTerms } from '@pos/domain/emergency';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormField, Sheet, useFormValues } from '../../components';
import { formatYen } from '../../locales';
import { useKeys } from '../../scanning';
import { client } from '../../stores';
import PriceKeypad from './PriceKeypad';
import PricePanel from './PricePanel';
import ProductSummary from './ProductSummary';
import TermsFooter from './TermsFooter';
import { useTermsForm } from './useTermsForm';

/** A store's first sale of another store's provisional product: one tap takes its price, or the cashier enters another. */
export default function PriceCheckSheet({ product, onDone }) {
  const { t } = useTranslation();
  const [isChanging, setChanging] = useState(false);
  const form = useTermsForm(
    storeTerms(product),
    async ({ price }, approval) => onDone(await client.emergency.confirmPrice(product, price, approval)),
    ({ price }) => price === product.price,
  );
  const price = useFormValues(form, (values) => values.price);
  useKeys((key) => key === 'Enter' && Boolean(form.submit()), { enabled: !isChanging });

  function changePrice() {
    form.setFieldValue('price', null);
    setChanging(true);
  }

  const label = price === null ? t('emergency.sellThis') : t('emergency.sellAt', { price: formatYen(price) });
  return (
    <Sheet
      title={t('emergency.checkTitle')}
      icon="pricetag"
      width="narrow"
      onClose={() => onDone(null)}
      footer={<TermsFooter form={form} icon="cart" label={label} />}
    >
      {!isChanging && <Banner tone="pending" icon="flash" message={t('emergency.checkMessage')} />}
      <ProductSummary product={product} />
      <FormField form={form} name="price" as={PricePanel} code={product.code} isEntering={isChanging} />
      {isChanging ? (
        <PriceKeypad form={form} />
      ) : (
        <Button variant="secondary" icon="keypad" label={t('emergency.otherPrice')} onPress={changePrice} />
      )}
    </Sheet>
  );
}
