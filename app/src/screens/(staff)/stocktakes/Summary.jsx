import { useTranslation } from 'react-i18next';
import { ListRow, StatusBadge } from '../../../components';
import { useStoreName } from '../../../features/stock';
import { formatDateTime } from '../../../locales';
import { useSession } from '../../../stores';

const STATUSES = {
  open: { tone: 'info', icon: 'barcode' },
  confirmed: { tone: 'success' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export default function Summary({ stocktake: { name, storeId, status, at }, onPress }) {
  const { t } = useTranslation();
  const nameOf = useStoreName();
  const { isChain } = useSession();
  return (
    <ListRow
      icon="clipboard"
      title={name || t('stocktake.title')}
      subtitle={[isChain && nameOf(storeId), formatDateTime(at)].filter(Boolean).join(' · ')}
      badges={<StatusBadge {...STATUSES[status]} label={t(`stocktake.statuses.${status}`)} />}
      onPress={onPress}
    />
  );
}
