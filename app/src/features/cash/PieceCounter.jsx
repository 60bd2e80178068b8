import { MOST_PIECES } from '@pos/domain/cashEvents';
import { useTranslation } from 'react-i18next';
import { Column, Money, Row, Stepper, Text } from '../../components';
import { formatYen } from '../../locales';
import { useLayout } from '../../theme';
import { useDenominations } from './queries';

function PieceRow({ value, count, onChange }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const amount = <Money amount={value * count} variant="caption" align={isWide ? 'right' : undefined} grow={isWide} />;
  return (
    <Row gap="xs">
      <Column grow gap="none">
        <Text variant="strong">{formatYen(value)}</Text>
        {!isWide && count > 0 && amount}
      </Column>
      <Stepper
        label={t('cash.pieces', { value: formatYen(value) })}
        value={count}
        max={MOST_PIECES}
        onChange={onChange}
      />
      {isWide && amount}
    </Row>
  );
}

/** A row for each note and coin. `pieces` maps a value in yen to how many there are. */
export default function PieceCounter({ pieces, onChange }) {
  return (
    <Column gap="xs">
      {useDenominations().map((value) => (
        <PieceRow
          key={value}
          value={value}
          count={pieces[value] ?? 0}
          onChange={(count) => onChange({ ...pieces, [value]: count })}
        />
      ))}
    </Column>
  );
}
