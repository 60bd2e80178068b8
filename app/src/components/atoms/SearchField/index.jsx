import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import TextField from '../TextField';

export default function SearchField({ label, value, onChange, ...rest }) {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  const clear = value ? (
    <IconButton icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
  ) : null;
  return (
    <TextField
      hideLabel
      icon="search"
      enterKeyHint="search"
      label={name}
      placeholder={name}
      value={value}
      onChange={onChange}
      trailing={clear}
      {...rest}
    />
  );
}
