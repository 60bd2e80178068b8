import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, Text } from '../../components';
import { scanBuffer, useKeys, useScans } from '../../scanning';

/** Asks for a rescan, and passes true to `onDone` only if the cashier chooses to register the code as it is. */
export default function MisreadSheet({ code, onDone }) {
  const { t } = useTranslation();
  const [rescans] = useState([]);
  const dismiss = () => onDone(false);

  // Scanning again is the answer. Once the sheet has gone, those scans go to the screen under it.
  useScans((rescan, { source }) => {
    rescans.push([rescan, source]);
    dismiss();
  });
  useEffect(() => () => rescans.splice(0).forEach((scan) => scanBuffer.submit(...scan)), [rescans]);
  useKeys((key) => {
    if (key === 'Enter') dismiss();
    return key === 'Enter';
  });

  const buttons = (
    <>
      <Button size="large" icon="barcode-outline" label={t('emergency.rescan')} onPress={dismiss} />
      <Button variant="ghost" label={t('emergency.registerAnyway')} onPress={() => onDone(true)} />
    </>
  );
  return (
    <Sheet title={t('emergency.misreadTitle')} icon="scan" width="narrow" onClose={dismiss} footer={buttons}>
      <Text variant="title" align="center">
        {code}
      </Text>
      <Banner tone="pending" icon="alert-circle" message={t('emergency.misreadMessage')} />
    </Sheet>
  );
}
