import { haveSameTerms, storeTerms } from '@pos/domain/emergency';
import { useTranslation } from 'react-i18next';
import { Sheet, Text, useFormDirty } from '../../components';
import { toast } from '../../platform';
import { client } from '../../stores';
import { useLayout } from '../../theme';
import TermsFields from './TermsFields';
import TermsFooter from './TermsFooter';
import { useTermsForm } from './useTermsForm';

export default function CorrectionSheet({ product, onDone }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isUnchanged = (terms) => haveSameTerms(terms, storeTerms(product));

  async function save(terms, approval) {
    if (isUnchanged(terms)) return onDone(product);
    const corrected = await client.emergency.correct(product, terms, approval);
    onDone(corrected);
    toast.success(t(corrected.status === 'provisional' ? 'emergency.corrected' : 'emergency.settledMeanwhile'));
  }

  const form = useTermsForm(storeTerms(product), save, isUnchanged);
  return (
    <Sheet
      title={t('emergency.correct')}
      icon="create"
      width={isWide ? 'wide' : 'regular'}
      dirty={useFormDirty(form)}
      onClose={() => onDone(null)}
      footer={<TermsFooter form={form} label={t('emergency.saveCorrection')} />}
    >
      <TermsFields form={form} code={product.code} />
      <Text variant="caption">{t('emergency.correctionNote')}</Text>
    </Sheet>
  );
}
