import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { useLayout } from '../../theme';
import { destinationOf, HOME, TAB_ORDER } from '../destinations';
import { useDestinations } from '../useDestinations';
import { openDestination } from '../moves';
import styles from './styles';

export default function TabBar({ state, insets }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const open = [HOME, ...useDestinations()];
  const tabs = TAB_ORDER.flatMap((tab) => open.filter(({ name }) => name === tab));
  const current = destinationOf(state.routes[state.index].name);

  return (
    <View role="navigation" aria-label={t('home.dailyWork')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, route, icon }) => {
          const isCurrent = name === current?.name;
          const color = isCurrent ? 'action' : 'caption';
          const label = t(`home.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isCurrent}
              onPress={() => openDestination(route)}
              style={[styles.tab, isWide && styles.wide, isCurrent && styles.current]}
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant={isWide ? 'body' : 'caption'} bold={isCurrent} color={color} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
