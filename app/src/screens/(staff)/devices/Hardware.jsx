import { toInstant } from '@pos/domain/days';
import { testPage } from '@pos/domain/documents/testPage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, SettingRow } from '../../../components';
import { CAN_REACH_PRINTERS } from '../../../devices';
import { useRecordedDrawer } from '../../../features/cash/useRecordedDrawer';
import { useDocuments } from '../../../features/documents';
import CardResultForm from '../../../features/documents/CardResultForm';
import { toast } from '../../../platform';
import { client, useCan, useSession } from '../../../stores';
import ReaderTestSheet from './ReaderTestSheet';

const PRACTICE_ATTEMPT = { type: 'charge', amount: 1000, status: 'practice' };

export default function Hardware() {
  const { t } = useTranslation();
  const { device, organisation, canSell } = useSession();
  const documents = useDocuments();
  const openDrawer = useRecordedDrawer();
  const canOpenDrawer = useCan('cash.change');
  const [running, setRunning] = useState(null);
  const stop = () => setRunning(null);
  const isNetworked = CAN_REACH_PRINTERS && Boolean(device.printerAddr);
  const drawerLink = isNetworked && device.drawerViaPrinter ? 'drawerWired' : 'drawerManual';

  async function testPrint() {
    setRunning('printer');
    if (await documents.print(testPage(toInstant(client.now()), documents.context())))
      toast.success(t('devices.printed'));
    stop();
  }

  function endPractice() {
    stop();
    toast.info(t('devices.practised'));
  }

  const printer = t(isNetworked ? 'devices.printerNetwork' : 'devices.printerSystem', {
    address: device.printerAddr,
    width: device.paperWidthMm,
  });
  const terminal = [
    t(organisation.demo ? 'devices.terminalDemo' : 'devices.terminalHelp'),
    device.cardTerminalId && t('devices.terminalNamed', { id: device.cardTerminalId }),
  ];

  return (
    <Card flush title={t('devices.hardware')} icon="hardware-chip">
      <SettingRow icon="print" title={t('devices.printer')} description={printer}>
        <Button
          variant="secondary"
          label={t('devices.testPrint')}
          loading={running === 'printer'}
          onPress={testPrint}
        />
      </SettingRow>
      {canSell && (
        <SettingRow
          icon="file-tray"
          title={t('devices.drawer')}
          description={t(`devices.${CAN_REACH_PRINTERS ? drawerLink : 'drawerInBrowser'}`)}
        >
          {canOpenDrawer && <Button variant="secondary" label={t('devices.testDrawer')} onPress={openDrawer} />}
        </SettingRow>
      )}
      <SettingRow icon="barcode" title={t('devices.reader')} description={t('devices.readerHelp')}>
        <Button variant="secondary" label={t('devices.testReader')} onPress={() => setRunning('reader')} />
      </SettingRow>
      {canSell && (
        <SettingRow icon="card" title={t('devices.terminal')} description={terminal.filter(Boolean).join('\n')}>
          <Button variant="secondary" label={t('devices.testTerminal')} onPress={() => setRunning('terminal')} />
        </SettingRow>
      )}
      {running === 'reader' && <ReaderTestSheet onClose={stop} />}
      {running === 'terminal' && <CardResultForm attempt={PRACTICE_ATTEMPT} onResult={endPractice} />}
    </Card>
  );
}
