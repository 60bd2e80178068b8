import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, Screen, SettingRow } from '../../../components';
import { useCan } from '../../../stores';
import { MENU, mayOpen } from './menu';

export default function Masters() {
  const { t } = useTranslation();
  const can = useCan();
  return (
    <Screen title={t('masters.title')}>
      {MENU.map(({ group, icon, tone, entries }) => {
        const open = entries.filter((entry) => mayOpen(entry.kind, can));
        return (
          open.length > 0 && (
            <Card key={group} flush title={t(`masters.groups.${group}`)} icon={icon}>
              {open.map(({ kind, route = `/masters/${kind}`, ...entry }) => (
                <SettingRow
                  key={kind}
                  icon={entry.icon}
                  tone={tone}
                  title={t(`masters.${kind}.title`)}
                  description={t(`masters.${kind}.about`)}
                  onPress={() => router.push(route)}
                />
              ))}
            </Card>
          )
        );
      })}
    </Screen>
  );
}
