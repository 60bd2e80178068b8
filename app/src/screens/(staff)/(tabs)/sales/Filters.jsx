import { addDays } from '@pos/domain/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Pill, Row, Sheet } from '../../../../components';
import CustomerPicker from '../../../../features/customers/CustomerPicker';
import StorePicker from '../../../../features/stores/StorePicker';
import { formatDate } from '../../../../locales';
import { client, useCan, useLocalQuery, useMasters } from '../../../../stores';

function PeriodSheet({ filter: { from, to, storeId }, onChange, onClose }) {
  const { t } = useTranslation();
  const set = (name) => (value) => onChange({ [name]: value || undefined });
  return (
    <Sheet
      title={t('sales.filter')}
      icon="options"
      width="narrow"
      onClose={onClose}
      footer={<Button size="large" label={t('common.done')} onPress={onClose} />}
    >
      <DateField label={t('common.from')} value={from} max={to} onChange={set('from')} />
      <DateField label={t('common.to')} value={to} min={from} onChange={set('to')} />
      <StorePicker noneLabel={t('common.all')} value={storeId} onChange={set('storeId')} />
    </Sheet>
  );
}

/** A pill for each usual choice. A filter that is set shows as a pill which clears it. */
export default function Filters({ filter, onChange }) {
  const { t } = useTranslation();
  const { from, to, storeId, customerId, receiptNo } = filter;
  const [sheet, setSheet] = useState(null);
  const canSeeCustomers = useCan('customers.edit');
  const storeName = useMasters(({ stores }) => stores.find(({ id }) => id === storeId)?.name);
  const { data: customer } = useLocalQuery(['customer', customerId], () => client.customers.byId(customerId), {
    enabled: Boolean(customerId) && canSeeCustomers,
  });
  const close = () => setSheet(null);

  const today = client.records.businessDay();
  const days = [
    ['common.today', today],
    ['sales.yesterday', addDays(today, -1)],
  ];
  const isDay = (day) => from === day && to === day;
  const isOtherPeriod = (from || to) && !days.some(([, day]) => isDay(day));
  const period =
    from === to
      ? formatDate(from)
      : t('sales.period', { from: from ? formatDate(from) : '', to: to ? formatDate(to) : '' });
  const chosen = [
    receiptNo && [receiptNo, {}],
    customerId && [customer?.name || t('sales.customer'), { customerId: undefined }],
    storeId && [storeName ?? t('common.store'), { storeId: undefined }],
    isOtherPeriod && [period, { from: undefined, to: undefined }],
  ].filter(Boolean);

  function pickCustomer({ id }) {
    close();
    onChange({ customerId: id });
  }

  return (
    <>
      <Row wrap>
        {chosen.map(([label, cleared]) => (
          <Pill key={label} selected icon="close" label={label} onPress={() => onChange(cleared)} />
        ))}
        {days.map(([key, day]) => (
          <Pill
            key={key}
            label={t(key)}
            selected={isDay(day)}
            onPress={() => onChange(isDay(day) ? { from: undefined, to: undefined } : { from: day, to: day })}
          />
        ))}
        <Button variant="ghost" icon="options-outline" label={t('sales.filter')} onPress={() => setSheet('period')} />
        {canSeeCustomers && (
          <Button
            variant="ghost"
            icon="person-outline"
            label={t('sales.customer')}
            onPress={() => setSheet('customer')}
          />
        )}
      </Row>
      {sheet === 'period' && <PeriodSheet filter={filter} onChange={onChange} onClose={close} />}
      {sheet === 'customer' && <CustomerPicker onPick={pickCustomer} onClose={close} />}
    </>
  );
}
