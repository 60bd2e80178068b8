import { randomUUID } from 'node:crypto';
import { cashTender, priceCart } from '@pos/domain/cart';
import WebSocket from 'ws';
import { ACCOUNT, ADMIN_PIN } from '../../../server/test/support/chain.js';
import { createClient } from '../../src/createClient.js';
import { newHardware } from './hardware.js';
import { createNetwork } from './network.js';

/**
 * The real client on a test chain, enrolled at `store`, synced and signed in. It syncs only on `sync()`, unless
 * `live` starts its own loop and socket. `restart()` reopens it from its storage, and replaces `client`.
 */
export async function openRegister(t, chain, { store = chain.home, pin = ADMIN_PIN, live = false } = {}) {
  const address = live ? await chain.listen() : 'http://127.0.0.1';
  const hardware = newHardware();
  const network = createNetwork(() => chain.app);
  const clock = { offsetMs: 0 };
  const now = () => chain.clock.now() + clock.offsetMs;

  const register = {
    ...hardware,
    network,
    clock,
    client: null,
    sync: () => register.client.sync.run(),
    status: () => register.client.sync.store.getState(),

    async restart() {
      await register.client?.stop();
      register.client = await createClient({
        ...hardware,
        serverUrl: () => address,
        uuid: randomUUID,
        WebSocket,
        now,
        adapter: network.adapter,
      });
      if (live) register.client.start();
    },

    async enrolAt({ register: { deviceId } }) {
      const { enrolment } = register.client;
      await enrolment.enrol(await enrolment.logIn(ACCOUNT.account, ACCOUNT.password), deviceId);
      await register.sync();
    },

    async scan(...codes) {
      const { cart, catalogue } = register.client;
      for (const code of codes) cart.addProduct((await catalogue.identify(code)).product);
    },

    /** Scans the codes, takes exact cash, and gives the journal entry. */
    async sell(...codes) {
      await register.scan(...codes);
      const { cart, masters } = register.client;
      const { total } = priceCart(cart.store.getState(), masters.getState().store.taxMode);
      return cart.complete([cashTender(total, total)]);
    },
  };

  await register.restart();
  t?.after(() => register.client.stop());
  await register.enrolAt(store);
  await register.client.session.signIn(pin);
  await register.sync();
  return register;
}

/** Waits for something that a live register does by itself. */
export async function eventually(check, limitMs = 20_000) {
  const endMs = Date.now() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > endMs) throw error;
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }
}
