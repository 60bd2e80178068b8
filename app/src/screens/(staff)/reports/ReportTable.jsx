import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, DataTable, IconButton, Row, StatusBadge, Text } from '../../../components';
import { formatNumber } from '../../../locales';
import { useLayout } from '../../../theme';
import { figureColumns } from './columns';
import { isRanked, rowLabel } from './labels';

const ROWS_PER_PAGE = 50;
const ABC_TONES = { A: 'success', B: 'info', C: 'neutral' };

const ABC_COLUMN = {
  key: 'abc',
  title: 'ABC',
  width: 72,
  render: ({ abc }) => <StatusBadge label={abc} tone={ABC_TONES[abc]} icon="podium" />,
};

function sortRows(rows, figures, sort) {
  const figure = figures.find(({ key }) => key === sort?.key);
  return figure ? orderBy(rows, [(row) => figure.valueOf(row) ?? -Infinity], [sort.descending ? 'desc' : 'asc']) : rows;
}

/** Draws a page at a time, so that 100,000 products cost no more than 50. */
export default function ReportTable({ rows, totals, groupBy, lead }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [{ sort, start }, setView] = useState({ sort: null, start: 0 });
  const figures = useMemo(() => figureColumns({ groupBy, lead, totals }), [groupBy, lead, totals]);
  const sorted = useMemo(() => sortRows(rows, figures, sort), [rows, figures, sort]);
  const cellsOf = (row) => Object.fromEntries(figures.map(({ key, valueOf, format }) => [key, format(valueOf(row))]));
  const page = sorted.slice(start, start + ROWS_PER_PAGE);
  const turn = (pages) => setView({ sort, start: start + pages * ROWS_PER_PAGE });

  const nameColumn = {
    key: 'label',
    title: t(`reports.groupings.${groupBy}`),
    width: isRanked(groupBy) && isWide ? 240 : 150,
    render: ({ label, code }) => (
      <Column grow gap="none">
        <Text numberOfLines={2}>{label}</Text>
        {Boolean(code) && isWide && <Text variant="caption">{code}</Text>}
      </Column>
    ),
  };
  const columns = [
    nameColumn,
    ...(groupBy === 'product' ? [ABC_COLUMN] : []),
    ...figures.map(({ key, width }) => ({
      key,
      width,
      title: t(`reports.columns.${key}`),
      align: 'right',
      sortable: true,
    })),
  ];

  return (
    <>
      {rows.length > ROWS_PER_PAGE && (
        <Row justify="flex-end">
          <Text variant="caption">
            {t('reports.page', {
              first: formatNumber(start + 1),
              last: formatNumber(start + page.length),
              all: formatNumber(rows.length),
            })}
          </Text>
          <IconButton
            variant="soft"
            icon="chevron-back"
            label={t('reports.previousPage')}
            disabled={start === 0}
            onPress={() => turn(-1)}
          />
          <IconButton
            variant="soft"
            icon="chevron-forward"
            label={t('reports.nextPage')}
            disabled={start + page.length >= rows.length}
            onPress={() => turn(1)}
          />
        </Row>
      )}
      <DataTable
        inline
        label={t('reports.table')}
        columns={columns}
        rows={page.map((row) => ({ ...cellsOf(row), label: rowLabel(groupBy, row), code: row.code, abc: row.abc }))}
        totals={{ ...cellsOf(totals), label: t('common.total') }}
        sort={sort}
        onSort={(next) => setView({ sort: next, start: 0 })}
      />
    </>
  );
}
