import { discountLine, discountSubtotal, discountYen, listAmountOf, subtotalOf } from '@pos/domain/cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ChoiceTile, Grid, Keypad, KeyValue, Row, Sheet, Text } from '../../../../components';
import { AmountDisplay } from '../../../../features/sales';
import { formatYen } from '../../../../locales';
import { changeCart, changeWithApproval, useCart } from './cart';

const TYPES = ['yen', 'percent'];

/** Discounts one `line`, or without it the subtotal. */
export default function DiscountSheet({ line, onDone }) {
  const { t } = useTranslation();
  const cart = useCart();
  const current = (line ?? cart).discount;
  const [type, setType] = useState(current?.type ?? 'yen');
  const [digits, setDigits] = useState('');
  const amount = line ? listAmountOf(line) : subtotalOf(cart.lines);
  const isTooLarge = (value) => value > (type === 'percent' ? 100 : amount);
  const value = Number(digits);
  const withDiscount = (discount) => (before) =>
    line ? discountLine(before, line.key, discount) : discountSubtotal(before, discount);

  async function apply(typed) {
    const wanted = Number(typed);
    if (wanted > 0 && !isTooLarge(wanted) && (await changeWithApproval(withDiscount({ type, value: wanted }))))
      onDone();
  }

  async function remove() {
    if (await changeCart(withDiscount(null))) onDone();
  }

  const footer = (
    <Row wrap>
      {current && (
        <Button grow size="large" variant="dangerOutline" label={t('register.removeDiscount')} onPress={remove} />
      )}
      <Button
        grow
        size="large"
        label={t('register.applyDiscount')}
        disabled={value === 0 || isTooLarge(value)}
        onPress={() => apply(digits)}
      />
    </Row>
  );
  return (
    <Sheet
      title={t(line ? 'register.lineDiscount' : 'register.subtotalDiscount')}
      icon="pricetag"
      width="narrow"
      onClose={onDone}
      footer={footer}
    >
      <Row>
        <Text grow numberOfLines={2}>
          {line?.name ?? t('register.subtotal')}
        </Text>
        <Text variant="strong">{formatYen(amount)}</Text>
      </Row>
      <Grid columns={2} gap="sm">
        {TYPES.map((option) => (
          <ChoiceTile
            key={option}
            label={t(`register.discountType.${option}`)}
            selected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </Grid>
      <AmountDisplay
        label={t('register.discount')}
        text={type === 'percent' ? `${value}%` : formatYen(value)}
        isBlank={!digits}
      />
      {isTooLarge(value) ? (
        <Banner tone="danger" message={t('errors.discount_too_large')} />
      ) : (
        <KeyValue
          variant="heading"
          color="success"
          label={t('register.afterDiscount')}
          amount={amount - discountYen(digits ? { type, value } : current, amount)}
        />
      )}
      <Keypad compact value={digits} onChange={setDigits} onSubmit={apply} />
    </Sheet>
  );
}
