import { termsSchema } from '@pos/domain/emergency';
import { useRef, useState } from 'react';
import { useForm } from '../../components';
import { obtainApproval, standsByPrice } from './checks';

/**
 * The name, price and department of a provisional product. `save(terms, approval)` runs once an odd price has been
 * asked about and any approval given. Terms for which `isRoutine` is true need neither.
 */
export function useTermsForm(initial, save, isRoutine = () => false) {
  const [defaultValues] = useState(initial);
  const acceptedPrice = useRef(initial.price);
  const form = useForm({
    schema: termsSchema,
    defaultValues,
    async onSubmit(terms) {
      if (terms.price !== acceptedPrice.current && !(await standsByPrice(terms)))
        return form.setFieldValue('price', null);
      acceptedPrice.current = terms.price;
      const approval = isRoutine(terms) ? {} : await obtainApproval(terms);
      if (approval) await save(terms, approval);
    },
  });
  return form;
}
