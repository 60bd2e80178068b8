import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../../components';
import { useCart } from './cart';
import CustomerSheet from './CustomerSheet';
import styles from './styles';

/** Who is buying: the customer, their segment and their number. */
function CustomerPill() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const summary = useCart(({ customer, segment, guestCount }) =>
    [customer?.name ?? (!segment && t('register.customer')), segment, t('register.guests', { count: guestCount })]
      .filter(Boolean)
      .join(' · '),
  );
  return (
    <>
      <Touchable
        label={`${t('register.customerDetails')}: ${summary}`}
        style={styles.pillTarget}
        onPress={() => setOpen(true)}
      >
        <View style={styles.pill}>
          <Icon name="person" size={16} color="white" />
          <Text variant="label" color="white" numberOfLines={1} ellipsizeMode="middle">
            {summary}
          </Text>
        </View>
      </Touchable>
      {isOpen && <CustomerSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export default memo(CustomerPill);
