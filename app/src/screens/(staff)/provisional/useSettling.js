import { TERMS } from '@pos/domain/emergency';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showDialog, useFormDirty, useLeaveGuard } from '../../../components';
import { useProductForm } from '../../../features/products/ProductForm';
import { toast } from '../../../platform';
import { client, useApiMutation } from '../../../stores';
import MergeSheet from './MergeSheet';
import { openNextAfter } from './run';

/** The three ways to settle an entry. Each names the version that was on screen, and each leads to the next entry. */
export function useSettling(entry, product) {
  const { t } = useTranslation();
  const { id, name, version } = entry;
  const [isLeaving, setLeaving] = useState(false);

  const form = useProductForm({
    product,
    extraFields: { status: 'active' },
    onSaved(saved) {
      toast.success(t('provisional.completed', { name: saved.name }));
      return moveOn();
    },
  });
  const allowLeaving = useLeaveGuard(useFormDirty(form));
  const retirement = useApiMutation(() => client.api.patch(`/products/${id}`, { status: 'retired', version }), {
    success: t('provisional.retired', { name }),
    onSuccess: moveOn,
  });

  function moveOn() {
    setLeaving(true);
    allowLeaving();
    return openNextAfter(id);
  }

  return {
    form,
    isLeaving,
    moveOn,
    adopt: (proposal) => TERMS.forEach((term) => form.setFieldValue(term, proposal[term])),

    async mergeInto(target) {
      if (await showDialog(MergeSheet, { id, intoId: target.id })) await moveOn();
    },

    async retire() {
      const question = { title: t('provisional.retireTitle', { name }), message: t('provisional.retireMessage') };
      if (await confirm({ ...question, confirmLabel: t('provisional.retire'), danger: true })) retirement.mutate();
    },
  };
}
