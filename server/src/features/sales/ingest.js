import { LIMITS } from '@pos/domain/limits';
import { insertRows } from '../../database/bulk.js';
import { groupCommit } from '../../database/groupCommit.js';
import { isPostgres } from '../../database/open.js';
import { clearAlert, raiseAlerts } from '../alerts/raise.js';
import { noteProvisionalSales } from '../emergency/provisionalSales.js';
import { storeTopics } from '../live/topics.js';
import { appendTotals } from '../reports/append.js';
import { applyMoves } from '../stock/moves.js';
import { saveRegisterStates } from '../sync/presence.js';
import { alertsOf, refusalAlertId } from './alerts.js';
import { registerStatesOf, reportFactOf, signedLines, stockMovesOf } from './effects.js';
import { judge } from './judge.js';
import { openLedger } from './ledger.js';
import { screenRecords } from './screen.js';

const STATE_MERGES = {
  recordCount: 'add',
  lastNumber: 'greatest',
  lastSaleDate: 'greatest',
  lastSettledDate: 'greatest',
};

const mayHaveBeenRefused = ({ record }) => record.approvedBy || record.kind === 'return';

const recordRow = ({ record, enrolment, atMs, flags, derived, original }) => ({
  id: record.id,
  storeId: enrolment.storeId,
  deviceId: enrolment.deviceId,
  kind: record.kind,
  receiptNo: record.receiptNo,
  employeeId: record.employeeId,
  customerId: (original?.record ?? record).customerId ?? null,
  originalSaleId: record.originalSaleId ?? null,
  bizDate: record.bizDate,
  at: atMs,
  total: record.total ?? 0,
  flags: JSON.stringify(flags),
  body: JSON.stringify(record),
  derived: JSON.stringify(derived),
});

/** Stores a group of arrivals, with their stock moves and report totals, in the one transaction. */
async function storeArrivals(trx, { directory, now }, arrivals) {
  const nowMs = now();
  const ledger = await openLedger(trx, arrivals);
  const outcomes = arrivals.map((arrival) => ({ ...arrival, ...judge(arrival, ledger) }));
  const accepted = outcomes.filter(({ status }) => status === 201);
  const trades = accepted.filter(({ record }) => record.tenders);
  for (const outcome of accepted) outcome.atMs = Date.parse(outcome.record.at);
  for (const trade of trades) trade.lines = signedLines(trade, ledger.products);
  const moves = trades.flatMap(stockMovesOf);

  await insertRows(trx, 'records', accepted.map(recordRow));
  await applyMoves(trx, ledger.locks, moves, nowMs);
  await noteProvisionalSales(trx, trades, ledger.products);
  await appendTotals(
    trx,
    ledger.locks,
    trades.map((trade) => reportFactOf(trade, directory)),
  );
  await saveRegisterStates(trx, registerStatesOf(accepted, nowMs), STATE_MERGES);
  await raiseAlerts(
    trx,
    outcomes.flatMap((outcome) => alertsOf(outcome, nowMs)),
  );
  for (const { input, enrolment, record } of accepted.filter(mayHaveBeenRefused)) {
    await clearAlert(trx, { storeId: enrolment.storeId, id: refusalAlertId(input) }, nowMs, record.approvedBy ?? null);
  }
  return {
    outcomes,
    topics: storeTopics(
      [...ledger.locks.keys()],
      moves.map((move) => move.productId),
    ),
  };
}

const resultOf = ({ input, status, flags, refusal }) => ({
  id: typeof input?.id === 'string' ? input.id : null,
  status,
  ...(flags?.length > 0 && { flags }),
  ...(refusal && { error: refusal.toJSON() }),
});

/** Returns `ingest(enrolment, records)`, which answers with a result for each record after a durable commit. */
export function createIngest(services) {
  const { db, live } = services;

  async function commit(uploads) {
    const { outcomes, topics } = await db.transaction().execute((trx) => storeArrivals(trx, services, uploads.flat()));
    live.publish(topics);
    const results = outcomes.map(resultOf);
    return uploads.map((upload) => results.splice(0, upload.length));
  }

  const join = groupCommit(commit, {
    sizeOf: (upload) => upload.length,
    mostPerGroup: LIMITS.recordsPerRequest,
    lanes: isPostgres(db) ? 3 : 1,
  });
  return async (enrolment, inputs) => join(await screenRecords(services, enrolment, inputs));
}
