import { ratio } from '@pos/domain/reportFigures';
import { useTranslation } from 'react-i18next';
import { Card, KeyValue, ProgressBar, Text } from '../../components';
import { formatRatio, ratioTone } from '../reports/figures';

export default function MonthCard({ totals: { monthTotal, monthBudget, withoutBudget } }) {
  const { t } = useTranslation();
  const label = t('reports.columns.budgetPct');
  return (
    <Card title={t('board.month')} icon="flag" gap="sm">
      <KeyValue variant="strong" label={t('reports.columns.total')} amount={monthTotal} />
      {monthBudget ? (
        <>
          <KeyValue label={t('board.budgetToDate')} amount={monthBudget} />
          <KeyValue label={label} value={formatRatio(monthTotal, monthBudget)} />
          <ProgressBar label={label} value={ratio(monthTotal, monthBudget)} tone={ratioTone(monthTotal, monthBudget)} />
          {withoutBudget > 0 && <Text variant="caption">{t('board.withoutBudget', { count: withoutBudget })}</Text>}
        </>
      ) : (
        <Text variant="caption">{t('board.setBudget')}</Text>
      )}
    </Card>
  );
}
