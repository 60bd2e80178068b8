import { useTranslation } from 'react-i18next';
import { Column, ListRow, Money, Row, StatusBadge, Text } from '../../../components';
import { formatAgo } from '../../../locales';
import Disagreements, { hasDisagreement } from './Disagreements';

const PROPOSALS_SHOWN = 3;

export default function QueueRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { name, code, registeredAt, storeIds, disagrees } = entry;
  const proposals = entry.proposals.filter(({ replaced }) => !replaced);
  const figures = (
    <Column gap="none" align="flex-end">
      <Money amount={entry.takings} variant="heading" color="success" />
      <Text variant="caption">{t('provisional.units', { count: entry.units })}</Text>
    </Column>
  );

  return (
    <ListRow
      title={name}
      subtitle={code}
      stripe={hasDisagreement(entry) && 'pending'}
      trailing={figures}
      onPress={onPress}
    >
      <Column gap="xs">
        <Row wrap gap="xs">
          <StatusBadge
            icon="time"
            label={`${formatAgo(registeredAt)} · ${t('provisional.stores', { count: storeIds.length })}`}
          />
          <Disagreements entry={entry} />
        </Row>
        {proposals.slice(0, PROPOSALS_SHOWN).map(({ id, storeName, deptName, ratePct, price }) => (
          <Row key={id} gap="md">
            <Text variant="caption" numberOfLines={1} grow>
              {storeName}
            </Text>
            <Text variant="caption" color={disagrees.tax ? 'danger' : undefined}>{`${deptName} ${ratePct}%`}</Text>
            <Money amount={price} variant="label" color={disagrees.price ? 'pending' : 'text'} />
          </Row>
        ))}
        {proposals.length > PROPOSALS_SHOWN && (
          <Text variant="caption">{t('provisional.moreProposals', { count: proposals.length - PROPOSALS_SHOWN })}</Text>
        )}
      </Column>
    </ListRow>
  );
}
