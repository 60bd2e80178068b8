import { useTranslation } from 'react-i18next';
import { Card, KeyValue, Text } from '../../../components';
import { formatDateTime } from '../../../locales';
import { serverAddress } from '../../../stores/preferences';

export default function EnrolmentCode({ device, enrolment }) {
  const { t } = useTranslation();
  return (
    <Card title={t('masters.devices.code')} icon="key">
      <Text selectable variant="total" color="title" align="center">
        {enrolment.code}
      </Text>
      <Text>{t('masters.devices.codeHelp', { name: device.name, until: formatDateTime(enrolment.expiresAt) })}</Text>
      <KeyValue variant="caption" label={t('masters.devices.server')} value={serverAddress()} />
    </Card>
  );
}
