import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, Sheet } from '../../../components';
import { useScans } from '../../../scanning';

function LastScan() {
  const { t } = useTranslation();
  const [code, setCode] = useState(null);
  useScans(async (scanned) => setCode(scanned));
  return (
    <>
      <EmptyState icon="barcode-outline" message={t('devices.readerPrompt')} />
      {code !== null && <Banner tone="success" message={t('devices.readerResult', { code })} />}
    </>
  );
}

export default function ReaderTestSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('devices.testReader')} icon="barcode" width="narrow" onClose={onClose}>
      <LastScan />
    </Sheet>
  );
}
