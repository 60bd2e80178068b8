import { useState } from 'react';
import TextField from '../TextField';
import { parseNumber } from './parseNumber';

/** Gives a number, null when empty, or NaN for text that is no number, so that a schema can refuse it. */
export default function NumberField({ value, onChange, yen, decimal, negative, ...rest }) {
  const [typed, setTyped] = useState('');
  const text = Object.is(parseNumber(typed), value ?? null) ? typed : String(value ?? '');
  // A phone's number pads have no minus sign.
  const inputMode = negative ? 'text' : decimal ? 'decimal' : 'numeric';

  function change(next) {
    setTyped(next);
    onChange(parseNumber(next));
  }

  return (
    <TextField
      value={text}
      onChange={change}
      inputMode={inputMode}
      prefix={yen ? '¥' : undefined}
      maxLength={15}
      selectTextOnFocus
      {...rest}
    />
  );
}
