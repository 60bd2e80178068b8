import { netTendered } from '@pos/domain/records';
import { exceedsSale, priceReturn, returnedQuantities } from '@pos/domain/refunds';
import { conflict, Refusal } from '@pos/domain/refusal';
import { Mutex } from 'async-mutex';
import { refundSlipKey, returnedKey } from './sales.js';

/** A refund goes back the way that the sale was paid. */
export const refundMethodOf = (sale) => (netTendered(sale, 'card') > 0 ? 'card' : 'cash');

/**
 * Returns. `store` holds `{open: [{id, receiptNo, saleId, method, total, stage}]}`: those that are in the journal, and
 * that the cashier has not yet seen through. A stage moves forward only, and is stored before its money moves:
 * `confirming` waits for the server, `refunding` for the card terminal, and `paying` for the cashier to finish.
 */
export async function openReturns(client) {
  const { vault, journal, records, session, sync, sales } = client;
  const store = await vault.cell('returns', { open: [] });
  const oneAtATime = new Mutex();
  const isOnline = () => sync.store.getState().online;
  const openOne = (id) => store.getState().open.find((open) => open.id === id);
  const without = (id) => [store, { open: store.getState().open.filter((open) => open.id !== id) }];
  const atStage = (id, stage) => [
    store,
    { open: store.getState().open.map((open) => (open.id === id ? { ...open, stage } : open)) },
  ];

  /** Why the sale cannot be returned here and now, as a refusal, or null. */
  async function obstacle(sale) {
    if (store.getState().open.some((open) => open.saleId === sale.id)) {
      return conflict('return_unfinished', 'An earlier return of this sale must be finished first.');
    }
    if (isOnline()) return null;
    if (refundMethodOf(sale) === 'card')
      return conflict('card_refund_offline', 'A card sale cannot be refunded offline.');
    return (await sales.isOwn(sale))
      ? null
      : conflict('return_offline', 'Offline, a register returns only its own sales.');
  }

  async function begin(found, lines) {
    session.require('register.return');
    client.devices.cards.assertResolved();
    const blocked = await obstacle(found);
    if (blocked) throw blocked;
    const known = await vault.read(returnedKey(found.id));
    const original = { ...found, returned: found.returned.map((qty, index) => Math.max(qty, known?.[index] ?? 0)) };
    if (exceedsSale(original, original.returned, lines))
      throw conflict('over_return_limit', 'That is more than is left to return.');

    const refund = priceReturn(original, original.returned, lines);
    const { total, taxTotal } = refund;
    const method = refundMethodOf(original);
    const offline = !isOnline() && method === 'cash' && (await sales.isOwn(original));
    const returned = returnedQuantities(original, [{ lines }]).map((qty, index) => qty + original.returned[index]);
    const stage = offline ? 'paying' : 'confirming';
    const also = ({ id, receiptNo }) => [
      [store, { open: [...store.getState().open, { id, receiptNo, saleId: original.id, method, total, stage }] }],
      [returnedKey(original.id), returned],
    ];
    const tenders = [{ type: method, amount: total }];
    const fields = { kind: 'return', originalSaleId: original.id, lines, total, taxTotal, tenders, offline };
    return records.record(fields, { context: { original, refund }, also });
  }

  /** Acts on the server's answer, or its silence. The sync loop is paused, so that no answer comes meanwhile. */
  async function judge({ id, receiptNo, method, total }) {
    const { seq, context, setAside } = await journal.findByReceiptNo(receiptNo);
    const state = journal.stateOf(seq);
    if (state === 'refused' || setAside) {
      const { status = 409, code = 'return_refused', message } = journal.review.getState()[seq] ?? {};
      await journal.setAside(seq, { void: true }, [
        without(id),
        [returnedKey(context.original.id), context.original.returned],
      ]);
      // The server rounds from its own running total, which another register's return has moved.
      throw new Refusal(status, code === 'inconsistent' ? 'return_changed' : code, message);
    }
    if (state === 'sent')
      await vault.commit(() => [atStage(id, method === 'card' && total > 0 ? 'refunding' : 'paying')]);
    else if (method === 'cash' && (await sales.isOwn(context.original)))
      await journal.amend(seq, { offline: true }, [atStage(id, 'paying')]);
  }

  async function recordRefund({ id, tender, cleared }) {
    await vault.commit(() => [atStage(id, 'paying'), [refundSlipKey(id), tender.cardRef ?? null], cleared]);
    return journal.findByReceiptNo(openOne(id).receiptNo);
  }

  async function refundCard({ id, total }) {
    if (!isOnline()) throw conflict('card_refund_offline', 'A card sale cannot be refunded offline.');
    const request = { id, type: 'refund', amount: total, employeeId: session.require().id };
    return (await client.devices.cards.ask(request, recordRefund)).outcome;
  }

  const recordOf = async ({ receiptNo }) => sales.present(await journal.findByReceiptNo(receiptNo));

  /** `isDue` is true for the one call that took the return to `paying`. Only that call opens the drawer. */
  const progress = async (id, more) => ({
    record: await recordOf(openOne(id)),
    isDue: openOne(id).stage === 'paying',
    ...more,
  });

  async function advance(id) {
    session.require('register.return');
    const open = openOne(id);
    if (!open || open.stage === 'paying') return { isDue: false };
    if (open.stage === 'confirming') {
      await sync.run();
      await sync.whilePaused(() => judge(open));
    }
    return progress(id, openOne(id).stage === 'refunding' && { outcome: await refundCard(open) });
  }

  return {
    store,
    obstacle,
    recordOf,
    recordRefund,

    /** Records a return of `lines` (`{lineIndex, qty}`) and takes it as far as it can go. Gives `{record, isDue, outcome}`. */
    take: (sale, lines) =>
      oneAtATime.runExclusive(async () => {
        const { body } = await begin(sale, lines);
        return body.offline ? progress(body.id) : advance(body.id);
      }),

    /** Carries on with an open return, after a silence, a declined card or a restart. */
    resume: (id) => oneAtATime.runExclusive(() => advance(id)),

    /** The customer has their money. */
    close: (id) =>
      oneAtATime.runExclusive(() => vault.commit(() => (openOne(id)?.stage === 'paying' ? [without(id)] : []))),
  };
}
