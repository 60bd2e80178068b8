import { LIMITS } from '@pos/domain/limits';
import { useState } from 'react';

/** The cash handed over. Denomination keys add up, and typing after them starts afresh. */
export function useTendered() {
  const [{ amount, digits }, setEntry] = useState({ amount: 0, digits: '' });
  return {
    amount,
    digits,
    type: (typed) => setEntry({ amount: Number(typed), digits: typed }),
    set: (exact) => setEntry({ amount: exact, digits: '' }),
    add: (value) => setEntry((entry) => ({ amount: Math.min(entry.amount + value, LIMITS.yen), digits: '' })),
  };
}
