import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../../components';
import { useCounts, useOnline } from '../../stores';
import { useLayout } from '../../theme';
import { openDestination } from '../moves';
import styles from './styles';

/** The connection and the number of unsent records. A phone spells out only what needs attention. */
export default function SyncPill() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isOnline = useOnline();
  const unsent = useCounts().queue;
  const state = t(isOnline ? 'common.online' : 'common.offline');
  const ink = isOnline ? 'white' : 'pending';
  const icon = !isOnline ? 'cloud-offline' : unsent > 0 ? 'cloud-upload' : 'cloud-done';

  return (
    <Touchable
      testID="sync-status"
      label={t('home.syncStatus', { state, unsent })}
      onPress={() => openDestination('/queue')}
      style={styles.target}
    >
      <View style={[styles.pill, !isOnline && styles.warning]}>
        <Icon name={icon} size={20} color={ink} />
        {(isWide || !isOnline) && (
          <Text variant="label" color={ink}>
            {state}
          </Text>
        )}
        <CountBadge count={unsent} />
      </View>
    </Touchable>
  );
}
