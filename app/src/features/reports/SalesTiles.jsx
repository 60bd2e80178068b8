import { perCustomer } from '@pos/domain/reportFigures';
import { useTranslation } from 'react-i18next';
import { Grid, TotalTile } from '../../components';
import { formatNumber, formatYen } from '../../locales';
import { formatRatio, ratioTone } from './figures';

/** Sales, customers, last year and budget: the four figures that head a report and the board. */
export default function SalesTiles({ totals, label }) {
  const { t } = useTranslation();
  const { total, net, guests, transactions, lastYear, budget } = totals;
  return (
    <Grid fill minWidth={140} gap="sm">
      <TotalTile
        icon="cash-outline"
        label={label}
        amount={total}
        caption={t('reports.netIs', { amount: formatYen(net) })}
      />
      <TotalTile
        icon="people-outline"
        label={t('reports.columns.guests')}
        value={formatNumber(guests)}
        caption={t('reports.guestsCaption', {
          number: formatNumber(transactions),
          amount: formatYen(perCustomer(totals)),
        })}
      />
      <TotalTile
        icon="calendar-outline"
        tone={ratioTone(total, lastYear)}
        label={t('reports.columns.lastYearPct')}
        value={formatRatio(total, lastYear)}
        caption={lastYear ? t('reports.lastYearIs', { amount: formatYen(lastYear) }) : t('reports.noLastYear')}
      />
      <TotalTile
        icon="flag-outline"
        tone={ratioTone(total, budget)}
        label={t('reports.columns.budgetPct')}
        value={formatRatio(total, budget)}
        caption={budget ? t('reports.budgetIs', { amount: formatYen(budget) }) : t('reports.noBudget')}
      />
    </Grid>
  );
}
