import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components';
import CustomerFormSheet from './CustomerFormSheet';
import CustomerSearch from './CustomerSearch';

/** A sheet to find a customer, or to register one on the spot. Either way it gives `onPick(customer)`. */
export default function CustomerPicker({ onPick, onClose }) {
  const { t } = useTranslation();
  const [isRegistering, setRegistering] = useState(false);
  const footer = (
    <Button
      variant="secondary"
      icon="person-add"
      label={t('customers.register')}
      onPress={() => setRegistering(true)}
    />
  );
  return (
    <Sheet title={t('customers.choose')} icon="people" scroll={false} footer={footer} onClose={onClose}>
      <CustomerSearch flat autoFocus onPick={onPick} />
      {isRegistering && <CustomerFormSheet onSaved={onPick} onClose={() => setRegistering(false)} />}
    </Sheet>
  );
}
