import { useTranslation } from 'react-i18next';
import { Banner, Button, ChoiceTile, Column, Grid, Keypad, KeyValue, Row, StatusBadge } from '../../../../components';
import { AmountDisplay } from '../../../../features/sales';
import { formatNumber, formatYen } from '../../../../locales';
import { haptics } from '../../../../platform';
import { useKeys } from '../../../../scanning';
import { useMasters, useOnline } from '../../../../stores';
import { useLayout } from '../../../../theme';
import styles from './styles';

const KEYS_PER_ROW = 3;

function Methods({ total, method, onMethod }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { isWide } = useLayout();
  const tile = (name, icon) => ({
    label: t(`pay.${name}`),
    icon,
    selected: method === name,
    style: !isWide && styles.flatTile,
    onPress: () => onMethod(name),
  });
  return (
    <Column gap="sm">
      <Grid columns={2} gap="sm">
        <ChoiceTile {...tile('cash', 'cash-outline')} />
        <ChoiceTile {...tile('card', 'card-outline')} disabled={!isOnline || total === 0} />
      </Grid>
      {!isOnline && <StatusBadge tone="pending" icon="cloud-offline" label={t('errors.card_offline')} />}
    </Column>
  );
}

const tapping = (change, value) => () => {
  haptics.tap();
  change(value);
};

/** A phone has room for only the largest. */
function Denominations({ onAdd }) {
  const { isWide, isShort } = useLayout();
  const most = isWide ? Infinity : KEYS_PER_ROW * (isShort ? 1 : 2);
  const largestFirst = [...useMasters((masters) => masters.settings.denominations)].sort((a, b) => b - a);
  return (
    <Grid columns={KEYS_PER_ROW} gap="sm">
      {largestFirst.slice(0, most).map((value) => (
        <ChoiceTile
          key={value}
          label={`+${formatNumber(value)}`}
          style={styles.cashKey}
          onPress={tapping(onAdd, value)}
        />
      ))}
    </Grid>
  );
}

function Cash({ total, tendered: { amount, set }, variant }) {
  const { t } = useTranslation();
  const isShort = amount > 0 && amount < total;
  return (
    <>
      <Row align="stretch">
        <Column grow>
          <AmountDisplay label={t('pay.tendered')} text={formatYen(amount)} isBlank={amount === 0} />
        </Column>
        <Button variant="secondary" label={t('pay.exact')} onPress={tapping(set, total)} />
      </Row>
      {isShort ? (
        <KeyValue variant={variant} color="danger" label={t('pay.short')} amount={total - amount} />
      ) : (
        <KeyValue
          variant={variant}
          color={amount < total ? 'placeholder' : 'success'}
          label={t('pay.change')}
          amount={Math.max(amount - total, 0)}
        />
      )}
    </>
  );
}

function CardPrompt({ onCard }) {
  const { t } = useTranslation();
  useKeys((key) => key === 'Enter' && Boolean(onCard()));
  return <Banner icon="card" message={t('pay.cardPrompt')} />;
}

/** The total, the way to pay, and for cash its amount and change. */
export default function Tender({ total, method, tendered, onMethod, onCash, onCard }) {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const Panes = isWide ? Row : Column;
  const figure = isWide ? 'display' : 'total';
  const gap = isShort ? 'xs' : 'sm';

  /** With nothing entered, Enter fills in the exact amount, so that one stray press completes no sale. */
  function enter(digits) {
    const amount = digits ? Number(digits) : tendered.amount;
    if (amount >= total) onCash(amount);
    else if (amount === 0) tendered.set(total);
    else haptics.warning();
  }

  return (
    <Panes gap={isWide ? 'xl' : gap} align="stretch">
      <Column grow={isWide} gap={isWide ? 'xl' : gap}>
        <KeyValue variant={figure} label={t('common.total')} amount={total} />
        <Methods {...{ total, method, onMethod }} />
        {method === 'cash' ? (
          <Cash total={total} tendered={tendered} variant={figure} />
        ) : (
          <CardPrompt onCard={onCard} />
        )}
      </Column>
      {method === 'cash' && (
        <Column grow={isWide} gap={gap}>
          <Denominations onAdd={tendered.add} />
          <Keypad compact doubleZero value={tendered.digits} onChange={tendered.type} onSubmit={enter} />
        </Column>
      )}
    </Panes>
  );
}
