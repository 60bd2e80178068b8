import { useTranslation } from 'react-i18next';
import { Divider, FormField, FormSheet, Toggle } from '../../../components';
import { useMasterForm } from '../../../features/masters/useMasterForm';
import { toast } from '../../../platform';
import { wordingOf } from './wording';

/** On while the master is in use, whether its field says `retired`, `open` or `active`. */
function InUse({ inUse, value, onChange, ...toggle }) {
  return <Toggle value={value === inUse} onChange={(isOn) => onChange(isOn === inUse)} {...toggle} />;
}

export default function MasterSheet({ description, context, icon, master, onSaved, onClose }) {
  const { kind, retirement, Fields } = description;
  const { t } = useTranslation();
  const words = wordingOf(kind);
  const form = useMasterForm({
    kind,
    master,
    ...description.form(context, master),
    onSaved(saved) {
      toast.success(t('common.saved'));
      onSaved(saved);
    },
  });
  const isBuiltIn = Boolean(master?.key);

  return (
    <FormSheet form={form} title={words(master ? 'edit' : 'add')} icon={icon} onClose={onClose}>
      <Fields form={form} master={master} context={context} />
      {master && !isBuiltIn && (
        <>
          <Divider />
          <FormField form={form} as={InUse} label={words('inUse')} hint={words('inUseHint')} {...retirement} />
        </>
      )}
    </FormSheet>
  );
}
