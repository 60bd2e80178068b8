import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { cashTender } from '@pos/domain/cart';
import { mapValues } from 'es-toolkit';
import { createClient } from '../src/createClient.js';
import { STORAGE_FORMAT } from '../src/vault.js';
import { ADMIN_PIN } from '../../server/test/support/chain.js';
import { newHardware } from './support/hardware.js';

// What a register of release 1.0 held: one sale sent, one unsent, and a cart. Never rewrite it.
const RELEASED = JSON.parse(readFileSync(new URL('./fixtures/format-1.json', import.meta.url), 'utf8'));

async function openWith(values) {
  const hardware = newHardware();
  await hardware.storage.setMany(mapValues(values, (value) => JSON.stringify(value)));
  const adapter = () => Promise.reject(new Error('offline'));
  return createClient({ ...hardware, serverUrl: () => 'http://127.0.0.1', uuid: randomUUID, adapter });
}

test("a register's storage from release 1.0 opens whole, and goes on numbering", async () => {
  const { journal, cart, session } = await openWith(RELEASED);
  assert.deepEqual(
    (await journal.due(10)).map(({ body }) => body.total),
    [440],
  );
  await session.signIn(ADMIN_PIN);
  assert.match((await cart.complete([cashTender(220, 220)])).body.receiptNo, /-000003$/);
});

test('storage from a newer app is refused', () =>
  assert.rejects(openWith({ ...RELEASED, format: STORAGE_FORMAT + 1 }), { code: 'newer_storage' }));
