import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components';

export default function ProvisionalBadge() {
  const { t } = useTranslation();
  return <StatusBadge tone="pending" icon="flash" label={t('emergency.badge')} />;
}
