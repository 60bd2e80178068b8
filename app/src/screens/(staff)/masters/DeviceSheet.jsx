import { useTranslation } from 'react-i18next';
import { Button, confirm, KeyValue, Row, Sheet } from '../../../components';
import { byId } from '../../../features/masters/options';
import { formatAgo, formatDateTime } from '../../../locales';
import { client, useApiMutation, useMasters } from '../../../stores';
import EnrolmentCode from './EnrolmentCode';

/** A device's state, with its enrolment code and its revocation. */
export default function DeviceSheet({ master: device, onEdit, onClose }) {
  const { t } = useTranslation();
  const stores = useMasters((masters) => masters.stores);
  const path = `/masters/devices/${device.id}`;
  const issuing = useApiMutation(() => client.api.post(`${path}/enrolment-code`));
  const revoking = useApiMutation(() => client.api.post(`${path}/revoke`), {
    success: t('masters.devices.revoked'),
    onSuccess: issuing.reset,
  });

  async function revoke() {
    const label = t('masters.devices.revoke');
    const message = t('masters.devices.revokeConfirm', device);
    if (await confirm({ title: label, message, confirmLabel: label, danger: true })) revoking.mutate();
  }

  const mayRevoke = !device.retired && Boolean(device.enrolledAt || issuing.data);
  const footer = (
    <>
      {!device.retired && !issuing.data && (
        <Button
          size="large"
          icon="key"
          label={t('masters.devices.issueCode')}
          loading={issuing.isPending}
          onPress={() => issuing.mutate()}
        />
      )}
      <Row wrap>
        {mayRevoke && <Button grow variant="dangerOutline" label={t('masters.devices.revoke')} onPress={revoke} />}
        {onEdit && <Button grow variant="secondary" label={t('common.edit')} onPress={() => onEdit(device)} />}
      </Row>
    </>
  );

  return (
    <Sheet title={device.name} icon="tablet-portrait" footer={footer} onClose={onClose}>
      {issuing.data && <EnrolmentCode device={device} enrolment={issuing.data} />}
      <KeyValue label={t('common.store')} value={byId(stores, device.storeId)?.name} />
      <KeyValue label={t('masters.devices.kind')} value={t(`masters.devices.kinds.${device.kind}`)} />
      <KeyValue
        label={t('masters.devices.enrolledAt')}
        value={device.enrolledAt ? formatDateTime(device.enrolledAt) : t('masters.devices.notEnrolled')}
      />
      <KeyValue label={t('masters.devices.lastSeen')} value={formatAgo(device.lastSeenAt)} />
      {device.unsent > 0 && <KeyValue label={t('common.unsent')} value={String(device.unsent)} color="pending" />}
    </Sheet>
  );
}
