import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands text or bytes to the user as a file: the share sheet on a phone, a download in a browser. */
export async function saveFile(name, content, mimeType = 'text/csv') {
  const file = new File(Paths.cache, name.replace(/[\\/:]/g, '_'));
  file.create({ overwrite: true });
  file.write(content instanceof ArrayBuffer ? new Uint8Array(content) : content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
