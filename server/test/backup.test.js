import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '@pos/domain/days';
import Database from 'better-sqlite3';
import { openRegister } from '../../client/test/support/register.js';
import { backUpIfDue } from '../src/commands/backup.js';
import { readConfig } from '../src/config.js';
import { caller } from './support/caller.js';
import { SETUP, startChain } from './support/chain.js';
import { runCommand, scratchFolder, startProcess } from './support/command.js';

async function chainOnDisk(t, more) {
  const env = { POS_DATA_DIR: scratchFolder(), POS_SETUP_CODE: SETUP.setupCode, ...more };
  return { env, chain: await startChain(t, readConfig(env)) };
}

test('after a restore, a register resends what the server lost and drops what the server no longer has', async (t) => {
  const { env, chain } = await chainOnDisk(t);
  const tea = await chain.addProduct();
  const register = await openRegister(t, chain);
  await register.sell(tea.code);
  await register.sync();
  await chain.close();

  const before = await startProcess(t, env);
  chain.app = before.app;
  const file = join(scratchFolder(), 'backup.sqlite');
  assert.equal((await runCommand(['backup', file], env)).code, 0);
  await register.sell(tea.code, tea.code);
  await caller(before.app, chain.admin.token).post('/products', { ...tea, code: 'LATER' });
  await register.sync();
  assert.ok((await register.client.catalogue.identify('LATER')).product);
  assert.match((await runCommand(['restore', file], env)).stderr, /Stop it first/);
  await before.stop('SIGKILL');

  const [, kept] = (await runCommand(['restore', file], env)).stdout.match(/kept as (\S+)/);
  assert.equal(new Database(kept).prepare('select count(*) from records').pluck().get(), 2);
  chain.app = (await startProcess(t, env)).app;
  const admin = caller(chain.app, chain.admin.token);
  const stockQty = async () => (await admin.list(`/stock?productId=${tea.id}`))[0].qty;
  assert.equal(await stockQty(), -1);

  await register.sync();
  assert.equal(await stockQty(), -3);
  assert.deepEqual((await admin.list('/sales')).map((sale) => sale.total).sort(), [220, 440]);
  assert.deepEqual([register.status().unsent, register.status().flagged], [0, 0]);
  assert.ok(!(await register.client.catalogue.identify('LATER')).product);
  assert.ok((await register.client.catalogue.identify(tea.code)).product);
});

test('a file that is not a sound backup changes nothing, and a backup overwrites nothing', async (t) => {
  const { env, chain } = await chainOnDisk(t);
  await chain.close();
  const database = join(env.POS_DATA_DIR, 'chain.sqlite');
  const bytes = readFileSync(database);
  const file = (name) => join(scratchFolder(), name);
  const [cut, empty, newer] = [file('cut'), file('empty'), file('newer')];
  writeFileSync(cut, bytes.subarray(0, bytes.length / 2));
  writeFileSync(empty, '');
  writeFileSync(newer, bytes);
  new Database(newer).exec("insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')").close();

  for (const [bad, reason] of [
    [cut, /malformed|damaged/],
    [empty, /no organisation/],
    [newer, /newer release/],
  ]) {
    const { stderr } = await runCommand(['restore', bad], env);
    assert.match(stderr, /nothing was changed/);
    assert.match(stderr, reason);
  }
  assert.match((await runCommand(['backup', database], env)).stderr, /already exists/);
  assert.ok(readFileSync(database).equals(bytes));
  assert.ok(!readdirSync(env.POS_DATA_DIR).some((name) => /^(restoring|replaced)/.test(name)));
});

test('one backup is taken each night at three, and only the latest are kept', async (t) => {
  const { chain } = await chainOnDisk(t, { POS_BACKUP_KEEP: '2' });
  const { services, clock } = chain;
  const backUpAt = (atMs) => {
    clock.offsetMs = atMs - Date.now();
    return backUpIfDue(services);
  };
  const firstMs = Date.parse('2030-05-01T03:05:00+09:00');
  assert.ok(await backUpAt(firstMs));
  writeFileSync(join(services.config.backupDir, 'manual.sqlite'), '');
  assert.equal(await backUpAt(Date.parse('2030-05-02T02:55:00+09:00')), null);
  for (const days of [1, 2]) await backUpAt(firstMs + days * DAY_MS);
  assert.deepEqual(readdirSync(services.config.backupDir), [
    'manual.sqlite',
    'nightly-2030-05-02.sqlite',
    'nightly-2030-05-03.sqlite',
  ]);
});
