import { toInstant } from '@pos/domain/days';
import { haveSameTerms, storeTerms, termsSchema } from '@pos/domain/emergency';
import { emergencyProductSchema } from '@pos/domain/productSchemas';
import { parseOrRefuse } from '@pos/domain/refusal';
import { productItem } from '@pos/domain/sellingTerms';
import { noop } from 'es-toolkit';
import { openEmergencyHints } from './emergencyHints.js';

// About the time a finger takes to leave the button, so a nearby server's refusal is heard and nobody waits.
const ANSWER_GRACE_MS = 150;

function within(limitMs, promise) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, limitMs)));
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}

/** Emergency codes. Everything is queued, so it works offline and reaches the server ahead of its sale. */
export async function openEmergency(client) {
  const { catalogue, copy, counts, enrolment, masters, records, session, sql, sync } = client;
  const { lastUsed, ...hints } = await openEmergencyHints(client);

  async function countProvisional() {
    const [{ count }] = await sql.all("select count(*) as count from products where status = 'provisional'", []);
    counts.setState({ provisional: count });
  }
  const onCatalogueChange = (listener) =>
    copy.store.subscribe((feeds, before) => feeds.products !== before.products && listener());
  onCatalogueChange(() => countProvisional().catch(noop));
  await countProvisional();

  async function keep(product) {
    await catalogue.remember([product]);
    return catalogue.byId(product.id);
  }

  /** Asks the server, in case this register's catalogue is behind. Gives nothing when no answer comes. */
  async function lookUp(code) {
    const answer = await enrolment.api.get('/emergency/lookup', { code }).catch(noop);
    return (await catalogue.byCode(code)) ?? (answer?.product ? keep(answer.product) : undefined);
  }

  /** The product on file, if the server refuses the code as a duplicate. */
  async function offerToServer(fields) {
    const body = { ...fields, offline: false, at: toInstant(client.now()) };
    const refusal = await enrolment.api.post('/products', body).then(noop, (error) => error);
    return refusal?.code === 'code_exists' ? lookUp(fields.code) : undefined;
  }

  const requireEntrant = (approvedBy) => session.require(approvedBy ? undefined : 'products.emergency');

  async function propose(kind, product, input, approvedBy) {
    const terms = parseOrRefuse(termsSchema, input);
    const isAsGiven = kind === 'confirmed' && haveSameTerms(terms, product);
    const employee = isAsGiven ? session.require('register.sell') : requireEntrant(approvedBy);
    // Head office may have settled it while the sheet was open.
    const current = await catalogue.byId(product.id);
    if (current.status !== 'provisional') return current;
    const fields = { kind, ...terms, approvedBy };
    await records.queue('proposal', `/products/${current.id}/proposals`, fields, { context: { code: current.code } });
    return keep({ ...current, proposal: { ...terms, employeeId: employee.id } });
  }

  /** A line that took its price from a label keeps it. */
  async function repriceCart(before, after) {
    const item = productItem(after, masters.getState(), records.today());
    const { price } = storeTerms(before);
    const reprice = (line) => ({ ...line, ...item, ...(line.unitPrice !== price && { unitPrice: line.unitPrice }) });
    const named = await catalogue.byIds(client.cart.store.getState().lines.flatMap((line) => line.productId ?? []));
    const isIt = (line) => line.provisional && named.get(line.productId)?.id === after.id;
    client.cart.change((cart) => ({ ...cart, lines: cart.lines.map((line) => (isIt(line) ? reprice(line) : line)) }));
  }

  return {
    ...hints,
    lookUp,

    /** Calls `onFound(product)` if the code turns out to be on file, now or later. Returns a function that stops it. */
    watchCode(code, onFound) {
      let isWatching = true;
      const report = (product) => isWatching && product && onFound(product);
      const unsubscribe = onCatalogueChange(() => catalogue.byCode(code).then(report, noop));
      lookUp(code).then(report, noop);
      return () => {
        isWatching = false;
        unsubscribe();
      };
    },

    /**
     * Gives `{product}` for the new provisional product, or `{existing}` when the code is on file after all, and then
     * nothing is stored. A duplicate that is heard of too late joins the product on file when it reaches the server.
     */
    async register({ labelled, ...input }, { approvedBy, graceMs = ANSWER_GRACE_MS } = {}) {
      const { id: employeeId } = requireEntrant(approvedBy);
      const { code, ...terms } = parseOrRefuse(emergencyProductSchema, input);
      const fields = { id: client.uuid(), status: 'provisional', code, ...terms, labelled, employeeId, approvedBy };
      const existing =
        (await catalogue.byCode(code)) ??
        (sync.store.getState().online ? await within(graceMs, offerToServer(fields)) : undefined);
      if (existing) return { existing };
      await records.queue('product', '/products', fields, { also: [[lastUsed, { deptId: terms.deptId }]] });
      const product = { id: fields.id, status: 'provisional', codes: [code], ...terms };
      return { product: await keep({ ...product, proposal: { ...terms, employeeId } }) };
    },

    /** Takes up another store's provisional product, at its price or at another. Gives the product to sell. */
    confirmPrice: (product, price, { approvedBy } = {}) =>
      propose('confirmed', product, { ...storeTerms(product), price }, approvedBy),

    /** Whoever entered it for this store may, and so may a manager. */
    mayCorrect: ({ status, proposal }) =>
      status === 'provisional' &&
      Boolean(proposal) &&
      (proposal.employeeId === session.store.getState().employee?.id || session.can('records.approve')),

    /** Replaces this store's terms, in the cart too. Sales already made stay as they were rung. */
    async correct(product, terms, { approvedBy } = {}) {
      const corrected = await propose('corrected', product, terms, approvedBy);
      await repriceCart(product, corrected);
      return corrected;
    },
  };
}
