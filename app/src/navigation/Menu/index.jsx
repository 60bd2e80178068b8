import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Gradient, IconButton, Row, Text } from '../../components';
import { client, useSession } from '../../stores';
import { space } from '../../theme';
import { HOME } from '../destinations';
import { openDestination } from '../moves';
import { useDestinationGroups } from '../useDestinations';
import MenuItem from './MenuItem';
import styles from './styles';

/** The drawer's content. */
export default function Menu({ isClosing, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { store, device, employee } = useSession();
  const groups = useDestinationGroups();
  const currentRoute = `/${usePathname().split('/')[1]}`;

  if (!employee) return null;

  const closingFirst = (act) => () => {
    onClose();
    act();
  };
  const item = ({ route, icon, label, badge }) => (
    <MenuItem
      key={route}
      {...{ icon, label, badge }}
      isCurrent={route === currentRoute}
      onPress={closingFirst(() => openDestination(route))}
    />
  );

  return (
    <View
      role="navigation"
      aria-hidden={isClosing}
      aria-label={t('home.menu')}
      style={[styles.menu, { paddingBottom: insets.bottom }]}
    >
      <Gradient style={[styles.top, { paddingTop: insets.top + space.md }]}>
        <Row>
          <Column grow gap="none">
            <Text variant="heading" color="white" numberOfLines={2}>
              {employee.name}
            </Text>
            <Text variant="caption" color="white" numberOfLines={2}>{`${store.name} · ${device.name}`}</Text>
          </Column>
          <IconButton variant="onGradient" icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
      </Gradient>
      <ScrollView contentContainerStyle={styles.items}>
        {item({ ...HOME, label: t(HOME.labelKey) })}
        {groups.map(({ name, label, destinations }) => (
          <View key={name}>
            <Text variant="label" color="caption" style={styles.group}>
              {label}
            </Text>
            {destinations.map(item)}
          </View>
        ))}
      </ScrollView>
      <View style={styles.bottom}>
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('home.switchStaff')}
          onPress={closingFirst(() => client.session.signOut())}
        />
      </View>
    </View>
  );
}
