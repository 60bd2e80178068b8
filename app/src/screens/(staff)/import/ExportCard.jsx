import { MINUTE_MS } from '@pos/domain/days';
import { IMPORT_PATHS } from '@pos/domain/importColumns';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../components';
import StorePicker from '../../../features/stores/StorePicker';
import { saveFile, toast } from '../../../platform';
import { client, useMasters, useOnline } from '../../../stores';

// As bytes, because reading it as text would drop the byte-order mark that Excel needs.
const DOWNLOAD = { responseType: 'arraybuffer', timeout: 5 * MINUTE_MS };

export default function ExportCard({ kind }) {
  const { t, i18n } = useTranslation();
  const online = useOnline();
  const [storeId, setStoreId] = useState(useMasters((masters) => masters.store.id));
  const download = useMutation({
    async mutationFn() {
      const params = { language: i18n.language, storeId };
      await saveFile(`${kind}.csv`, await client.api.get(`${IMPORT_PATHS[kind]}.csv`, params, DOWNLOAD));
    },
    onError: (error) => toast.error(error),
  });
  return (
    <Card title={t('importer.toFile')} icon="download-outline">
      <Text>{t(`importer.exportHelp.${kind}`)}</Text>
      {kind === 'stock' && <StorePicker value={storeId} onChange={setStoreId} noneLabel={t('common.allStores')} />}
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.exportCsv')}
        loading={download.isPending}
        disabled={!online}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}
