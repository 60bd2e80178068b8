import { DAY_MS, toInstant } from '@pos/domain/days';
import { STEP_SCHEMAS } from '@pos/domain/instructionSchemas';
import {
  describeInstruction,
  dueAt,
  isOpen,
  NOTHING_PENDING,
  pendingOf,
  possibleAt,
  productIdsOf,
  STEP_PERMISSIONS,
  takeStep,
} from '@pos/domain/instructions';
import { conflict, malformed, notFound, parseOrRefuse } from '@pos/domain/refusal';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { openTallies } from './stock/tallies.js';

const KEEP_CLOSED_MS = 35 * DAY_MS;

/** This store's transfers and orders. Shipping and receiving go through the queue, and show here at once. */
export async function openInstructions(client) {
  const { sql, copy, vault, journal, catalogue, enrolment, session, sync, records, now } = client;
  const [tallies, queued] = await Promise.all([
    openTallies(client, 'instructionTallies'),
    vault.cell('instructionSteps', { steps: [] }),
  ]);
  const oneAtATime = new Mutex();
  const ownStoreId = () => enrolment.store.getState().storeId;

  await copy.follow('instructions', {
    tables: { instructions: '(id text primary key, slipNo text, closedAt integer, doc text)' },
    async apply(items) {
      const rows = items.map((item) => [item.id, item.slipNo, isOpen(item) ? null : now(), JSON.stringify(item)]);
      await sql.run(
        'insert or replace into instructions select value->>0, value->>1, value->>2, value->>3 from json_each(?)',
        [JSON.stringify(rows)],
      );
      await sql.run('delete from instructions where closedAt < ?', [now() - KEEP_CLOSED_MS]);
    },
  });

  const stored = async (clauses, params = []) =>
    (await sql.all(`select doc from instructions ${clauses}`, params)).map(({ doc }) => JSON.parse(doc));
  const lacks = (instruction, step) => instruction.steps.every(({ id }) => id !== step.id);

  /** Instructions with this register's queued steps taken, and the products that they name. */
  async function load(clauses, params) {
    const { steps } = queued.getState();
    const found = await stored(clauses, params);
    const products = await catalogue.byIds([...new Set([...found, { lines: [], steps }].flatMap(productIdsOf))]);
    const withQueued = (instruction) =>
      steps
        .filter((step) => step.instructionId === instruction.id && lacks(instruction, step))
        .reduce((soFar, step) => takeStep(soFar, { ...step, unsent: true }, products), instruction);
    return { instructions: found.map(withQueued), products };
  }

  async function describe(clauses, params) {
    const { instructions, products } = await load(clauses, params);
    return instructions.map((instruction) => describeInstruction(instruction, products));
  }

  const byId = async (id) => (await describe('where id = ?', [id]))[0];
  const open = () => describe("where closedAt is null order by doc->>'at' desc");

  /** Drops the queued steps that have come back in the feed or been refused, and counts the work that is due. */
  const tidy = () =>
    oneAtATime.runExclusive(async () => {
      const { steps } = queued.getState();
      if (steps.length > 0) {
        const refused = (await journal.read(Object.keys(journal.review.getState()))).map(({ body }) => body.id);
        const known = await stored('where id in (select value from json_each(?))', [
          JSON.stringify(steps.map((step) => step.instructionId)),
        ]);
        const waiting = steps.filter((step) => !refused.includes(step.id) && known.every((it) => lacks(it, step)));
        if (waiting.length < steps.length) await vault.patch(queued, { steps: waiting });
      }
      const { instructions } = await load('where closedAt is null');
      client.counts.setState({ instructions: instructions.filter((it) => dueAt(it, ownStoreId())).length });
    });

  async function queueStep(id, action, final) {
    const instruction = await byId(id);
    if (!instruction) throw notFound('instruction');
    if (possibleAt(instruction, ownStoreId()) !== action) throw conflict('out_of_turn', 'That has already been done.');
    const { lines } = parseOrRefuse(STEP_SCHEMAS.receive, { id, lines: tallies.linesOf(id) });
    if (lines.length === 0 && !final) throw malformed('nothing_scanned', 'Scan at least one item.');
    const employee = session.require(STEP_PERMISSIONS[action]);
    const body = { id: client.uuid(), lines, final, at: toInstant(now()) };
    const step = { ...body, action, instructionId: id, employeeName: employee.name };
    const also = [tallies.cleared(id), [queued, { steps: [...queued.getState().steps, step] }]];
    await records.queue(action, `/instructions/${id}/${action}`, { ...body, name: instruction.slipNo }, { also });
  }

  // A failure here leaves only the badge behind, until the next change.
  const tidySoon = () => void tidy().catch(noop);
  copy.store.subscribe((feeds, before) => feeds.instructions !== before.instructions && tidySoon());
  journal.review.subscribe(tidySoon);
  await tidy();

  return {
    tallies,
    byId,
    open,

    /** The id behind a slip's barcode, from this device if it can be, or else from the server. */
    async idOfSlip(slipNo) {
      const [own] = await stored('where slipNo = ?', [slipNo]);
      return own?.id ?? (await session.api.get('/instructions', { slipNo })).items[0]?.id;
    },

    /** A map from a product's id to what this store has yet to ship or receive of it. */
    async pending() {
      const { instructions, products } = await load('where closedAt is null');
      const sums = new Map();
      for (const { storeId, productId, kind, qty } of instructions.flatMap((it) => pendingOf(it, products))) {
        const sum = sums.get(productId) ?? NOTHING_PENDING;
        if (storeId === ownStoreId()) sums.set(productId, { ...sum, [kind]: sum[kind] + qty });
      }
      return sums;
    },

    /** Ships or receives what has been scanned. Online, it first learns whether another device has done so. */
    async submit(id, action, { final = false } = {}) {
      if (sync.store.getState().online) await sync.run();
      await oneAtATime.runExclusive(() => queueStep(id, action, final));
      await tidy();
    },
  };
}
