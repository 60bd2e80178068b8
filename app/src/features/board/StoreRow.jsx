import { attentionCount } from '@pos/domain/board';
import { ratio } from '@pos/domain/reportFigures';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Money, ProgressBar, StatusBadge, Text } from '../../components';
import { formatRatio, ratioTone } from '../reports/figures';

export function AttentionBadge({ figures }) {
  const { t } = useTranslation();
  const count = attentionCount(figures);
  return count > 0 && <StatusBadge tone="pending" icon="notifications" label={t('board.items', { count })} />;
}

/** A store's or an area's day, on a phone. */
export default function StoreRow({ figures, title, subtitle, onPress }) {
  const { t } = useTranslation();
  const { total, lastYear, budget } = figures;
  const needsAttention = attentionCount(figures) > 0;
  const trailing = (
    <Column gap="none" align="flex-end">
      <Money amount={total} variant="heading" />
      <Text variant="caption">{`${t('reports.columns.lastYearPct')} ${formatRatio(total, lastYear)}`}</Text>
      <Text variant="caption">{`${t('reports.columns.budgetPct')} ${formatRatio(total, budget)}`}</Text>
    </Column>
  );
  return (
    <ListRow
      {...{ title, subtitle, trailing, onPress }}
      stripe={needsAttention ? 'pending' : undefined}
      badges={needsAttention && <AttentionBadge figures={figures} />}
    >
      {Boolean(budget) && (
        <ProgressBar
          label={t('reports.columns.budgetPct')}
          value={ratio(total, budget)}
          tone={ratioTone(total, budget) === 'success' ? 'success' : 'info'}
        />
      )}
    </ListRow>
  );
}
