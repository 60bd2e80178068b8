import { marginRatio } from '@pos/domain/reportFigures';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Grid, Text, TotalTile } from '../../../components';
import { formatRatio, formatShare } from '../../../features/reports/figures';
import SalesBars from '../../../features/reports/SalesBars';
import SalesTiles from '../../../features/reports/SalesTiles';
import { formatNumber, formatYen } from '../../../locales';
import { barLabel, isRanked } from './labels';
import ReportTable from './ReportTable';

const RANKED_BARS = 10;
const MOST_BARS = 92;

function AbcTiles({ rows, totals }) {
  const { t } = useTranslation();
  return (
    <Grid columns={3} gap="sm">
      {Object.entries({ A: 'success', B: 'info', C: 'neutral' }).map(([abc, tone]) => {
        const own = rows.filter((row) => row.abc === abc);
        return (
          <TotalTile
            key={abc}
            tone={tone}
            label={t('reports.abcClass', { abc })}
            value={formatNumber(own.length)}
            caption={t('reports.ofSales', {
              share: formatRatio(
                sumBy(own, (row) => row.total),
                totals.total,
              ),
            })}
          />
        );
      })}
    </Grid>
  );
}

function Notes({ totals }) {
  const { t } = useTranslation();
  const notes = [
    totals.returns > 0 && t('reports.returnsNote', { count: totals.returns, amount: formatYen(totals.refunded) }),
    'margin' in totals &&
      t('reports.marginNote', { amount: formatYen(totals.margin), share: formatShare(marginRatio(totals)) }),
    Boolean(totals.uncosted) && t('reports.uncostedNote', { amount: formatYen(totals.uncosted) }),
  ].filter(Boolean);
  return notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>;
}

export default function ReportBody({ report: { rows, totals }, groupBy, lead }) {
  const { t } = useTranslation();
  const ranked = isRanked(groupBy);
  const drawn = ranked ? rows.slice(0, RANKED_BARS) : rows.slice(-MOST_BARS);
  const extent = t(ranked ? 'reports.top' : 'reports.latest', { number: drawn.length });
  const title = t('reports.chart', { grouping: t(`reports.groupings.${groupBy}`) });
  const isEmpty = totals.transactions + totals.returns === 0 && !totals.lastYear;
  return (
    <>
      <SalesTiles totals={totals} label={t('reports.columns.total')} />
      {isEmpty ? (
        <EmptyState icon="bar-chart-outline" message={t('reports.empty')} />
      ) : (
        <>
          <Notes totals={totals} />
          {lead === 'abc' && <AbcTiles rows={rows} totals={totals} />}
          <Card title={title} icon="bar-chart" trailing={drawn.length < rows.length ? extent : undefined}>
            <SalesBars
              label={title}
              ranked={ranked}
              against={lead === 'budget' ? 'budget' : 'lastYear'}
              bars={drawn.map((row) => ({ ...row, label: barLabel(groupBy, row) }))}
            />
          </Card>
          <ReportTable rows={rows} totals={totals} groupBy={groupBy} lead={lead} />
        </>
      )}
    </>
  );
}
