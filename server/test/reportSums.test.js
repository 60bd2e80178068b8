import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@pos/domain/days';
import { GROUPINGS } from '@pos/domain/reportSchemas';
import { format, getISODay, parseISO, startOfISOWeek } from 'date-fns';
import { groupBy, mapValues, pick, range, sumBy } from 'es-toolkit';
import { foldTotals } from '../src/features/reports/fold.js';
import { startChain } from './support/chain.js';
import { randomTrade, seededRandom } from './support/trading.js';

const FIRST_DATE = '2023-01-15';
const DAYS = 800;
const LEAP_DAY = '2024-02-29';

const keysWith = (survivorOf) => ({
  day: ({ date }) => date,
  week: ({ date }) => format(startOfISOWeek(parseISO(date)), 'yyyy-MM-dd'),
  month: ({ date }) => date.slice(0, 7),
  weekday: ({ date }) => getISODay(parseISO(date)),
  hour: ({ hour }) => hour,
  product: ({ productId, deptId }) => (productId ? (survivorOf[productId] ?? productId) : `dept:${deptId}`),
  department: ({ deptId }) => deptId,
  store: ({ storeId }) => storeId,
});

const LINE_FIGURES = ['total', 'tax', 'qty', 'cost', 'uncosted'];
const ALL_FIGURES = [...LINE_FIGURES, 'transactions', 'guests', 'returns'];
const sumsOf = (lines, names) => Object.fromEntries(names.map((name) => [name, sumBy(lines, (line) => line[name])]));

const linesOf = ({ store, record, hour, lines }) =>
  lines.map((line, index) => ({
    ...line,
    storeId: store.id,
    date: record.bizDate,
    hour,
    cost: line.cost ?? 0,
    uncosted: line.cost === null ? line.total - line.tax : 0,
    transactions: Number(index === 0 && record.kind === 'sale'),
    returns: Number(index === 0 && record.kind === 'return'),
    guests: index === 0 ? (record.guestCount ?? 0) : 0,
  }));

test('every grouping equals sums taken straight from the sales, folded or not', async (t) => {
  const chain = await startChain(t);
  const { admin, home, food, goods, services } = chain;
  const random = seededRandom(20_240_229);
  const stores = [home, await chain.addStore('B', { taxMode: 'exclusive' }), await chain.addStore('C')];
  const products = [{ id: null, name: '部門', price: 333, deptId: goods.id }];
  for (const index of range(60)) {
    const fields = {
      price: 101 + 37 * index,
      deptId: (index % 2 ? food : goods).id,
      ...(index % 3 && { cost: 50 + index }),
    };
    products.push({ ...(await chain.addProduct(fields)), cost: fields.cost });
  }
  const areaManager = await chain.addStaff(['reports.store', 'cost.view'], home, { storeIds: [home.id, stores[1].id] });

  // Dates come in no order, so most sales arrive after their month has been folded.
  const sold = [];
  for (const round of range(14)) {
    const dates = [LEAP_DAY, ...range(round < 2 ? 150 : 12).map(() => addDays(FIRST_DATE, random.below(DAYS)))];
    for (const trade of dates.flatMap((date) => randomTrade(random, stores, products, date))) {
      await trade.store.register.post('/sales', trade.record);
      sold.push(...linesOf(trade));
    }
    if (round < 13) await Promise.all([foldTotals(services), foldTotals(services)]);
  }
  const survivorOf = { [products[1].id]: products[3].id, [products[2].id]: products[3].id };
  await admin.post(`/products/${products[1].id}/merge`, { intoId: products[2].id });
  await admin.post(`/products/${products[2].id}/merge`, { intoId: products[3].id });

  const periods = [
    ['0001-01-01', '9999-12-31'],
    [LEAP_DAY, LEAP_DAY],
    ['2024-02-01', LEAP_DAY],
    ['2023-02-03', '2024-12-29'],
    ...range(6).map(() => [random.below(DAYS), random.below(DAYS)].map((day) => addDays(FIRST_DATE, day)).sort()),
  ];
  const readers = [
    [admin, '', stores],
    [admin, `&storeId=${stores[1].id}`, [stores[1]]],
    [areaManager, '', stores.slice(0, 2)],
  ];
  for (const [from, to] of periods) {
    for (const [reader, filter, covered] of readers) {
      const lines = sold.filter(
        ({ date, storeId }) => date >= from && date <= to && covered.some(({ id }) => id === storeId),
      );
      for (const grouping of GROUPINGS) {
        const path = `/reports?from=${from}&to=${to}&groupBy=${grouping}${filter}`;
        const { rows, totals } = await reader.get(path);
        const names = ['product', 'department'].includes(grouping) ? LINE_FIGURES : ALL_FIGURES;
        const expected = mapValues(groupBy(lines, keysWith(survivorOf)[grouping]), (own) => sumsOf(own, names));
        assert.deepEqual(Object.fromEntries(rows.map((row) => [row.key, pick(row, names)])), { ...expected }, path);
        assert.deepEqual(pick(totals, ALL_FIGURES), sumsOf(lines, ALL_FIGURES), path);
      }
    }
  }
});
