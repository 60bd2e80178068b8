import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, KeyValue, ListRow, Pills, Sheet, Stepper } from '../../../../components';
import CustomerPicker from '../../../../features/customers/CustomerPicker';
import { useCan, useMasters } from '../../../../stores';
import { changeCart, useCart } from './cart';

const MOST_GUESTS = 9999;

const set = (fields) => changeCart((cart) => ({ ...cart, ...fields }));

function AttachedCustomer() {
  const { t } = useTranslation();
  const customer = useCart((cart) => cart.customer);
  const [isPicking, setPicking] = useState(false);

  function attach({ id, name }) {
    setPicking(false);
    set({ customer: { id, name } });
  }

  if (customer) {
    const detach = (
      <IconButton
        variant="danger"
        icon="close"
        label={t('register.detachCustomer')}
        onPress={() => set({ customer: null })}
      />
    );
    return <ListRow icon="person" title={customer.name} actions={detach} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="person-add"
        label={t('register.attachCustomer')}
        onPress={() => setPicking(true)}
      />
      {isPicking && <CustomerPicker onPick={attach} onClose={() => setPicking(false)} />}
    </>
  );
}

export default function CustomerSheet({ onClose }) {
  const { t } = useTranslation();
  const { segment, guestCount } = useCart();
  const segments = useMasters((masters) => masters.settings.segments);
  const options = [{ value: null, label: t('common.none') }, ...segments.map((name) => ({ value: name, label: name }))];

  return (
    <Sheet
      title={t('register.customerDetails')}
      icon="person"
      onClose={onClose}
      footer={<Button size="large" label={t('common.done')} onPress={onClose} />}
    >
      {useCan('customers.edit') && <AttachedCustomer />}
      {segments.length > 0 && (
        <Pills
          label={t('register.segment')}
          options={options}
          value={segment}
          onChange={(chosen) => set({ segment: chosen })}
        />
      )}
      <KeyValue variant="strong" label={t('register.guestCount')}>
        <Stepper
          label={t('register.guestCount')}
          value={guestCount}
          min={1}
          max={MOST_GUESTS}
          onChange={(count) => set({ guestCount: count })}
        />
      </KeyValue>
    </Sheet>
  );
}
