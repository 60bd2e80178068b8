import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { documentOf, plainText, text } from '@pos/domain/documents/rows';
import { createStore } from 'zustand/vanilla';
import { createFakeGateway } from '../src/devices/fakeGateway.js';
import { openDevices } from '../src/devices/openDevices.js';
import { createStandaloneTerminal } from '../src/devices/standaloneTerminal.js';
import { openVault } from '../src/vault.js';
import { memoryStorage } from './support/hardware.js';

const paper = (key) => documentOf({ key, name: key, language: 'ja' }, [text(key)]);
const CHARGE = { id: 'sale-1', type: 'charge', amount: 2000, draft: { total: 2000 } };
const diskFull = () => Promise.reject(new Error('disk full'));

function till(failures = {}) {
  const storage = memoryStorage();
  const gateway = createFakeGateway({ failures });
  const records = new Map();
  return {
    storage,
    gateway,
    records,
    commit: async (attempt) => records.set(attempt.id, attempt.cardRef),
    printed: () => gateway.calls.filter((call) => !call.failure).map((call) => plainText(call.input)),
    async start() {
      const devices = await openDevices({
        vault: await openVault(storage),
        now: () => 0,
        counts: createStore(() => ({})),
      });
      devices.attach(gateway);
      return devices;
    },
  };
}

const waitingKeys = ({ prints }) => prints.store.getState().waiting.map((job) => job.document.key);
const attemptOf = ({ cards }) => cards.store.getState().attempt;

test('failed prints wait across a restart, and come out once, in order, as first prints', async () => {
  const { start, gateway, printed } = till({ printReceipt: 'fail' });
  const before = await start();
  for (const key of ['a', 'b']) await assert.rejects(before.prints.print(paper(key)), { code: 'printer_unreachable' });
  const after = await start();
  assert.deepEqual(waitingKeys(after), ['a', 'b']);
  gateway.failures.printReceipt = null;
  await Promise.all([after.prints.retry(['a', 'b']), after.prints.retry(['a', 'b'])]);
  assert.deepEqual(printed(), ['a', 'b']);
  assert.deepEqual(waitingKeys(await start()), []);
});

test('a print that the app died during is still waiting', async () => {
  const { start } = till({ printReceipt: 'hang' });
  (await start()).prints.print(paper('a'));
  await nextTurn();
  assert.deepEqual(waitingKeys(await start()), ['a']);
});

test('reprinting a paper that never came out is not a reissue, but the next one is', async () => {
  const { start, gateway, printed } = till({ printReceipt: 'fail' });
  const devices = await start();
  await assert.rejects(devices.prints.issue(paper('a')));
  gateway.failures.printReceipt = null;
  await devices.prints.print(paper('a'), { reissue: true });
  await (await start()).prints.issue(paper('a'));
  assert.deepEqual(printed(), ['a', '【再発行】\na']);
});

test('a full disk does not stop a print, but does stop the terminal being asked', async () => {
  const { start, storage, printed, commit, gateway } = till();
  const devices = await start();
  Object.assign(storage, { setMany: diskFull, removeMany: diskFull });
  await devices.prints.print(paper('a'));
  assert.deepEqual(printed(), ['a']);
  await assert.rejects(devices.cards.ask(CHARGE, commit), { code: 'storage_failed' });
  assert.equal(gateway.calls.length, 1);
  assert.equal(attemptOf(devices), null);
});

for (const type of ['charge', 'refund']) {
  test(`a ${type} whose result the app died before hearing ends as one record and one ${type}`, async () => {
    const { start, gateway, commit, records } = till({ [type]: 'hang' });
    (await start()).cards.ask({ ...CHARGE, type }, commit);
    await nextTurn();
    const after = await start();
    assert.equal(attemptOf(after).status, 'unknown');
    assert.throws(after.cards.assertResolved, { code: 'card_unresolved' });
    await assert.rejects(after.cards.ask({ ...CHARGE, id: 'sale-2' }, commit), { code: 'card_unresolved' });
    await after.cards.resolve({ outcome: 'approved', cardRef: '0042' }, commit);
    assert.deepEqual([...records], [['sale-1', '0042']]);
    assert.equal(gateway.calls.length, 1);
    assert.equal(attemptOf(await start()), null);
  });
}

test('an approval outlives a failed save of its record', async () => {
  const { start, commit, records } = till();
  await assert.rejects((await start()).cards.ask(CHARGE, diskFull), /disk full/);
  const after = await start();
  assert.equal(attemptOf(after).status, 'approved');
  await after.cards.resolve({ outcome: 'approved', cardRef: attemptOf(after).cardRef }, commit);
  assert.deepEqual([...records], [['sale-1', 'FAKE-0001']]);
});

test('a decline records nothing and frees the till, and a failing terminal leaves the result unknown', async () => {
  const { start, gateway, commit, records } = till({ charge: 'decline' });
  const devices = await start();
  assert.deepEqual(await devices.cards.ask(CHARGE, commit), { outcome: 'declined' });
  gateway.failures.charge = 'fail';
  assert.deepEqual(await devices.cards.ask(CHARGE, commit), { outcome: 'unknown' });
  assert.equal(attemptOf(devices).status, 'unknown');
  assert.equal(records.size, 0);
});

test('the stand-alone terminal shows the amount and waits for the cashier', async () => {
  const terminal = createStandaloneTerminal();
  const result = terminal.charge({ id: 'sale-1', amount: 2000 });
  assert.equal(await Promise.race([result, nextTurn('waiting')]), 'waiting');
  assert.deepEqual(terminal.store.getState().request, { id: 'sale-1', amount: 2000, type: 'charge' });
  terminal.answer({ outcome: 'approved', cardRef: '0042' });
  assert.deepEqual(await result, { outcome: 'approved', cardRef: '0042' });
});
