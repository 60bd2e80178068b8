import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : { name: assets[0].name, bytes: new Uint8Array(await assets[0].file.arrayBuffer()) };
}
