import { isJan } from '@pos/domain/inStoreCodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../components';
import { client, useApiMutation } from '../../../stores';
import LabelSheet from './LabelSheet';

export default function LabelCard({ product, mayIssue }) {
  const { t } = useTranslation();
  const [isPrinting, setPrinting] = useState(false);
  const issue = useApiMutation(() => client.api.post(`/products/${product.id}/barcode`), {
    success: t('products.labels.issued'),
  });
  const offersIssue = mayIssue && !product.codes.some(isJan);
  if (!offersIssue && !product.code) return null;

  return (
    <Card title={t('products.labels.title')} icon="barcode">
      {offersIssue && (
        <>
          <Text>{t('products.labels.issueHelp')}</Text>
          <Button
            variant="secondary"
            icon="barcode"
            label={t('products.labels.issue')}
            loading={issue.isPending}
            onPress={() => issue.mutate()}
          />
        </>
      )}
      {Boolean(product.code) && (
        <Button variant="secondary" icon="print" label={t('products.labels.print')} onPress={() => setPrinting(true)} />
      )}
      {isPrinting && <LabelSheet product={product} onClose={() => setPrinting(false)} />}
    </Card>
  );
}
