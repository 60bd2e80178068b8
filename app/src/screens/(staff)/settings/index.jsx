import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Card, confirm, KeyValue, Pills, Screen, SettingRow } from '../../../components';
import { LANGUAGES } from '../../../locales';
import { useSession } from '../../../stores';
import { savePreferences, serverAddress, usePreferences } from '../../../stores/preferences';
import { useSignInChoices } from '../../../stores/signInStage';
import { TEXT_SCALES } from '../../../theme';

export default function Settings() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { store, device, organisation } = useSession();
  const languages = [
    { value: null, label: t('settings.automatic') },
    ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
  ];
  const sizes = Object.keys(TEXT_SCALES).map((value) => ({ value, label: t(`settings.sizes.${value}`) }));

  const choice = (name, icon, options) => (
    <SettingRow icon={icon} title={t(`settings.${name}`)} description={t(`settings.${name}Help`)}>
      <Pills
        hideLabel
        label={t(`settings.${name}`)}
        options={options}
        value={preferences[name]}
        onChange={(value) => savePreferences({ [name]: value })}
      />
    </SettingRow>
  );

  async function move() {
    const isSure = await confirm({
      title: t('settings.place'),
      message: t('settings.placeConfirm'),
      confirmLabel: t('settings.placeAction'),
    });
    if (isSure) useSignInChoices.setState({ isMoving: true, hasSkippedLoading: false });
  }

  return (
    <Screen>
      <Card flush title={t('settings.display')} icon="eye">
        {choice('language', 'language', languages)}
        {choice('textSize', 'text', sizes)}
      </Card>
      <Card flush title={t('settings.device')} icon="tablet-portrait">
        <SettingRow
          icon="storefront"
          title={t('settings.place')}
          description={t('settings.placeHelp', { store: store.name, device: device.name })}
          onPress={move}
        />
      </Card>
      <Card title={t('common.appName')} icon="information-circle">
        <KeyValue label={t('settings.organisation')} value={organisation.name} />
        <KeyValue label={t('settings.server')} value={serverAddress()} />
        <KeyValue label={t('settings.version')} value={Constants.expoConfig.version} />
      </Card>
    </Screen>
  );
}
