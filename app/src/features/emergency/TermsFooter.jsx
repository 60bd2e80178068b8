import { Banner, SubmitButton } from '../../components';
import { useStore } from '../../stores';

/** The one button, under any failure to save. A field's own error shows beside that field. */
export default function TermsFooter({ form, ...button }) {
  const failure = useStore(form.problems, (problems) => problems['']);
  return (
    <>
      {Boolean(failure) && <Banner tone="danger" message={failure} />}
      <SubmitButton form={form} {...button} />
    </>
  );
}
