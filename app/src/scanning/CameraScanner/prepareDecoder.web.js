import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points the decoder at our own copy of its wasm, which works offline. By default it asks a CDN. */
export const prepareDecoder = once(async () => {
  const { setZXingModuleOverrides } = await import('barcode-detector');
  setZXingModuleOverrides({ locateFile: () => Asset.fromModule(decoderWasm).uri });
});
