import { t } from '../locales';
import { toast } from '../platform/toast';
import { createScanBuffer } from './createScanBuffer';
import { createWedgeReader } from './createWedgeReader';

export const scanBuffer = createScanBuffer({
  onUnclaimed: () => toast.warning(t('common.scanNotHere')),
  onError: toast.error,
});

export const wedgeReader = createWedgeReader((code) => scanBuffer.submit(code, 'reader'));
