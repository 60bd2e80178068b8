import { useTranslation } from 'react-i18next';
import { Column, ListRow, Money, Text } from '../../components';
import { formatDateTime } from '../../locales';
import { useMasters } from '../../stores';
import { useLayout } from '../../theme';
import SaleBadges from './SaleBadges';

export default function SaleRow({ record, onPress }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { kind, receiptNo, at, storeId, employeeName, total, tenders } = record;
  const storeName = useMasters(({ stores }) => stores.length > 1 && stores.find(({ id }) => id === storeId)?.name);
  const who = [storeName, employeeName].filter(Boolean).join(' · ');
  const amount = (
    <Column gap="none" align="flex-end">
      <Money
        variant="heading"
        color={kind === 'return' ? 'danger' : 'text'}
        amount={kind === 'return' ? -total : total}
      />
      <Text variant="caption">{[...new Set(tenders.map(({ type }) => t(`pay.${type}`)))].join(' · ')}</Text>
    </Column>
  );
  return (
    <ListRow
      title={receiptNo}
      subtitle={[formatDateTime(at), who].join(isWide ? ' · ' : '\n')}
      badges={<SaleBadges record={record} />}
      trailing={amount}
      onPress={onPress}
    />
  );
}
