import { isByLine, marginRatio, perCustomer, ratio } from '@pos/domain/reportFigures';
import { hasBudgets } from '@pos/domain/reportSheets';
import { formatShare } from '../../../features/reports/figures';
import { formatNumber, formatYen } from '../../../locales';

const yen = (key, valueOf = (row) => row[key]) => ({ key, valueOf, format: formatYen, width: 140 });
const count = (key) => ({ key, valueOf: (row) => row[key], format: formatNumber, width: 104 });
const share = (key, valueOf) => ({ key, valueOf, format: formatShare, width: 128 });

/** The table's figures as `{key, valueOf(row), format(value), width}`, with the `lead` group next to the sales. */
export function figureColumns({ groupBy, lead, totals }) {
  const groups = {
    abc: isByLine(groupBy) && [share('share', (row) => ratio(row.total, totals.total))],
    counts: isByLine(groupBy)
      ? [count('qty')]
      : [count('guests'), count('transactions'), yen('perCustomer', perCustomer)],
    lastYear: [
      share('lastYearPct', (row) => ratio(row.total, row.lastYear)),
      yen('lastYear', (row) => row.lastYear || null),
    ],
    budget: hasBudgets(groupBy) && [share('budgetPct', (row) => ratio(row.total, row.budget)), yen('budget')],
    margin: 'margin' in totals && [yen('margin'), share('marginPct', marginRatio)],
    tax: [yen('net'), yen('tax')],
  };
  const { [lead]: leading, ...others } = groups;
  return [yen('total'), ...[leading, ...Object.values(others)].flatMap((group) => group || [])];
}
