// Runs through `services.read`, on the result of `reachOf`.
import { attentionCount, isSilent, sumAreas, sumStores } from '@pos/domain/board';
import { toInstant } from '@pos/domain/days';
import { figuresOf, noSums, totalOf } from '@pos/domain/reportFigures';
import { lastYearOf, monthOf } from '@pos/domain/reportPeriods';
import { budgetFor } from '@pos/domain/reports';
import { groupBy, uniq } from 'es-toolkit';
import { withinStores } from '../../access/actor.js';
import { readBudgets } from '../reports/budgets.js';
import { readTotals } from '../reports/totals.js';
import { readConcerns } from './concerns.js';
import { readRegisters } from './registers.js';

function periodsOf(date) {
  const today = { from: date, to: date };
  return [today, lastYearOf(today), { from: `${monthOf(date)}-01`, to: date }];
}

/** Gives the function from a store to its figures. Stores differ in their business day, but only by a day or two. */
async function readSales(db, { scope, stores }) {
  const dates = uniq(stores.map((store) => store.date)).sort();
  const readings = dates.flatMap(periodsOf).map((period) => ({ dimension: 'store', period }));
  const found = await readTotals(db, scope, readings);
  const budgetRows = await readBudgets(db, scope.storeIds, { from: dates[0], to: dates.at(-1) });
  const budgets = groupBy(budgetRows, (budget) => budget.storeId);
  const byDate = new Map(dates.map((date) => [date, { periods: periodsOf(date), sums: found.splice(0, 3) }]));
  return ({ id, date }) => {
    const { periods, sums } = byDate.get(date);
    const [today, lastYear, month] = sums.map((byStore) => byStore.get(id));
    const { total, net, transactions, guests } = figuresOf(today ?? noSums('store'), false);
    const [budget, , monthBudget] = periods.map((period) => budgetFor(budgets[id] ?? [], period));
    return {
      total,
      net,
      transactions,
      guests,
      lastYear: totalOf(lastYear),
      budget,
      monthTotal: totalOf(month),
      monthBudget,
    };
  };
}

async function attentionByStore(db, reach, registers) {
  const open = db
    .selectFrom('alerts')
    .select(['storeId', 'kind', db.fn.countAll().as('count')])
    .where('clearedAt', 'is', null)
    .groupBy(['storeId', 'kind']);
  const counts = new Map(reach.stores.map(({ id }) => [id, {}]));
  const alerts = await withinStores(open, reach.scope.storeIds).execute();
  for (const { storeId, kind, count = 1 } of [...alerts, ...(await readConcerns(db, reach, registers))]) {
    const own = counts.get(storeId) ?? {};
    own[kind] = (own[kind] ?? 0) + count;
  }
  return counts;
}

const presentRegister = (register, nowMs) => ({
  ...register,
  isSilent: isSilent(register, nowMs),
  lastSeenAt: toInstant(register.lastSeenAt),
});

/** A closed store is listed only while it has sales today or an open alert. One store comes with its registers. */
export async function boardJson(db, reach) {
  const registers = await readRegisters(db, reach);
  const salesOf = await readSales(db, reach);
  const attention = await attentionByStore(db, reach, registers);
  const isOneStore = reach.stores.length === 1;
  const stores = reach.stores
    .map((store) => Object.assign(salesOf(store), store, { attention: attention.get(store.id) }))
    .filter((store) => isOneStore || store.open || store.total !== 0 || attentionCount(store) > 0);
  return JSON.stringify({
    at: toInstant(reach.nowMs),
    totals: sumStores(stores),
    areas: sumAreas(stores),
    stores,
    ...(isOneStore && { registers: registers.map((register) => presentRegister(register, reach.nowMs)) }),
  });
}
