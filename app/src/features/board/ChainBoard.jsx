import { attentionCount, sumStores } from '@pos/domain/board';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Column, DataTable, List, Pills, Row, Screen, SearchField, Select, Text } from '../../components';
import { formatTime } from '../../locales';
import { useLayout } from '../../theme';
import { formatRatio } from '../reports/figures';
import SalesTiles from '../reports/SalesTiles';
import StaleNotice from '../reports/StaleNotice';
import AttentionCard from './AttentionCard';
import MonthCard from './MonthCard';
import StoreRow, { AttentionBadge } from './StoreRow';
import styles from './styles';
import { SORTS, useBoardView } from './useBoardView';

const MOST_PILLS = 8;

function ViewChoice(props) {
  const { isWide } = useLayout();
  return props.options.length > MOST_PILLS ? (
    <Select hideLabel {...props} />
  ) : (
    <Pills hideLabel filter={!isWide} {...props} />
  );
}

function StoreTable({ board }) {
  const { t } = useTranslation();
  const figure = (key, width, more) => ({
    key,
    width,
    title: t(`board.sorts.${key}`),
    align: 'right',
    sortable: true,
    ...more,
  });
  const name = ({ title, subtitle }) => (
    <Column grow gap="none">
      <Text variant="strong" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {subtitle}
      </Text>
    </Column>
  );
  const columns = [
    { key: 'title', title: t(board.view === 'areas' ? 'board.area' : 'common.store'), width: 180, render: name },
    figure('total', 130, { money: true }),
    figure('lastYearPct', 136, { render: (row) => formatRatio(row.total, row.lastYear) }),
    figure('budgetPct', 124, { render: (row) => formatRatio(row.total, row.budget) }),
    figure('attention', 124, { render: (row) => <AttentionBadge figures={row} /> }),
  ];
  return (
    <DataTable
      label={t('board.stores')}
      columns={columns}
      rows={board.rows}
      sort={board.sort}
      onSort={board.setSort}
      onRowPress={(row) => row.onPress()}
      stripeOf={(row) => (attentionCount(row) > 0 ? 'pending' : undefined)}
    />
  );
}

/** The tiles follow the chosen area and the search. What needs attention always covers every store in reach. */
export default function ChainBoard({ query }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const board = useBoardView(query.data);
  const totals = sumStores(board.shown);
  const search = <SearchField grow label={t('board.search')} value={board.search} onChange={board.setSearch} />;
  const attention = <AttentionCard totals={query.data.totals} />;
  const top = (
    <>
      <StaleNotice query={query} />
      {board.views && (
        <ViewChoice label={t('board.area')} options={board.views} value={board.view} onChange={board.setView} />
      )}
      <SalesTiles totals={totals} label={t('board.today')} />
      <Text variant="caption">
        {t('board.asOf', {
          stores: t('board.storeCount', { count: totals.storeCount }),
          time: formatTime(query.data.at),
        })}
      </Text>
    </>
  );

  if (isWide) {
    return (
      <Screen title={t('board.title')} width="wide" scroll={false}>
        <View style={styles.panes}>
          <Column grow>
            {top}
            <Row>{search}</Row>
            <StoreTable board={board} />
          </Column>
          <ScrollView tabIndex={0} style={styles.side} contentContainerStyle={styles.sideContent}>
            {attention}
            <MonthCard totals={totals} />
          </ScrollView>
        </View>
      </Screen>
    );
  }

  const header = (
    <>
      {top}
      {attention}
      <MonthCard totals={totals} />
      <Row>
        {search}
        <Select
          hideLabel
          label={t('board.sortBy')}
          options={Object.keys(SORTS).map((value) => ({ value, label: t(`board.sorts.${value}`) }))}
          value={board.sort.key}
          onChange={(key) => board.setSort({ key, descending: true })}
        />
      </Row>
    </>
  );
  return (
    <Screen title={t('board.title')} scroll={false}>
      <List
        header={header}
        items={board.rows}
        renderItem={(row) => <StoreRow figures={row} title={row.title} subtitle={row.subtitle} onPress={row.onPress} />}
      />
    </Screen>
  );
}
