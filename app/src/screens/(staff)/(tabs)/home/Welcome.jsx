import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../../components';
import { formatDay } from '../../../../locales';
import { openDestination } from '../../../../navigation/moves';
import { useDestinations } from '../../../../navigation/useDestinations';
import { client, useSession } from '../../../../stores';
import styles from './styles';

export default function Welcome() {
  const { t } = useTranslation();
  const { employee, device } = useSession();
  const register = useDestinations().find(({ name }) => name === 'register');

  return (
    <View style={styles.welcome}>
      <View style={styles.greeting}>
        <Text variant="heading">{t('home.greeting', { name: employee.name })}</Text>
        <Text variant="caption">{`${t('home.businessDay', { day: formatDay(client.records.businessDay()) })} · ${device.name}`}</Text>
      </View>
      {register && (
        <Button
          grow
          size="large"
          icon="cart"
          label={t('home.startSelling')}
          onPress={() => openDestination(register.route)}
        />
      )}
    </View>
  );
}
