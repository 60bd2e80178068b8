import { useState } from 'react';
import { useForm } from '../../components';
import { client, useApiMutation } from '../../stores';
import { changedFields } from './changedFields';

/** A form that edits `master`, or without one posts `blank`'s fields to `createPath`. */
export function useMasterForm({ kind, schema, blank, master, createPath = `/masters/${kind}`, onSaved }) {
  const [defaultValues] = useState({ ...blank, ...master });
  const save = useApiMutation(
    (values) =>
      master
        ? client.api.patch(`/masters/${kind}/${master.id}`, changedFields(defaultValues, values))
        : client.api.post(createPath, values),
    { silent: true },
  );
  return useForm({ schema, defaultValues, onSubmit: async (values) => onSaved(await save.mutateAsync(values)) });
}
