import { lineDiscountOf, listAmountOf, removeLine, setQuantity } from '@pos/domain/cart';
import { LIMITS } from '@pos/domain/limits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Money, showDialog, StatusBadge, Stepper, Text } from '../../../../components';
import { CorrectProvisionalButton, ProvisionalBadge } from '../../../../features/emergency';
import { formatYen } from '../../../../locales';
import { changeCart } from './cart';
import DiscountSheet from './DiscountSheet';
import styles from './styles';

function Marks({ line }) {
  const { t } = useTranslation();
  const { provisional, discount } = line;
  const amount = formatYen(-lineDiscountOf(line));
  return (
    <View style={styles.marks}>
      {provisional && <ProvisionalBadge />}
      {discount && (
        <StatusBadge
          tone="success"
          icon="pricetag"
          label={t(`register.off.${discount.type}`, { amount, percent: discount.value })}
        />
      )}
      {provisional && <CorrectProvisionalButton productId={line.productId} />}
    </View>
  );
}

function CartLine({ line, isWide }) {
  const { t } = useTranslation();
  const { key, name, qty } = line;

  const goods = (
    <View style={styles.goods}>
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      {isWide && <Terms line={line} />}
      {Boolean(line.provisional || line.discount) && <Marks line={line} />}
    </View>
  );
  const amount = (
    <Money
      variant="heading"
      color="text"
      align="right"
      style={isWide && styles.lineAmount}
      amount={listAmountOf(line) - lineDiscountOf(line)}
    />
  );
  const stepper = (
    <Stepper
      label={t('common.quantity')}
      value={qty}
      min={1}
      max={LIMITS.unitsPerLine}
      onChange={(next) => changeCart((cart) => setQuantity(cart, key, next))}
    />
  );
  const buttons = (
    <>
      <IconButton
        icon="pricetag-outline"
        label={t('register.lineDiscount')}
        onPress={() => showDialog(DiscountSheet, { line })}
      />
      <IconButton
        variant="danger"
        icon="trash-outline"
        label={t('register.removeLine')}
        onPress={() => changeCart((cart) => removeLine(cart, key))}
      />
    </>
  );

  return (
    <View role="group" aria-label={name}>
      <View style={styles.lineRow}>
        {goods}
        {isWide && stepper}
        {amount}
        {isWide && buttons}
      </View>
      {!isWide && (
        <View style={styles.lineControls}>
          <Terms grow line={line} />
          {stepper}
          {buttons}
        </View>
      )}
    </View>
  );
}

const Terms = ({ line: { unitPrice, ratePct }, grow }) => (
  <Text variant="caption" grow={grow}>{`${formatYen(unitPrice)} (${ratePct}%)`}</Text>
);

export default memo(CartLine);
