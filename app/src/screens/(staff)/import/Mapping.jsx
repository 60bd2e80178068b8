import { useTranslation } from 'react-i18next';
import { Card, Grid, Select, Text } from '../../../components';

export default function Mapping({ kind, report: { headers, fields, mapping }, onMap }) {
  const { t } = useTranslation();
  const options = headers.map((header, value) => ({
    value,
    label: header || t('importer.column', { number: value + 1 }),
  }));
  const unused = headers.filter((header, index) => header && !Object.values(mapping).includes(index));
  return (
    <Card title={t('importer.mapping')} icon="swap-horizontal-outline">
      <Text variant="caption">{t('importer.mappingHelp')}</Text>
      <Grid minWidth={240}>
        {fields.map((field) => (
          <Select
            key={field}
            label={t(`importer.fields.${kind}.${field}`)}
            options={options}
            noneLabel={t('importer.noColumn')}
            value={mapping[field] ?? null}
            onChange={(index) => onMap(field, index)}
          />
        ))}
      </Grid>
      {unused.length > 0 && (
        <Text variant="caption">{t('importer.unused', { headers: unused.join(t('common.listSeparator')) })}</Text>
      )}
    </Card>
  );
}
