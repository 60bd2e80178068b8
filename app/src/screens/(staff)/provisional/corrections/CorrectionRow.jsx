import { useTranslation } from 'react-i18next';
import { Column, KeyValue, ListRow } from '../../../../components';
import { formatDate, formatYen } from '../../../../locales';

export default function CorrectionRow({ line, onPress }) {
  const { t } = useTranslation();
  const { qty, unitPrice, finalPrice, ratePct, finalRatePct } = line;
  const prices = { rung: formatYen(unitPrice), final: formatYen(finalPrice), qty: Math.abs(qty) };
  const facts = [
    formatDate(line.bizDate),
    line.storeName,
    line.receiptNo,
    qty < 0 && t('provisional.corrections.return'),
  ];
  return (
    <ListRow title={line.finalName} subtitle={facts.filter(Boolean).join(' · ')} onPress={onPress}>
      <Column gap="xs">
        {unitPrice !== finalPrice && (
          <KeyValue signed label={t('provisional.corrections.price', prices)} amount={line.priceDifference} />
        )}
        {ratePct !== finalRatePct && (
          <KeyValue
            signed
            label={t('provisional.corrections.rate', { ratePct, finalRatePct })}
            amount={line.taxDifference}
          />
        )}
      </Column>
    </ListRow>
  );
}
