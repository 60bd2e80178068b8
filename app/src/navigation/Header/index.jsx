import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Gradient, Icon, IconButton, Text, Touchable } from '../../components';
import { client, useSession } from '../../stores';
import { useLayout } from '../../theme';
import { destinationOf } from '../destinations';
import { goBack } from '../moves';
import styles from './styles';
import SyncPill from './SyncPill';

const OPEN_DRAWER = { type: 'OPEN_DRAWER' };

export default function Header({ navigation, route, options, hasBack }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const { store, device, employee } = useSession();
  const title = options.title ?? t(destinationOf(route.name)?.labelKey ?? 'common.appName');
  const menu = (
    <IconButton
      variant="onGradient"
      icon="menu"
      label={t('home.menu')}
      onPress={() => navigation.dispatch(OPEN_DRAWER)}
    />
  );
  if (!employee) return null;

  return (
    <Gradient role="banner" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View style={styles.bar}>
        {hasBack ? (
          <IconButton variant="onGradient" icon="arrow-back" label={t('common.back')} onPress={goBack} />
        ) : (
          menu
        )}
        <Column grow gap="none">
          <Text role="heading" aria-level={1} variant="heading" color="white" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="white"
            numberOfLines={1}
          >{`${store.name} · ${isWide ? device.name : employee.name}`}</Text>
        </Column>
        <SyncPill />
        {isWide && (
          <Touchable
            label={t('home.switchFrom', { name: employee.name })}
            onPress={() => client.session.signOut()}
            style={styles.target}
          >
            <View style={styles.pill}>
              <Icon name="person" size={18} color="white" />
              <Text variant="label" color="white" numberOfLines={1}>
                {employee.name}
              </Text>
              <Icon name="swap-horizontal" size={18} color="white" />
            </View>
          </Touchable>
        )}
        {hasBack && menu}
      </View>
    </Gradient>
  );
}
