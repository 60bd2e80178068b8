import { productFormSchema } from '@pos/domain/productSchemas';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from '../../../components';
import { client, useApiMutation } from '../../../stores';
import { changedFields } from '../../masters/changedFields';

const valuesOf = (product = {}) => ({
  code: product.code ?? null,
  extraCodes: product.codes?.slice(1) ?? [],
  name: product.name ?? '',
  price: product.price ?? null,
  cost: product.cost ?? null,
  deptId: product.deptId ?? null,
  taxRateId: product.taxRateId ?? null,
  attrIds: product.attrIds ?? [],
  purchaseCategoryId: product.purchaseCategoryId ?? null,
});

/**
 * A form that edits `product`, or adds one. `defaults` fills fields in and `extraFields` joins the request.
 * `submit(request, values)` replaces the call to the server.
 */
export function useProductForm({ product, defaults, extraFields, submit, onSaved }) {
  const [base, setBase] = useState(product);
  const [defaultValues] = useState({ ...valuesOf(product), ...defaults });
  const save = useApiMutation(
    (request) => (base ? client.api.patch(`/products/${base.id}`, request) : client.api.post('/products', request)),
    { silent: true },
  );

  /** Shows what someone else changed, keeps what was typed here, and lets the next save through. */
  async function catchUp(typed) {
    const latest = await client.api.get(`/products/${base.id}`);
    if (latest.id !== base.id) return;
    const theirs = omit(changedFields(valuesOf(base), valuesOf(latest)), Object.keys(typed));
    for (const [name, value] of Object.entries(theirs)) form.setFieldValue(name, value);
    setBase(latest);
  }

  async function onSubmit(values) {
    const typed = changedFields(valuesOf(base), values);
    const request = { ...typed, ...extraFields, version: base?.version };
    try {
      const saved = await (submit ? submit(request, values) : save.mutateAsync(request));
      await onSaved?.(saved);
    } catch (error) {
      if (error.code === 'changed_meanwhile') await catchUp(typed);
      throw error;
    }
  }

  const form = useForm({ schema: productFormSchema, defaultValues, onSubmit });
  return form;
}
