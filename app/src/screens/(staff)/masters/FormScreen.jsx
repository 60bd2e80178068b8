import { FormError, Screen, SubmitButton, useFormDirty, useLeaveGuard } from '../../../components';

/** A screen that is one form, with its button pinned. */
export default function FormScreen({ form, title, summary, children }) {
  useLeaveGuard(useFormDirty(form));
  const footer = (
    <>
      {summary}
      <FormError form={form} />
      <SubmitButton form={form} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
