import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { saveFile, toast } from '../../../platform';
import { client, useOnline } from '../../../stores';

// Bytes, because reading the answer as text would drop the byte-order mark. A long journal outlasts the usual time-out.
const AS_FILE = { responseType: 'arraybuffer', timeout: 0 };

export default function ExportButton({ path, params, name, ...button }) {
  const { i18n } = useTranslation();
  const online = useOnline();
  const download = useMutation({
    async mutationFn() {
      const bytes = await client.api.get(path, { ...params, lang: i18n.language }, AS_FILE);
      await saveFile(`${name}_${params.from}_${params.to}.csv`, bytes);
    },
    onError: (error) => toast.error(error),
  });
  return (
    <Button
      grow
      icon="download-outline"
      disabled={!online}
      loading={download.isPending}
      onPress={() => download.mutate()}
      {...button}
    />
  );
}
