import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Money, Row, StatusBadge, Text } from '../../../components';
import { formatDateTime } from '../../../locales';

function Proposal({ proposal, disagrees, onUse }) {
  const { t } = useTranslation();
  const { name, price, kind, replaced, storeName, deviceName, employeeName, approverName } = proposal;
  const approval = approverName && t('provisional.approvedBy', { name: approverName });
  const origin = `${formatDateTime(proposal.at)}\n${[deviceName, employeeName, approval].filter(Boolean).join(' · ')}`;
  const badges = (
    <>
      <StatusBadge
        tone={disagrees.tax && !replaced ? 'danger' : 'neutral'}
        icon="albums"
        label={`${proposal.deptName} ${proposal.ratePct}%`}
      />
      {kind !== 'registered' && <StatusBadge tone="info" label={t(`provisional.kinds.${kind}`)} />}
      {replaced && <StatusBadge label={t('provisional.replaced')} />}
    </>
  );
  const color = replaced ? 'caption' : disagrees.price ? 'pending' : 'text';

  return (
    <ListRow
      flat
      title={storeName}
      subtitle={name}
      badges={badges}
      trailing={<Money amount={price} variant="heading" color={color} />}
    >
      <Row>
        <Text variant="caption" grow>
          {origin}
        </Text>
        {onUse && !replaced && (
          <Button variant="secondary" label={t('provisional.use')} onPress={() => onUse(proposal)} />
        )}
      </Row>
    </ListRow>
  );
}

/** What every store entered. Where there is a choice, `onUse(proposal)` copies one into the form. */
export default function Proposals({ entry: { proposals, disagrees }, onUse }) {
  const { t } = useTranslation();
  const hasChoice = proposals.filter(({ replaced }) => !replaced).length > 1;
  return (
    <Card flush icon="storefront" title={t('provisional.proposals')}>
      {proposals.map((proposal) => (
        <Proposal key={proposal.id} proposal={proposal} disagrees={disagrees} onUse={hasChoice ? onUse : null} />
      ))}
    </Card>
  );
}
