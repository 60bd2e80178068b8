import { attentionCount, sumAreas } from '@pos/domain/board';
import { ratio } from '@pos/domain/reportFigures';
import { searchText } from '@pos/domain/searchText';
import { orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

export const SORTS = {
  total: (row) => row.total,
  lastYearPct: (row) => ratio(row.total, row.lastYear) ?? -Infinity,
  budgetPct: (row) => ratio(row.total, row.budget) ?? -Infinity,
  attention: attentionCount,
};

const matches = (store, wanted) => searchText(`${store.code}|${store.name}|${store.area}`).includes(wanted);

/** The board's rows: stores or areas, searched and sorted. An area opens into its stores, and a store into its day. */
export function useBoardView({ stores, areas }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState({ key: 'total', descending: true });
  const [view, setView] = useState('stores');

  const areaName = (area) => area || t('board.noArea');
  const areaViews = areas.map(({ area }) => ({ value: `area:${area}`, label: areaName(area) }));
  const views = [
    { value: 'stores', label: t('common.allStores') },
    { value: 'areas', label: t('board.byArea') },
    ...orderBy(areaViews, ['value'], ['asc']),
  ];

  const shown = useMemo(() => {
    const wanted = searchText(search);
    const inView = stores.filter((store) => !view.startsWith('area:') || view === `area:${store.area}`);
    return wanted ? inView.filter((store) => matches(store, wanted)) : inView;
  }, [stores, view, search]);

  const asStore = (store) => ({
    ...store,
    title: store.name,
    subtitle: [store.code, store.area, !store.open && t('board.closed')].filter(Boolean).join(' · '),
    onPress: () => router.push(`/board/${store.id}`),
  });
  const asArea = (area) => ({
    ...area,
    id: `area:${area.area}`,
    title: areaName(area.area),
    subtitle: t('board.storeCount', { count: area.storeCount }),
    onPress: () => setView(`area:${area.area}`),
  });
  const rows = view === 'areas' ? sumAreas(shown).map(asArea) : shown.map(asStore);
  return {
    search,
    setSearch,
    sort,
    setSort,
    view,
    setView,
    views: areas.length > 1 ? views : null,
    shown,
    rows: orderBy(rows, [SORTS[sort.key]], [sort.descending ? 'desc' : 'asc']),
  };
}
