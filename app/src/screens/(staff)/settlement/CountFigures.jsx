import { useTranslation } from 'react-i18next';
import { Column, Money, Row, Text } from '../../../components';

function Figure({ label, ...money }) {
  return (
    <Column gap="none" role="group" aria-label={label}>
      <Text variant="caption">{label}</Text>
      <Money variant="heading" {...money} />
    </Column>
  );
}

export default function CountFigures({ expected, counted }) {
  const { t } = useTranslation();
  // Before anything is counted, the whole drawer would read as missing.
  const variance = counted > 0 ? counted - expected : null;
  return (
    <Row wrap justify="space-between">
      <Figure label={t('cash.expected')} amount={expected} />
      <Figure label={t('cash.counted')} amount={counted} />
      <Figure label={t('cash.variance')} amount={variance} signed color={variance ? 'danger' : 'success'} />
    </Row>
  );
}
