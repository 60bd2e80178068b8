import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, SettingRow } from '../../../components';
import { useCan, useOnline } from '../../../stores';
import DeviceFormSheet from './DeviceFormSheet';
import Hardware from './Hardware';
import WaitingPrints from './WaitingPrints';

const SHARED_SETTINGS = [
  { name: 'denominations', icon: 'cash', route: '/masters/settings', needs: ['masters.edit', 'devices.edit'] },
  { name: 'receiptHeader', icon: 'receipt', route: '/masters/stores', needs: ['masters.edit'] },
  { name: 'barcodeFormat', icon: 'barcode', route: '/masters/settings', needs: ['masters.edit', 'devices.edit'] },
];

export default function Devices() {
  const { t } = useTranslation();
  const can = useCan();
  const isOnline = useOnline();
  const [isEditing, setEditing] = useState(false);
  const links = SHARED_SETTINGS.filter(({ needs }) => can(needs));
  const footer = can('devices.edit') && (
    <Button
      icon="create"
      label={t(isOnline ? 'devices.edit' : 'devices.editOffline')}
      disabled={!isOnline}
      onPress={() => setEditing(true)}
    />
  );

  return (
    <Screen title={t('devices.title')} footer={footer}>
      <WaitingPrints />
      <Hardware />
      {links.length > 0 && (
        <Card flush title={t('devices.shared')} icon="business">
          {links.map(({ name, icon, route }) => (
            <SettingRow
              key={name}
              icon={icon}
              title={t(`devices.${name}`)}
              description={t(`devices.${name}Help`)}
              onPress={() => router.push(route)}
            />
          ))}
        </Card>
      )}
      {isEditing && <DeviceFormSheet onClose={() => setEditing(false)} />}
    </Screen>
  );
}
