import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, Icon, Sheet, showDialog, Text, Touchable } from '../../../../components';
import { toast } from '../../../../platform';
import { client, useCan, useStore } from '../../../../stores';
import { useLayout } from '../../../../theme';
import { attempt, useHasLines } from './cart';
import DepartmentKeys from './DepartmentKeys';
import DiscountSheet from './DiscountSheet';
import styles from './styles';

function Tool({ icon, label, count, ...rest }) {
  return (
    <Touchable label={label} style={styles.tool} {...rest}>
      <Icon name={icon} size={22} color="action" />
      <Text variant="label" align="center">
        {label}
      </Text>
      <View style={styles.toolCount}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

function DepartmentSheet({ onDone }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('register.departmentKeys')} icon="grid" onClose={onDone}>
      <DepartmentKeys onAdded={onDone} />
    </Sheet>
  );
}

export default function Tools() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const hasLines = useHasLines();
  const canHold = useCan('register.hold');
  const heldCount = useStore(client.holds.store, ({ carts }) => carts.length);

  async function hold() {
    if (await attempt(client.holds.hold)) toast.success(t('register.held'));
  }

  return (
    <View style={[styles.tools, isWide && styles.wideTools]}>
      {!isWide && (
        <Tool icon="grid-outline" label={t('register.departmentKey')} onPress={() => showDialog(DepartmentSheet)} />
      )}
      <Tool
        icon="pricetags-outline"
        label={t('register.discountKey')}
        disabled={!hasLines}
        onPress={() => showDialog(DiscountSheet)}
      />
      {canHold && <Tool icon="pause-circle-outline" label={t('register.hold')} disabled={!hasLines} onPress={hold} />}
      {canHold && (
        <Tool
          icon="play-circle-outline"
          label={t('register.recall')}
          count={heldCount}
          onPress={() => router.push('/holds')}
        />
      )}
    </View>
  );
}
