// An instruction is `{type, fromStoreId, toStoreId, stage, lines, steps}`. `lines` is what was asked for, and each step
// says what really moved. Every quantity is a sum over the steps, so their order of arrival changes nothing.
import { sumBy } from 'es-toolkit';

/** The steps that are in turn at each stage, and the stage that each leads to. */
const IN_TURN = {
  transfer: {
    issued: { ship: 'shipped', cancel: 'cancelled' },
    shipped: { receive: 'received' },
    receivedEarly: { ship: 'received' },
  },
  order: {
    issued: { receive: 'partlyReceived', cancel: 'cancelled' },
    partlyReceived: { receive: 'partlyReceived' },
  },
};

/** Queued steps are facts, so goods that moved win over a cancellation. Any other leaves the stage as it is. */
const OUT_OF_TURN = {
  transfer: { issued: { receive: 'receivedEarly' }, cancelled: { ship: 'shipped', receive: 'receivedEarly' } },
  order: { cancelled: { receive: 'received' }, partlyReceived: { cancel: 'received' } },
};

/** Stages are finer than the four statuses that the API promises. */
export const STATUS_OF_STAGE = {
  issued: 'issued',
  partlyReceived: 'issued',
  shipped: 'shipped',
  receivedEarly: 'received',
  received: 'received',
  cancelled: 'cancelled',
};

export const STEP_PERMISSIONS = { ship: 'stock.ship', receive: 'stock.receive', cancel: 'instructions.issue' };
export const SEE_INSTRUCTIONS = Object.values(STEP_PERMISSIONS);

export const isInTurn = ({ type, stage }, action) => Boolean(IN_TURN[type][stage]?.[action]);
export const isOpen = ({ type, stage }) => stage in IN_TURN[type];
export const storesOf = ({ fromStoreId, toStoreId }) => [fromStoreId, toStoreId].filter(Boolean);
export const storeOfStep = (instruction, action) => instruction[action === 'ship' ? 'fromStoreId' : 'toStoreId'];

/** The step that this store owes now, or null. */
export const dueAt = (instruction, storeId) =>
  ['ship', 'receive'].find((action) => storeOfStep(instruction, action) === storeId && isInTurn(instruction, action)) ??
  null;

/** The same, but goods at the door may be received before the sender's queue has reached the server. */
export const possibleAt = (instruction, storeId) =>
  instruction.stage === 'issued' && instruction.toStoreId === storeId ? 'receive' : dueAt(instruction, storeId);

export const productIdsOf = ({ lines, steps }) =>
  [lines, ...steps.map((step) => step.lines)].flat().map((line) => line.productId);

const TALLY_OF_ACTION = { ship: 'shippedQty', receive: 'receivedQty' };

/**
 * One line for each product, asked for or not: `{productId, qty, shippedQty, receivedQty, difference}`. A positive
 * difference is a shortage. `products` maps an id to the product that now bears it.
 */
export function tallyLines({ type, stage, lines, steps }, products) {
  const tally = new Map();
  const add = (column, { productId: named, qty }) => {
    const productId = products.get(named)?.id ?? named;
    if (!tally.has(productId)) tally.set(productId, { productId, qty: 0, shippedQty: 0, receivedQty: 0 });
    tally.get(productId)[column] += qty;
  };
  for (const line of lines) add('qty', line);
  for (const step of steps) for (const line of step.lines) add(TALLY_OF_ACTION[step.action], line);

  return [...tally.values()].map((line) => {
    const missing = (type === 'order' ? line.qty : line.shippedQty) - line.receivedQty;
    // An excess is known at once. A shortage is one only when nothing more is coming.
    const difference = { received: missing, partlyReceived: Math.min(missing, 0) }[stage] ?? 0;
    return { ...line, difference };
  });
}

/** Adds a step `{id, action, lines, final}`. An order ends when all of it has come, or with a `final` delivery. */
export function takeStep(instruction, step, products) {
  const { type, stage, steps } = instruction;
  const outOfTurn = !isInTurn(instruction, step.action);
  const next = {
    ...instruction,
    stage: (outOfTurn ? OUT_OF_TURN : IN_TURN)[type][stage]?.[step.action] ?? stage,
    steps: [...steps, { ...step, outOfTurn }],
  };
  const isComplete = () => step.final || tallyLines(next, products).every((line) => line.receivedQty >= line.qty);
  return next.stage === 'partlyReceived' && isComplete() ? { ...next, stage: 'received' } : next;
}

const hasShipped = ({ steps }) => steps.some((step) => step.action === 'ship');

/** How many of a tallied line the person shipping or receiving should find. */
export function expectedQty(instruction, action, line) {
  if (action === 'ship') return line.qty;
  return Math.max((hasShipped(instruction) ? line.shippedQty : line.qty) - line.receivedQty, 0);
}

/** Short, over and unlisted goods, as `{action, productId, expected, actual}`. */
export function differencesOf(instruction, products) {
  const isShipped = hasShipped(instruction);
  return tallyLines(instruction, products).flatMap(({ productId, qty, shippedQty, receivedQty, difference }) => [
    ...(isShipped && shippedQty !== qty ? [{ action: 'ship', productId, expected: qty, actual: shippedQty }] : []),
    ...(difference ? [{ action: 'receive', productId, expected: receivedQty + difference, actual: receivedQty }] : []),
  ]);
}

export const NOTHING_PENDING = { inTransit: 0, onOrder: 0, toReceive: 0, toShip: 0 };
export const PENDING_KINDS = Object.keys(NOTHING_PENDING);

/** What is still to move, as `{storeId, productId, kind, qty}`. `toShip` and `toReceive` have not yet left. */
export function pendingOf(instruction, products) {
  const { type, stage, fromStoreId, toStoreId } = instruction;
  if (!isOpen(instruction)) return [];
  return tallyLines(instruction, products).flatMap(({ productId, qty, shippedQty, receivedQty }) => {
    const at = (storeId, kind, units) => (units > 0 ? [{ storeId, productId, kind, qty: units }] : []);
    if (type === 'order') return at(toStoreId, 'onOrder', qty - receivedQty);
    if (stage === 'shipped') return at(toStoreId, 'inTransit', shippedQty);
    return [...at(fromStoreId, 'toShip', qty), ...at(toStoreId, 'toReceive', stage === 'issued' ? qty : 0)];
  });
}

export const unitsIn = (lines, column = 'qty') => sumBy(lines, (line) => line[column]);

/** An instruction as the API and the screens show it, with tallied and named lines. */
export function describeInstruction({ pending, ...instruction }, products) {
  const survivors = new Map([...products.values()].map((product) => [product.id, product]));
  const lines = tallyLines(instruction, products).map((line) => {
    const { name = '', code = null } = survivors.get(line.productId) ?? {};
    return { ...line, name, code };
  });
  const flags = instruction.steps.some((step) => step.outOfTurn) ? ['out_of_turn'] : [];
  return { ...instruction, status: STATUS_OF_STAGE[instruction.stage], lines, flags };
}
