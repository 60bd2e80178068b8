import { useTranslation } from 'react-i18next';
import { Card, Divider, KeyValue, Row, Text } from '../../../components';
import { formatYen } from '../../../locales';
import Disagreements, { hasDisagreement } from './Disagreements';

/** The entry's code, where stores disagree, and what each has sold. */
export default function Trade({ entry }) {
  const { t } = useTranslation();
  const figures = ({ units, takings }) => `${t('provisional.units', { count: units })} · ${formatYen(takings)}`;
  return (
    <Card icon="barcode" title={entry.codes.join(' / ') || entry.name} gap="sm">
      {hasDisagreement(entry) && (
        <Row wrap>
          <Disagreements entry={entry} />
        </Row>
      )}
      {entry.sales.map((sale) => (
        <KeyValue key={sale.storeId} label={sale.storeName} value={figures(sale)} />
      ))}
      {entry.sales.length > 0 ? (
        <>
          <Divider />
          <KeyValue variant="strong" color="success" label={t('provisional.takings')} value={figures(entry)} />
        </>
      ) : (
        <Text color="caption">{t('provisional.unsold')}</Text>
      )}
    </Card>
  );
}
