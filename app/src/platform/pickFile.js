import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Resolves to `{name, bytes}`, or null if the user chose nothing. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync();
  return canceled ? null : { name: assets[0].name, bytes: await new File(assets[0].uri).bytes() };
}
