import { revalidateLogic, useStore, useForm as useTanstackForm } from '@tanstack/react-form';
import { useState } from 'react';
import { createStore } from 'zustand';
import { errorText, issueText } from '../../../locales';

/** A path in the form's own spelling: lines[0].qty. */
const fieldName = (path) => path.join('.').replace(/\.(\d+)(?=\.|$)/g, '[$1]');

function problemsIn(schema, values) {
  const { error } = schema.safeParse(values, { error: () => '', reportInput: true });
  // Reversed, so that a field's first problem is the one kept.
  return (
    error && Object.fromEntries([...error.issues].reverse().map((issue) => [fieldName(issue.path), issueText(issue)]))
  );
}

/**
 * A TanStack form checked by a zod schema. `onSubmit` gets the parsed values. If it throws, the text is kept
 * and the error shows beside the field that it names, or else in FormError.
 */
export function useForm({ schema, defaultValues, onSubmit }) {
  const [problems] = useState(() => createStore(() => ({})));
  const report = (found) => problems.setState(found ?? {}, true);

  const form = useTanstackForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const found = problemsIn(schema, value);
        report(found);
        return found;
      },
    },
    async onSubmit({ value }) {
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        report({ [fieldName(error.field?.split('.') ?? [])]: errorText(error) });
      }
    },
  });

  return Object.assign(form, {
    problems,
    submit: () => form.state.isSubmitting || form.handleSubmit(),
  });
}

/** Re-renders with the form's values, or with what `select` picks from them. */
export const useFormValues = (form, select = (values) => values) =>
  useStore(form.store, (state) => select(state.values));

export const useFormDirty = (form) => useStore(form.store, (state) => !state.isDefaultValue);
