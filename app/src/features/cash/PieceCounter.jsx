import { MOST_PIECES } from '@pos/domain/cashEvents';
import { useTranslation } from 'react-i18next';
import { Column, Money, Row, Stepper, Text } from '../../components';
import { formatYen } from '../../locales';
import { useDenominations } from './queries';

/** A row for each note and coin. `pieces` maps a value in yen to how many there are. */
export default function PieceCounter({ pieces, onChange }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {useDenominations().map((value) => {
        const count = pieces[value] ?? 0;
        return (
          <Row key={value} gap="xs">
            <Text variant="strong" grow>
              {formatYen(value)}
            </Text>
            <Stepper
              label={t('cash.pieces', { value: formatYen(value) })}
              value={count}
              max={MOST_PIECES}
              onChange={(next) => onChange({ ...pieces, [value]: next })}
            />
            <Money amount={value * count} variant="caption" color={count > 0 ? 'text' : 'caption'} align="right" grow />
          </Row>
        );
      })}
    </Column>
  );
}
