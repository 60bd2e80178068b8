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
  return (
    <Row wrap justify="space-between">
      <Figure label={t('cash.expected')} amount={expected} />
      <Figure label={t('cash.counted')} amount={counted} />
      <Figure
        label={t('cash.variance')}
        amount={counted - expected}
        signed
        color={counted === expected ? 'success' : 'danger'}
      />
    </Row>
  );
}
