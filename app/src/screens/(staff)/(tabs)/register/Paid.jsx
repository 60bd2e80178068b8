import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, KeyValue, Row, Text } from '../../../../components';
import { DocumentPreview } from '../../../../features/documents';
import { Outcome, ReceiptButtons, useReceipts } from '../../../../features/sales';
import { useKeys } from '../../../../scanning';
import { useLayout } from '../../../../theme';

/** The second half of a double press must not dismiss the change before it is read. */
const DOUBLE_PRESS_MS = 400;

export function Paid({ sale }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { paperOf } = useReceipts();
  // The change is drawn first, and the receipt in the frame after.
  const showsReceipt = useDeferredValue(true, false);
  const [{ type, amount, changeGiven }] = sale.tenders;
  const Panes = isWide ? Row : Column;

  return (
    <Panes gap={isWide ? 'xl' : 'md'} align="stretch">
      <Column grow={isWide}>
        {type === 'cash' ? (
          <Outcome label={t('pay.change')} amount={changeGiven} />
        ) : (
          <Outcome label={t('pay.paidByCard')} amount={amount} />
        )}
        {type === 'cash' && <KeyValue variant="heading" color="text" label={t('common.total')} amount={sale.total} />}
        {type === 'cash' && <KeyValue variant="heading" color="text" label={t('pay.tendered')} amount={amount} />}
        <Text variant="caption" align="center">
          {t('pay.scanForNext')}
        </Text>
      </Column>
      <Column grow={isWide}>{showsReceipt && <DocumentPreview document={paperOf(sale)} />}</Column>
    </Panes>
  );
}

export function PaidButtons({ sale, onNextSale }) {
  const { t } = useTranslation();
  const [isArmed, setArmed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setArmed, DOUBLE_PRESS_MS, true);
    return () => clearTimeout(timer);
  }, []);
  useKeys((key) => {
    if (key === 'Enter' && isArmed) onNextSale();
    return key === 'Enter';
  });

  return (
    <>
      <ReceiptButtons record={sale} />
      <Button
        size="large"
        icon="arrow-forward-circle"
        label={t('pay.nextSale')}
        disabled={!isArmed}
        onPress={onNextSale}
      />
    </>
  );
}
