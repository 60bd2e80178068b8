import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, Column, Row, Screen } from '../../../../components';
import { CardOutcome } from '../../../../features/sales';
import { useKeys } from '../../../../scanning';
import { client } from '../../../../stores';
import { useLayout } from '../../../../theme';
import { changeWithApproval } from './cart';
import CartCard from './CartCard';
import DepartmentKeys from './DepartmentKeys';
import Footer from './Footer';
import ItemEntry from './ItemEntry';
import Notices from './Notices';
import PaySheet from './PaySheet';
import styles from './styles';
import { useRinging } from './useRinging';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export default function Register() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { ringCode, ringProduct, inTurn } = useRinging();
  // Null while ringing up, `{}` while paying, and `{sale}` once paid.
  const [payment, setPayment] = useState(null);
  const showSale = (sale) => setPayment({ sale });

  const pay = () =>
    inTurn(async () => {
      if (client.cart.store.getState().lines.length === 0) return;
      if (!client.cart.lacksApproval() || (await changeWithApproval())) setPayment((current) => current ?? {});
    });

  function startNextSale(code) {
    setPayment(null);
    if (code) ringCode(code);
  }

  // With two panes the keypad has the keys, and passes on an Enter that it has no use for.
  useKeys((key) => key === 'Enter' && Boolean(pay()), { enabled: !isWide });

  return (
    <Screen width="full" scroll={false} footer={<Footer onPay={pay} />}>
      <Row grow gap="lg" align="stretch">
        <Column grow>
          <Notices />
          <ItemEntry onCode={ringCode} onProduct={ringProduct} onPay={pay}>
            <CartCard />
          </ItemEntry>
        </Column>
        {isWide && (
          <Card title={t('register.departmentKeys')} icon="grid" style={styles.keysPane} flush grow>
            <ScrollView contentContainerStyle={styles.keysContent}>
              <DepartmentKeys onEnter={(digits) => (digits ? ringCode(digits) : pay())} />
            </ScrollView>
          </Card>
        )}
      </Row>
      {payment ? (
        <PaySheet sale={payment.sale} onSold={showSale} onClose={startNextSale} />
      ) : (
        <CardOutcome onSold={showSale} />
      )}
      {useIsFocused() && <KeepAwake />}
    </Screen>
  );
}
