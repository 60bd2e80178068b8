import { netPieces, valueOfPieces } from '@pos/domain/cashEvents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Money, Pills, Row, Sheet, StatusBadge, Text } from '../../../components';
import PieceCounter from '../../../features/cash/PieceCounter';
import { useDocuments } from '../../../features/documents';
import { formatYen } from '../../../locales';
import { toast } from '../../../platform';
import { client } from '../../../stores';
import { useLayout } from '../../../theme';

const SIDES = ['received', 'given'];

export default function ChangeSheet({ onClose }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { openDrawer } = useDocuments();
  const [pieces, setPieces] = useState({ received: {}, given: {} });
  const [phoneSide, setPhoneSide] = useState('received');
  const [isSaving, setSaving] = useState(false);
  const net = netPieces(pieces.received, pieces.given);
  const difference = valueOfPieces(net);
  const hasPieces = Object.keys(net).length > 0;

  async function record() {
    setSaving(true);
    try {
      await client.till.makeChange(net);
      toast.success(t('cash.recorded'));
      openDrawer();
      onClose();
    } catch (error) {
      toast.error(error);
      setSaving(false);
    }
  }

  const footer = (
    <>
      <Row justify="space-between">
        {SIDES.map((side) => (
          <Column key={side} gap="none" align={side === 'given' ? 'flex-end' : undefined}>
            <Text variant="caption">{t(`cash.${side}`)}</Text>
            <Money amount={valueOfPieces(pieces[side])} variant="title" />
          </Column>
        ))}
      </Row>
      {difference !== 0 && (
        <StatusBadge
          tone="pending"
          label={t(difference > 0 ? 'cash.giveMore' : 'cash.receiveMore', { amount: formatYen(Math.abs(difference)) })}
        />
      )}
      <Button
        size="large"
        label={t('cash.recordAndOpen')}
        disabled={!hasPieces || difference !== 0}
        loading={isSaving}
        onPress={record}
      />
    </>
  );

  return (
    <Sheet
      title={t('cash.kinds.change')}
      icon="swap-horizontal"
      width={isWide ? 'wide' : 'regular'}
      dirty={hasPieces}
      footer={footer}
      onClose={onClose}
    >
      {!isWide && (
        <Pills
          hideLabel
          label={t('cash.kinds.change')}
          options={SIDES.map((value) => ({ value, label: t(`cash.${value}`) }))}
          value={phoneSide}
          onChange={setPhoneSide}
        />
      )}
      <Row gap="xxl" align="flex-start">
        {(isWide ? SIDES : [phoneSide]).map((side) => (
          <Column key={side} grow gap="xs" role="group" aria-label={t(`cash.${side}`)}>
            {isWide && <Text variant="heading">{t(`cash.${side}`)}</Text>}
            <PieceCounter pieces={pieces[side]} onChange={(counted) => setPieces({ ...pieces, [side]: counted })} />
          </Column>
        ))}
      </Row>
    </Sheet>
  );
}
