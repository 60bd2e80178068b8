import { EMPTY_CART, unitsIn } from '@pos/domain/cart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, confirm, IconButton } from '../../../../components';
import { useLayout } from '../../../../theme';
import Breakdown from './Breakdown';
import { changeCart, useCart } from './cart';
import CartLines from './CartLines';
import CustomerPill from './CustomerPill';
import EmptyCart from './EmptyCart';
import styles from './styles';

const ClearButton = memo(function ClearButton() {
  const { t } = useTranslation();

  async function clear() {
    const question = {
      title: t('register.clearTitle'),
      message: t('register.clearMessage'),
      confirmLabel: t('register.clear'),
      danger: true,
    };
    if (await confirm(question)) changeCart(() => EMPTY_CART);
  }

  return (
    <IconButton
      variant="onGradient"
      icon="trash-outline"
      label={t('register.clear')}
      style={styles.headingEnd}
      onPress={clear}
    />
  );
});

export default function CartCard() {
  const { t } = useTranslation();
  const cart = useCart();
  const { isWide, isShort } = useLayout();
  const isRoomy = isWide || !isShort;
  const hasLines = cart.lines.length > 0;

  const controls = (
    <>
      <CustomerPill />
      {hasLines && <ClearButton />}
    </>
  );
  return (
    <Card
      grow
      flush
      icon="cart"
      title={hasLines ? t('register.items', { count: unitsIn(cart) }) : t('register.cart')}
      trailing={controls}
    >
      {hasLines ? (
        <CartLines lines={cart.lines} ringCount={cart.nextKey}>
          {!isRoomy && <Breakdown />}
        </CartLines>
      ) : (
        <EmptyCart />
      )}
      {hasLines && isRoomy && <Breakdown />}
    </Card>
  );
}
