import { useTranslation } from 'react-i18next';
import { Card, Divider, KeyValue } from '../../../components';

export default function Takings({ summary: { sales, returns, net, float, payIn, payOut } }) {
  const { t } = useTranslation();
  return (
    <Card title={t('cash.takings')} icon="stats-chart" gap="sm">
      <KeyValue label={t('cash.sales', { number: sales.count })} amount={sales.total} />
      <KeyValue label={t('cash.returns', { number: returns.count })} amount={-returns.total} />
      <KeyValue label={t('cash.netSales')} amount={net.total} variant="heading" />
      <KeyValue label={t('cash.netCard')} amount={sales.card - returns.card} />
      <Divider />
      <KeyValue label={t('cash.kinds.float')} amount={float} />
      <KeyValue label={t('cash.cashSales')} amount={sales.cash} />
      <KeyValue label={t('cash.cashRefunds')} amount={-returns.cash} />
      <KeyValue label={t('cash.kinds.payIn')} amount={payIn} />
      <KeyValue label={t('cash.kinds.payOut')} amount={-payOut} />
    </Card>
  );
}
