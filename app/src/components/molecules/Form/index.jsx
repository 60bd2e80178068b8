import { useField, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useStore as useProblems } from 'zustand';
import Button from '../../atoms/Button';
import TextField from '../../atoms/TextField';
import Banner from '../Banner';
import Sheet from '../Sheet';
import { useFormDirty } from './useForm';

const belongsTo = (name, problem) =>
  problem === name || problem.startsWith(`${name}[`) || problem.startsWith(`${name}.`);

/** Binds any control that takes `value`, `onChange` and `error`. Enter in a text control submits the form. */
export function FormField({ form, name, as: Control = TextField, onChange, ...rest }) {
  const field = useField({ form, name });
  const error = useProblems(
    form.problems,
    (problems) => Object.entries(problems).find(([key]) => belongsTo(name, key))?.[1],
  );

  function change(value) {
    field.handleChange(value);
    onChange?.(value);
  }

  return <Control value={field.state.value} onChange={change} onSubmit={form.submit} error={error} {...rest} />;
}

/** The error that belongs to no field on screen, or else a pointer to those that do. */
export function FormError({ form }) {
  const { t } = useTranslation();
  const problems = Object.entries(useProblems(form.problems));
  if (problems.length === 0) return null;
  const shown = Object.keys(form.fieldInfo).filter((name) => form.fieldInfo[name].instance);
  const unplaced = problems.find(([key]) => !shown.some((name) => belongsTo(name, key)));
  return <Banner tone="danger" message={unplaced?.[1] ?? t('validation.checkFields')} />;
}

export function SubmitButton({ form, label, ...rest }) {
  const { t } = useTranslation();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <Button size="large" label={label ?? t('common.save')} loading={isSubmitting} onPress={form.submit} {...rest} />
  );
}

/** A sheet of fields, with the form's error and its button pinned below. It asks before it drops typed text. */
export function FormSheet({ form, submitLabel, footer, ...sheet }) {
  const pinned = (
    <>
      <FormError form={form} />
      <SubmitButton form={form} label={submitLabel} />
      {footer}
    </>
  );
  return <Sheet dirty={useFormDirty(form)} footer={pinned} {...sheet} />;
}
