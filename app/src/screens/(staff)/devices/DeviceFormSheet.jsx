import { parsePrinterAddress } from '@pos/client/devices/printerAddress';
import { deviceSchema } from '@pos/domain/masterSchemas';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet, Pills, Toggle, useForm } from '../../../components';
import { client, useApiMutation, useSession } from '../../../stores';

const EDITED = { printerAddr: true, paperWidthMm: true, drawerViaPrinter: true, cardTerminalId: true };
const PAPER_WIDTHS = [58, 80].map((value) => ({ value, label: `${value} mm` }));

const schema = deviceSchema.pick(EDITED).refine(({ printerAddr }) => !printerAddr || parsePrinterAddress(printerAddr), {
  path: ['printerAddr'],
  error: 'printerAddr',
});

export default function DeviceFormSheet({ onClose }) {
  const { t } = useTranslation();
  const { device } = useSession();
  const save = useApiMutation((fields) => client.api.patch(`/masters/devices/${device.id}`, fields), {
    silent: true,
    success: t('common.saved'),
    onSuccess: onClose,
  });
  const form = useForm({
    schema,
    defaultValues: pick(device, Object.keys(EDITED)),
    onSubmit: (fields) =>
      save.mutateAsync({
        ...fields,
        printerAddr: fields.printerAddr || null,
        cardTerminalId: fields.cardTerminalId || null,
      }),
  });

  return (
    <FormSheet form={form} title={t('devices.edit')} icon="print" onClose={onClose}>
      <FormField
        form={form}
        name="printerAddr"
        inputMode="url"
        label={t('devices.printerAddr')}
        hint={t('devices.printerAddrHint')}
      />
      <FormField form={form} name="paperWidthMm" as={Pills} options={PAPER_WIDTHS} label={t('devices.paperWidth')} />
      <FormField form={form} name="drawerViaPrinter" as={Toggle} label={t('devices.drawerViaPrinter')} />
      <FormField form={form} name="cardTerminalId" label={t('devices.cardTerminalId')} />
    </FormSheet>
  );
}
