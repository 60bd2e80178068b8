import { deviceSchema } from '@pos/domain/masterSchemas';
import { FormField, Pills, StatusBadge } from '../../../../components';
import { byId, choicesOf } from '../../../../features/masters/options';
import StorePicker from '../../../../features/stores/StorePicker';
import { formatAgo, t } from '../../../../locales';
import DeviceSheet from '../DeviceSheet';

function Fields({ form, master }) {
  return (
    <>
      <FormField form={form} name="name" label={t('masters.devices.name')} autoFocus={!master} />
      {!master && (
        <>
          <FormField form={form} name="storeId" as={StorePicker} />
          <FormField
            form={form}
            name="kind"
            as={Pills}
            label={t('masters.devices.kind')}
            hint={t('masters.devices.kindHint')}
            options={choicesOf('masters.devices.kinds', ['register', 'office'])}
          />
        </>
      )}
    </>
  );
}

function row({ id, name, storeId, kind, enrolledAt, lastSeenAt, unsent }, { stores, device, isChain }) {
  const standing = lastSeenAt
    ? t('masters.devices.seen', { when: formatAgo(lastSeenAt) })
    : t('masters.devices.enrolled');
  return {
    icon: kind === 'office' ? 'desktop' : 'tablet-portrait',
    title: [isChain && byId(stores, storeId)?.name, name].filter(Boolean).join(' '),
    subtitle: kind === 'office' && t('masters.devices.kinds.office'),
    badges: (
      <>
        {enrolledAt ? (
          <StatusBadge tone="info" icon="cloud-done" label={standing} />
        ) : (
          <StatusBadge label={t('masters.devices.notEnrolled')} />
        )}
        {unsent > 0 && (
          <StatusBadge tone="pending" icon="cloud-upload" label={t('masters.devices.unsent', { number: unsent })} />
        )}
        {id === device.id && <StatusBadge tone="success" label={t('masters.devices.thisDevice')} />}
      </>
    ),
  };
}

export default {
  kind: 'devices',
  edit: 'devices.edit',
  byStore: true,
  form: ({ storeId, store }) => ({
    schema: deviceSchema,
    blank: { name: '', storeId: storeId ?? store.id, kind: 'register' },
  }),
  Fields,
  row,
  Details: DeviceSheet,
  Created: DeviceSheet,
};
