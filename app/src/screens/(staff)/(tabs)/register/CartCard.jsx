import { EMPTY_CART, unitsIn } from '@pos/domain/cart';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, confirm, IconButton, List } from '../../../../components';
import { useLayout } from '../../../../theme';
import Breakdown from './Breakdown';
import { changeCart, useCart } from './cart';
import CartLine from './CartLine';
import CustomerPill from './CustomerPill';
import EmptyCart from './EmptyCart';
import styles from './styles';

const keyOf = (line) => String(line.key);

/** Newest first, so that the line just rung is always in the same place. */
function Lines({ lines }) {
  const list = useRef(null);
  const { isWide } = useLayout();
  const newestFirst = useMemo(() => [...lines].reverse(), [lines]);
  const [newest] = newestFirst;

  useLayoutEffect(() => {
    if (list.current.getAbsoluteLastScrollOffset() > 0) list.current.scrollToOffset({ offset: 0 });
  }, [newest]);

  const renderLine = (line) => <CartLine line={line} isNewest={line === newest} isWide={isWide} />;
  return <List flush ref={list} items={newestFirst} keyOf={keyOf} renderItem={renderLine} />;
}

export default function CartCard() {
  const { t } = useTranslation();
  const cart = useCart();
  const hasLines = cart.lines.length > 0;

  async function clear() {
    const question = {
      title: t('register.clearTitle'),
      message: t('register.clearMessage'),
      confirmLabel: t('register.clear'),
      danger: true,
    };
    if (await confirm(question)) changeCart(() => EMPTY_CART);
  }

  const controls = (
    <>
      <CustomerPill />
      {hasLines && (
        <IconButton
          variant="onGradient"
          icon="trash-outline"
          label={t('register.clear')}
          style={styles.headingEnd}
          onPress={clear}
        />
      )}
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
      {hasLines ? <Lines lines={cart.lines} /> : <EmptyCart />}
      {hasLines && <Breakdown />}
    </Card>
  );
}
