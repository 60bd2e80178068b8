import { useTranslation } from 'react-i18next';
import { saveFile } from '../../../platform';
import { client, useApiMutation } from '../../../stores';

/** New proposals come as catalogue changes, and takings with any store's sales. */
export const LIVE = { topics: ['catalogue', 'chain'] };

/** Saves the server's file at `path`, with its headings in the app's language. */
export function useExport(path, name) {
  const { i18n } = useTranslation();
  return useApiMutation(async (params) => {
    // As bytes, because reading it as text would drop the mark by which Excel knows its encoding.
    const bytes = await client.api.get(path, { ...params, language: i18n.language }, { responseType: 'arraybuffer' });
    await saveFile(`${name}-${client.records.today()}.csv`, new Uint8Array(bytes), 'text/csv');
  });
}
