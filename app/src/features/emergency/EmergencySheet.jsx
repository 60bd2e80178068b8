import { defaultName, needsPriceCheck } from '@pos/domain/emergency';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Sheet, useFormValues } from '../../components';
import { client, useMasters, useStore } from '../../stores';
import { useLayout } from '../../theme';
import OnFileSheet from './OnFileSheet';
import TermsFields from './TermsFields';
import TermsFooter from './TermsFooter';
import { useTermsForm } from './useTermsForm';

/** Registers an unknown code, and passes the product to `onDone`. `labelPrice` is the price that its label carries. */
export default function EmergencySheet({ code, labelPrice, deptId, selling, onDone }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [existing, setExisting] = useState(null);
  const isIncomplete = useStore(client.copy.store, ({ products }) => !products.complete);
  const departments = useMasters((masters) => masters.departments);
  const nameIn = (id) => defaultName(departments.find((department) => department.id === id).name, code);
  const labelled = labelPrice !== undefined;

  const form = useTermsForm({ name: nameIn(deptId), price: labelPrice ?? null, deptId }, async (terms, approval) => {
    const outcome = await client.emergency.register({ code, ...terms, labelled }, approval);
    if (outcome.product) onDone(outcome.product);
    else setExisting(outcome.existing);
  });
  const isNamed = useFormValues(form, (values) => values.name !== nameIn(values.deptId));

  // While it saves, the product that appears may be this very one.
  useEffect(
    () => client.emergency.watchCode(code, (product) => !form.state.isSubmitting && setExisting(product)),
    [code, form],
  );

  async function acceptExisting() {
    const isUnchecked = selling && !labelled && needsPriceCheck(existing);
    onDone(isUnchecked ? await client.emergency.confirmPrice(existing, existing.price) : existing);
  }

  const close = () => onDone(null);
  if (existing)
    return <OnFileSheet product={existing} {...{ labelPrice, selling }} onAccept={acceptExisting} onClose={close} />;

  const label = t(selling ? 'emergency.registerAndAdd' : 'emergency.register');
  return (
    <Sheet
      title={t('emergency.title')}
      icon="flash"
      width={isWide && !labelled ? 'wide' : 'regular'}
      dirty={isNamed}
      onClose={close}
      footer={<TermsFooter form={form} icon={selling ? 'cart' : 'checkmark'} label={label} />}
    >
      {isIncomplete && <Banner tone="pending" icon="cloud-download" message={t('emergency.incomplete')} />}
      {labelled && <Banner icon="pricetag" message={t('emergency.labelled')} />}
      <TermsFields form={form} code={code} isPriceFixed={labelled} />
    </Sheet>
  );
}
