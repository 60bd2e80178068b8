import { toInstant } from '@pos/domain/days';
import { differencesOf, isInTurn, productIdsOf, storeOfStep, storesOf, takeStep } from '@pos/domain/instructions';
import { conflict } from '@pos/domain/refusal';
import { differenceBy, groupBy, pick, sumBy } from 'es-toolkit';
import { lockStores } from '../../database/counters.js';
import { newId } from '../../ids.js';
import { raiseAlerts } from '../alerts/raise.js';
import { applyMoves, happenedAt } from '../stock/moves.js';
import { describeProducts, requireKnown } from '../stock/products.js';
import { requireInstruction, saveInstructions } from './rows.js';

const MOST_LINES_IN_AN_ALERT = 20;

const outOfTurn = ({ stage }, action) =>
  conflict('out_of_turn', `This instruction cannot take the step "${action}" now.`, { stage });

const movesOf = (instruction, { action, lines, at, employeeId }, products) =>
  lines.map(({ productId, qty }) => ({
    storeId: storeOfStep(instruction, action),
    productId: products.get(productId).id,
    delta: action === 'ship' ? -qty : qty,
    reason: action === 'ship' ? 'out' : 'in',
    refId: instruction.id,
    at: Date.parse(at),
    employeeId,
  }));

/** Only what the latest step brought to light, so that a difference is logged once. */
function alertsOf(before, after, products, nowMs) {
  const step = after.steps.at(-1);
  const alert = (kind, action, detail) => ({
    storeId: storeOfStep(after, action),
    id: `${kind}:${after.id}:${after.steps.length}`,
    kind,
    refId: after.id,
    at: nowMs,
    detail: { ...pick(after, ['slipNo', 'type', 'fromStoreId', 'toStoreId']), action, ...detail },
  });
  const found = differenceBy(differencesOf(after, products), differencesOf(before, products), JSON.stringify);
  const differences = Object.entries(groupBy(found, (line) => line.action)).map(([action, lines]) =>
    alert('difference', action, {
      short: sumBy(lines, ({ expected, actual }) => Math.max(expected - actual, 0)),
      over: sumBy(lines, ({ expected, actual }) => Math.max(actual - expected, 0)),
      lines: lines.slice(0, MOST_LINES_IN_AN_ALERT).map(({ productId, expected, actual }) => ({
        productId,
        name: products.get(productId).name,
        expected,
        actual,
      })),
    }),
  );
  return [...differences, ...(step.outOfTurn ? [alert('out_of_turn', step.action, { stage: before.stage })] : [])];
}

/** Ships, receives or cancels, once for each `body.id`. Only a register's queued step is taken out of turn. */
export async function recordStep({ db, live, now }, actor, id, action, body) {
  const known = await requireInstruction(db, actor, id);
  if (!storeOfStep(known, action)) throw outOfTurn(known, action);
  if (action !== 'cancel') actor.scope(storeOfStep(known, action));
  const isQueued = actor.tokenKind === 'register' && body.offline;
  const step = {
    id: body.id ?? newId(),
    action,
    lines: body.lines ?? [],
    final: body.final ?? false,
    employeeId: actor.employeeId,
    at: toInstant(happenedAt(isQueued && body.at, now())),
  };

  const { instruction, topics = [] } = await db.transaction().execute(async (trx) => {
    const locks = await lockStores(trx, storesOf(known));
    const before = await requireInstruction(trx, actor, id);
    if (before.steps.some((taken) => taken.id === step.id && taken.action === action)) return { instruction: before };
    if (!isQueued && !isInTurn(before, action)) throw outOfTurn(before, action);

    const named = await describeProducts(trx, productIdsOf({ lines: before.lines, steps: [...before.steps, step] }));
    requireKnown(named, step.lines);
    const products = new Map([...named, ...[...named.values()].map((product) => [product.id, product])]);
    const after = takeStep(before, step, products);
    await applyMoves(trx, locks, movesOf(after, step, products), now());
    await raiseAlerts(trx, alertsOf(before, after, products, now()));
    return { instruction: after, topics: await saveInstructions(trx, locks, [after], products) };
  });
  live.publish(topics);
  return instruction;
}
