import { useTranslation } from 'react-i18next';
import { Banner, Card, DataTable, Grid, TotalTile } from '../../../components';
import { formatNumber } from '../../../locales';

const WIDTHS = { code: 200, name: 200, address: 260, receiptHeader: 220, registrationNo: 180, phone: 150 };

export default function Preview({ kind, report }) {
  const { t } = useTranslation();
  if (report.rowCount === 0) return <Banner tone="pending" message={t('importer.noRows')} />;
  const columns = report.fields
    .filter((field) => report.sample[0][field] !== undefined)
    .map((key) => ({ key, title: t(`importer.fields.${kind}.${key}`), width: WIDTHS[key] }));
  if (columns.length === 0) return null;
  const counts = kind === 'stock' ? ['updated'] : ['created', 'updated'];
  return (
    <Card title={t('importer.preview')} icon="eye-outline">
      {report.errorCount === 0 && (
        <Grid fill columns={counts.length}>
          {counts.map((count) => (
            <TotalTile
              key={count}
              tone={count === 'created' ? 'success' : 'info'}
              label={t(`importer.${count}`)}
              value={formatNumber(report[count])}
            />
          ))}
        </Grid>
      )}
      <DataTable
        inline
        label={t('importer.firstRows')}
        columns={[{ key: 'row', title: t('importer.row'), width: 64 }, ...columns]}
        rows={report.sample}
      />
    </Card>
  );
}
