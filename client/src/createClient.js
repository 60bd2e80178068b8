import { createStore } from 'zustand/vanilla';
import { openCart } from './cart.js';
import { openCatalogue } from './catalogue.js';
import { openCheckout } from './checkout.js';
import { openCopy } from './copy.js';
import { openCustomers } from './customers.js';
import { openDevices } from './devices/openDevices.js';
import { openEmergency } from './emergency.js';
import { openEnrolment } from './enrolment.js';
import { openHolds } from './holds.js';
import { createHttp } from './http.js';
import { openInstructions } from './instructions.js';
import { openJournal } from './journal.js';
import { createLive } from './live.js';
import { createRecords } from './records.js';
import { openReturns } from './returns.js';
import { openSales } from './sales.js';
import { openSession } from './session.js';
import { openStock } from './stock.js';
import { openStocktakes } from './stocktakes.js';
import { openSync } from './sync.js';
import { openTill } from './till.js';
import { openVault } from './vault.js';

/** Each part becomes `client.NAME`. While it opens, it may use only the parts of earlier stages. */
const STAGES = [
  {
    masters: ({ vault }) => vault.cell('masters', { seq: 0 }),
    journal: openJournal,
    enrolment: openEnrolment,
    copy: openCopy,
    devices: openDevices,
  },
  { session: openSession, sync: openSync, catalogue: openCatalogue },
  { records: createRecords },
  { cart: openCart, stock: openStock, customers: openCustomers, emergency: openEmergency, sales: openSales },
  { holds: openHolds, instructions: openInstructions, stocktakes: openStocktakes },
  { till: openTill, checkout: openCheckout, returns: openReturns },
];

/**
 * Opens a register from its own storage, without the network. `start()` then begins syncing.
 *
 * - `storage`: AsyncStorage's `getItem`, `getMany`, `setMany` and `removeMany`. `secrets`: `getItem`, `setItem` and
 *   `removeItem`, for tokens. `sql`: `all`, `run` and `exec` on a SQLite database.
 * - `serverUrl()`, `uuid()` and `WebSocket`; and for tests, `now()` and an axios `adapter`.
 */
export async function createClient({ storage, secrets, sql, serverUrl, uuid, WebSocket, now = Date.now, adapter }) {
  const client = {
    storage,
    secrets,
    sql,
    uuid,
    now,
    vault: await openVault(storage),
    http: createHttp({ serverUrl, adapter }),
  };
  /** Badge counts by name, each kept by the part that knows it. */
  client.counts = createStore(() => ({}));

  for (const stage of STAGES) {
    await Promise.all(Object.entries(stage).map(async ([name, open]) => (client[name] = await open(client))));
  }
  const { session, enrolment, sync } = client;
  const live = createLive(client, { serverUrl, WebSocket });
  sync.store.subscribe(client.stock.others.refreshIfDue);
  enrolment.store.subscribe(({ revoked }) => revoked && Promise.allSettled([session.signOut()]));

  return Object.assign(client, {
    live,
    api: session.api,
    start() {
      sync.start();
      live.start();
    },
    async stop() {
      live.stop();
      await sync.stop();
    },
  });
}
