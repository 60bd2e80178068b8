import { useTranslation } from 'react-i18next';
import { Banner, Card, Divider, KeyValue, Text } from '../../../components';
import { errorText, formatDateTime, formatNumber, formatYen } from '../../../locales';

const MOST_LINES_SHOWN = 100;

// A refused record may be malformed in any way.
const asText = (value) => (typeof value === 'string' ? value : '');
const asInstant = (value) => Date.parse(asText(value)) || null;

function KeptCopy({ record }) {
  const { t } = useTranslation();
  const lines = Array.isArray(record.lines) ? record.lines.slice(0, MOST_LINES_SHOWN) : [];
  return (
    <Card title={t('board.keptCopy')} icon="document-text" gap="sm">
      <KeyValue label={t('common.date')} value={formatDateTime(asInstant(record.at))} />
      {lines.map((line, index) => (
        <KeyValue
          key={index}
          label={asText(line?.name) || t('board.line', { number: index + 1 })}
          value={`${formatYen(line?.unitPrice)} × ${formatNumber(line?.qty)}`}
        />
      ))}
      <Divider />
      <KeyValue variant="strong" label={t('common.total')} value={formatYen(record.total)} />
    </Card>
  );
}

/** What the server kept with an alert: a refused record's copy, the missing numbers, or the lines that differ. */
export default function Evidence({ detail: { error, record, receiptNos, count, lines } }) {
  const { t } = useTranslation();
  return (
    <>
      {error && <Banner tone="danger" title={t('board.reason')} message={errorText(error)} />}
      {record && <KeptCopy record={record} />}
      {receiptNos && (
        <Card title={t('board.missingNumbers')} icon="receipt" gap="xs">
          {receiptNos.map((receiptNo) => (
            <Text key={receiptNo} selectable>
              {receiptNo}
            </Text>
          ))}
          {count > receiptNos.length && (
            <Text variant="caption">{t('board.andMore', { number: count - receiptNos.length })}</Text>
          )}
        </Card>
      )}
      {lines && (
        <Card title={t('board.expectedAndActual')} icon="swap-horizontal" gap="sm">
          {lines.map(({ productId, name, expected, actual }) => (
            <KeyValue key={productId} label={name} value={`${formatNumber(expected)} → ${formatNumber(actual)}`} />
          ))}
        </Card>
      )}
    </>
  );
}
