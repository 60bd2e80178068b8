import { customerKeys, customerPatterns, customerSchema, NO_DETAILS } from '@pos/domain/customers';
import { parseOrRefuse } from '@pos/domain/refusal';
import { searchText } from '@pos/domain/searchText';
import { noop } from 'es-toolkit';
import Fuse from 'fuse.js';

const TABLES = { customers: '(id text primary key, sortKey text, search text, doc text)' };
const ADD_INDEX = 'create index if not exists customersInOrder on customers (sortKey, search) where search is not null';
const DROP_INDEX = 'drop index if exists customersInOrder';

const registrationKey = (id) => `customer/${id}`;
const fromDoc = ({ doc }) => JSON.parse(doc);

/** Whole and leading matches come first. Fuse only orders what SQL has found. */
function rank(customers, query) {
  const keys = ['name', 'kana', 'contact'].map((name) => ({ name, getFn: (customer) => searchText(customer[name]) }));
  const best = new Fuse(customers, { keys, threshold: 0.2 }).search(searchText(query));
  return [...new Set([...best.map(({ item }) => item), ...customers])];
}

/** The register's copy of the chain's customers. Registering works offline; editing and erasing need the server. */
export async function openCustomers(client) {
  const { sql, copy, vault, journal, session, records, uuid } = client;

  /** An erased customer must also leave the queued registration, the cart and the held sales. */
  async function forgetElsewhere(ids) {
    const seqs = await vault.readMany(ids.map(registrationKey));
    for (const seq of seqs.filter(Boolean)) {
      const entry = await journal.get(seq);
      if (entry) await journal.setAside(seq, { body: { ...entry.body, ...NO_DETAILS } });
    }
    const isErased = (cart) => ids.includes(cart.customer?.id);
    const without = (cart) => (isErased(cart) ? { ...cart, customer: null } : cart);
    if (isErased(client.cart.store.getState())) client.cart.change(without);
    await vault.commit(() => {
      const held = client.holds.store.getState();
      return [
        [client.holds.store, { ...held, carts: held.carts.map((hold) => ({ ...hold, cart: without(hold.cart) })) }],
      ];
    });
  }

  async function store(customers, onConflict = 'replace') {
    const rows = customers.map((customer) => {
      const { sortKey, search } = customerKeys(customer);
      return [customer.id, sortKey, customer.erased ? null : search, JSON.stringify(customer)];
    });
    const values = 'select value->>0, value->>1, value->>2, value->>3 from json_each(?)';
    await sql.run(`insert or ${onConflict} into customers ${values}`, [JSON.stringify(rows)]);
    const erasedIds = customers.filter((customer) => customer.erased).map((customer) => customer.id);
    if (erasedIds.length > 0) await forgetElsewhere(erasedIds);
  }

  // During the first download each page would rewrite most of the index, so it is built once, afterwards.
  // Searching is right without it, so a failure here only waits for the next start.
  copy.store.subscribe(({ customers }, before) => {
    if (customers?.complete === before.customers?.complete) return;
    copy.write(() => sql.exec(customers.complete ? ADD_INDEX : DROP_INDEX)).catch(noop);
  });
  await copy.follow('customers', { tables: TABLES, apply: store });

  async function remember(customer, onConflict) {
    await copy.write(() => store([customer], onConflict));
    copy.touch('customers');
    return customer;
  }

  /** The server must have a customer who was registered here before it can change them. */
  async function onServer(id, request) {
    const seq = await vault.read(registrationKey(id));
    if (seq && journal.stateOf(seq) === 'unsent') await client.sync.run();
    return remember(await request());
  }

  return {
    byId: async (id) => (await sql.all('select doc from customers where id = ?', [id])).map(fromDoc)[0] ?? null,

    /** Customers whose name, kana or contact holds every word of the query. With no query, all of them in kana order. */
    async search(query, limit = 50) {
      const patterns = customerPatterns(query);
      const words = patterns.map(() => "and search like ? escape '!'").join(' ');
      const found = await sql.all(
        `select doc from customers where search is not null ${words} order by sortKey limit ?`,
        [...patterns, limit],
      );
      return patterns.length > 0 ? rank(found.map(fromDoc), query) : found.map(fromDoc);
    },

    async register(fields) {
      session.require('customers.edit');
      const details = { id: uuid(), ...parseOrRefuse(customerSchema, fields) };
      const { seq, body } = await records.queue('customer', '/customers', details);
      await vault.commit(() => [[registrationKey(details.id), seq]]);
      return remember({ ...details, erased: false, createdAt: body.at }, 'ignore');
    },

    edit: (id, changes) => onServer(id, () => session.api.patch(`/customers/${id}`, changes)),
    erase: (id) => onServer(id, () => session.api.post(`/customers/${id}/erase`)),
  };
}
