import { refundMethodOf } from '@pos/client/returns';
import { priceReturn } from '@pos/domain/refunds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  confirm,
  KeyValue,
  List,
  ListRow,
  QueryState,
  Row,
  Screen,
  StatusBadge,
  Stepper,
} from '../../../components';
import { SaleRow, useSale } from '../../../features/sales';
import { errorText, formatYen } from '../../../locales';
import { useSwallowScans } from '../../../scanning';
import { client, useLocalQuery, useOnline, useStore } from '../../../stores';

function ReturnLine({ line: { name, unitPrice, qty: sold, left, picked }, onChange }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      subtitle={`${formatYen(unitPrice)} × ${sold}`}
      badges={
        left < sold && (
          <StatusBadge
            icon="arrow-undo"
            label={left > 0 ? t('returns.left', { count: left }) : t('sales.status.returned')}
          />
        )
      }
      selected={picked > 0}
      actions={left > 0 && <Stepper label={t('returns.quantity')} value={picked} max={left} onChange={onChange} />}
    />
  );
}

function Picker({ sale, otherReceipt, isBusy, onTake }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState({});
  const open = useStore(client.returns.store, (returns) => returns.open);
  const { data: obstacle } = useLocalQuery(['returnObstacle', sale.id, useOnline(), open], () =>
    client.returns.obstacle(sale),
  );

  const rows = sale.lines.map((line, id) => {
    const left = Math.max(line.qty - sale.returned[id], 0);
    return { ...line, id, left, picked: Math.min(wanted[id] ?? 0, left) };
  });
  const lines = rows.filter(({ picked }) => picked > 0).map(({ id, picked }) => ({ lineIndex: id, qty: picked }));
  const { total } = priceReturn(sale, sale.returned, lines);
  const method = refundMethodOf(sale);
  const label = t(`returns.refundBy.${method}`);

  async function take() {
    const message = t(`returns.question.${method}`, { amount: formatYen(total) });
    if (await confirm({ title: t('returns.confirmTitle'), message, confirmLabel: label })) onTake(sale, lines);
  }

  const header = (
    <>
      <SaleRow record={sale} />
      {obstacle && !isBusy && <Banner tone="pending" message={errorText(obstacle)} />}
      <Row wrap justify="space-between">
        <Button variant="ghost" icon="search" {...otherReceipt} />
        {sale.status !== 'returned' && (
          <Button
            variant="ghost"
            icon="checkmark-done"
            label={t('returns.everything')}
            onPress={() => setWanted(rows.map(({ left }) => left))}
          />
        )}
      </Row>
    </>
  );
  const footer = (
    <>
      <KeyValue variant="total" label={t('returns.refund')} amount={total} />
      <Button
        size="large"
        icon="arrow-undo"
        label={label}
        loading={isBusy}
        disabled={lines.length === 0 || Boolean(obstacle)}
        onPress={take}
      />
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <List
        items={rows}
        header={header}
        renderItem={(row) => (
          <ReturnLine line={row} onChange={(qty) => setWanted((before) => ({ ...before, [row.id]: qty }))} />
        )}
      />
    </Screen>
  );
}

/** The lines of one sale, each with as many units as are left to return. */
export default function PickLines({ saleId, onOther, ...rest }) {
  const { t } = useTranslation();
  const sale = useSale(saleId);
  const otherReceipt = { label: t('returns.otherReceipt'), onPress: onOther };
  useSwallowScans();

  if (sale.data?.kind === 'sale') return <Picker sale={sale.data} otherReceipt={otherReceipt} {...rest} />;
  return (
    <Screen>
      <QueryState query={sale}>{() => null}</QueryState>
      <Button variant="ghost" icon="search" {...otherReceipt} />
    </Screen>
  );
}
