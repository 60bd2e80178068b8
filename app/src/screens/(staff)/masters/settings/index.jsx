import { settingsSchema } from '@pos/domain/masterSchemas';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormField, Pills, TextField } from '../../../../components';
import RowsField from '../../../../features/masters/RowsField';
import { useMasterForm } from '../../../../features/masters/useMasterForm';
import { formatYen } from '../../../../locales';
import { toast } from '../../../../platform';
import { useCan, useMasters } from '../../../../stores';
import FormScreen from '../FormScreen';
import Permitted from '../Permitted';
import Layouts from './Layouts';

const YEN_IN_CIRCULATION = [1, 5, 10, 50, 100, 500, 1000, 2000, 5000, 10_000];

const ascending = (amounts) => [...amounts].sort((a, b) => a - b);

function Denominations({ value, onChange, ...field }) {
  const options = ascending(union(YEN_IN_CIRCULATION, value)).map((yen) => ({ value: yen, label: formatYen(yen) }));
  return (
    <Pills multiple options={options} value={value} onChange={(chosen) => onChange(ascending(chosen))} {...field} />
  );
}

function SettingsForm({ settings, onSaved }) {
  const { t } = useTranslation();
  const words = (key, values) => t(`masters.settings.${key}`, values);
  const form = useMasterForm({ kind: 'settings', schema: settingsSchema, master: settings, onSaved });
  return (
    <FormScreen form={form} title={words('title')}>
      <Card title={t('masters.groups.organisation')} icon="business">
        <FormField form={form} name="name" label={words('name')} hint={words('nameHint')} />
      </Card>
      <Card title={words('segments')} icon="people">
        <RowsField
          form={form}
          name="segments"
          blank=""
          addLabel={words('addSegment')}
          renderRow={(bind, number) => <TextField grow hideLabel label={words('segment', { number })} {...bind()} />}
        />
      </Card>
      {useCan('devices.edit') && (
        <Card title={words('denominations')} icon="cash">
          <FormField
            form={form}
            name="denominations"
            as={Denominations}
            hideLabel
            label={words('denominations')}
            hint={words('denominationsHint')}
          />
        </Card>
      )}
      <Card title={words('layouts')} icon="barcode">
        <Layouts form={form} />
      </Card>
    </FormScreen>
  );
}

export default function OrganisationSettings() {
  const { t } = useTranslation();
  const synced = useMasters((masters) => masters.settings);
  const [saved, setSaved] = useState({ settings: { id: 'main', ...synced }, times: 0 });

  function startAfresh(settings) {
    toast.success(t('common.saved'));
    setSaved({ settings, times: saved.times + 1 });
  }

  return (
    <Permitted kind="settings">
      <SettingsForm key={saved.times} settings={saved.settings} onSaved={startAfresh} />
    </Permitted>
  );
}
