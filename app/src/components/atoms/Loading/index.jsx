import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../../theme';
import Text from '../Text';
import styles from './styles';

export default function Loading({ label }) {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.box}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text variant="caption">{label ?? t('common.loading')}</Text>
    </View>
  );
}
