import { normaliseCode } from '@pos/domain/codes';
import { LIMITS } from '@pos/domain/limits';
import { priceSale } from '@pos/domain/pricing';
import { formatReceiptNo } from '@pos/domain/receiptNumbers';
import { saleStatus } from '@pos/domain/refunds';
import { notFound } from '@pos/domain/refusal';
import { uniqBy } from 'es-toolkit';
import { isUnreachable } from './http.js';

const PAGE_SIZE = 50;

/** How many units of each line this register knows to have gone back. */
export const returnedKey = (saleId) => `returned/${saleId}`;
/** The terminal's slip for a card refund, which comes only after the server has the return. */
export const refundSlipKey = (returnId) => `refundSlip/${returnId}`;

const waitingFirst = (a, b) => Number(Boolean(b.syncState)) - Number(Boolean(a.syncState));

const matches = (record, { receiptNo, customerId, from, to }) =>
  (!receiptNo || record.receiptNo === receiptNo) &&
  (!customerId || record.customerId === customerId) &&
  (!from || record.bizDate >= from) &&
  (!to || record.bizDate <= to);

/**
 * Finds sales and returns, on the server or else in this register's journal. Either way a record has the API's shape,
 * with a `syncState` of `sent`, `unsent` or `refused`.
 */
export async function openSales({ vault, journal, enrolment, masters, session, sync }) {
  const isOwnTrade = (entry) =>
    ['sale', 'return'].includes(entry?.kind) && !entry.void && entry.deviceId === enrolment.store.getState().deviceId;

  const fromEntry = ({ seq, body, context, deviceId }) => ({
    ...body,
    ...(body.kind === 'sale'
      ? { taxes: priceSale(body).taxes }
      : {
          taxes: context.refund.taxes,
          refund: context.refund,
          original: context.original,
          customerId: context.original.customerId,
        }),
    storeId: masters.getState().store.id,
    deviceId,
    employeeName: context.employeeName,
    syncState: journal.stateOf(seq),
  });

  /** Adds what only this register knows: returns that it has not sent, and its refunds' slips. */
  async function withLocalFacts(records) {
    const facts = await vault.readMany(
      records.map(({ id, kind }) => (kind === 'sale' ? returnedKey : refundSlipKey)(id)),
    );
    return records.map((record, position) => {
      const fact = facts[position];
      const known = { syncState: 'sent', ...record };
      if (record.kind !== 'sale')
        return fact ? { ...known, tenders: [{ ...record.tenders[0], cardRef: fact }] } : known;
      const returned = record.lines.map((_, index) => Math.max(record.returned?.[index] ?? 0, fact?.[index] ?? 0));
      return { ...known, returned, status: saleStatus(record, returned) };
    });
  }

  async function ownPage(filter, range) {
    if (filter.storeId && filter.storeId !== masters.getState().store.id) return { items: [], next: null };
    const found = [];
    const collect = (entries) => {
      const trades = entries.filter(isOwnTrade);
      found.push(...trades.filter((entry) => matches(fromEntry(entry), filter)));
      return found.length > PAGE_SIZE || trades.at(-1)?.body.bizDate < filter.from;
    };
    if (filter.receiptNo) collect([await journal.findByReceiptNo(filter.receiptNo)]);
    else await journal.scan({ ...range, newestFirst: true }, collect);
    return {
      items: found.slice(0, PAGE_SIZE).map(fromEntry),
      next: found[PAGE_SIZE] ? { toSeq: found[PAGE_SIZE].seq } : null,
    };
  }

  async function serverPage(filter, cursor) {
    const { items, next } = await session.api.get('/sales', { ...filter, cursor, limit: PAGE_SIZE });
    const firstWaiting = Math.min(journal.head.getState().sentThrough + 1, ...Object.keys(journal.review.getState()));
    const own = cursor ? [] : (await ownPage(filter, { fromSeq: firstWaiting })).items;
    const waiting = own.filter(({ syncState }) => syncState !== 'sent');
    return { items: uniqBy([...items, ...waiting], ({ id }) => id).sort(waitingFirst), next: next && { cursor: next } };
  }

  /** The server's answer, or null when it cannot be reached. */
  const ifOnline = async (ask) =>
    sync.store.getState().online ? ask().catch((error) => (isUnreachable(error) ? null : Promise.reject(error))) : null;

  /** `place` is the `next` of the page before. `isLocal` says that the page covers only this register. */
  async function search(filter, place) {
    const fetch = () => serverPage(filter, place?.cursor);
    const remote = place?.toSeq ? null : await (place ? fetch() : ifOnline(fetch));
    const { items, next } = remote ?? (await ownPage(filter, place));
    return { items: await withLocalFacts(items), next, isLocal: !remote };
  }

  async function ownById(id) {
    let found;
    await journal.scan({ newestFirst: true }, (entries) => (found = entries.find((entry) => entry.body.id === id)));
    return isOwnTrade(found) ? fromEntry(found) : null;
  }

  /** The register's masters name the other stores, and a receipt also needs their address and registration number. */
  async function otherStore(storeId) {
    const { store, stores } = masters.getState();
    if (storeId === store.id) return undefined;
    const q = stores.find(({ id }) => id === storeId)?.code;
    const { items } = await session.api.get('/masters/stores', { q, limit: LIMITS.rowsPerPage });
    return items.find(({ id }) => id === storeId);
  }

  return {
    search,
    fromEntry,

    /** A record from another store also has that store, as its `issuer`. */
    async byId(id) {
      const ask = () =>
        session.api
          .get(`/sales/${encodeURIComponent(id)}`)
          .catch((error) => (error.status === 404 ? null : Promise.reject(error)));
      const record = (await ifOnline(ask)) ?? (await ownById(id));
      if (!record) throw notFound('sale');
      return { ...(await withLocalFacts([record]))[0], issuer: await otherStore(record.storeId) };
    },

    present: async (entry) => (await withLocalFacts([fromEntry(entry)]))[0],

    /** Whether this register made the record, and still has it. */
    async isOwn({ id, receiptNo }) {
      const entry = await journal.findByReceiptNo(receiptNo);
      return isOwnTrade(entry) && entry.body.id === id;
    },

    /** A receipt number as typed or scanned. Digits alone are this register's own. */
    receiptNoFrom(text) {
      const code = normaliseCode(text).toUpperCase();
      return /^\d{1,9}$/.test(code) ? formatReceiptNo(enrolment.store.getState().receiptPrefix, Number(code)) : code;
    },
  };
}
