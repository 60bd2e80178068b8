import { useState } from 'react';
import { Keypad, useFormValues } from '../../components';

/** Sets the form's price. The first digit replaces a price that was already there, and Enter submits. */
export default function PriceKeypad({ form, compact }) {
  const [digits, setDigits] = useState('');
  const isBlank = useFormValues(form, ({ price }) => price === null);

  function change(typed) {
    setDigits(typed.replace(/^0+(?=\d)/, ''));
    form.setFieldValue('price', typed === '' ? null : Number(typed));
  }

  return <Keypad doubleZero compact={compact} value={isBlank ? '' : digits} onChange={change} onSubmit={form.submit} />;
}
