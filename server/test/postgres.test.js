import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, describe, test } from 'node:test';
import { eventually, openRegister } from '../../client/test/support/register.js';
import { planDistribution } from '../src/commands/distribute.js';
import { readConfig } from '../src/config.js';
import { caller } from './support/caller.js';
import { SETUP, startChain } from './support/chain.js';
import { runCommand, scratchFolder, startProcess } from './support/command.js';
import { freshDatabase, POSTGRES_URL } from './support/database.js';

describe('on PostgreSQL', { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' }, () => {
  const databases = [];
  after(() => Promise.all(databases.map((database) => database.drop())));

  async function emptyPostgres() {
    databases.push(await freshDatabase());
    return { DATABASE_URL: databases.at(-1).config.databaseUrl };
  }
  const chainOn = (t, env) => startChain(t, readConfig({ ...env, POS_SETUP_CODE: SETUP.setupCode }));

  test('a sale sent to one API process changes the stock on a register connected to another', async (t) => {
    const env = await emptyPostgres();
    const chain = await chainOn(t, env);
    const tea = await chain.addProduct();
    await chain.close();
    const [one, other] = await Promise.all([startProcess(t, env), startProcess(t, env)]);
    const { client } = await openRegister(t, { ...chain, ...other }, { live: true });
    await new Promise((resolve) => client.live.watch([`product:${tea.id}`], resolve));
    await client.sync.run();

    // Its own next sync is a minute away, so only a hint across the processes can bring this in time.
    await caller(one.app, chain.home.register.token).post('/sales', chain.home.register.sale([[tea, 3]]));
    await eventually(async () => assert.equal((await client.stock.levelOf(tea.id))?.qty, -3));
  });

  test('a chain moves from SQLite with its tokens, sales and stock, and only into an empty database', async (t) => {
    const onDisk = { POS_DATA_DIR: scratchFolder() };
    const chain = await chainOn(t, onDisk);
    const tea = await chain.addProduct({ name: '𠮷野の緑茶' });
    const register = await openRegister(t, chain);
    await register.sell(tea.code, tea.code);
    await register.sync();
    const snapshot = (admin) => Promise.all(['/sales', '/stock', '/products', '/masters/employees'].map(admin.list));
    const before = await snapshot(chain.admin);
    await chain.close();

    const occupied = await emptyPostgres();
    await chainOn(t, occupied);
    assert.match((await runCommand(['move-to-postgres'], { ...onDisk, ...occupied })).stderr, /already holds/);
    const env = { ...onDisk, ...(await emptyPostgres()) };
    assert.match((await runCommand(['move-to-postgres'], env)).stdout, /records: 1 rows[^]*Moved/);
    assert.ok(!existsSync(chain.services.config.databaseFile));

    chain.app = (await startProcess(t, env)).app;
    const admin = caller(chain.app, chain.admin.token);
    assert.deepEqual(await snapshot(admin), before);
    await register.sell(tea.code);
    await register.sync();
    assert.equal((await admin.list('/stock'))[0].qty, -3);
  });

  test('announcing a restore tells registers to resend', async (t) => {
    const env = await emptyPostgres();
    const { register } = (await chainOn(t, env)).home;
    const { epoch } = await register.post('/sync', {});
    assert.equal((await runCommand(['announce-restore'], env)).code, 0);
    assert.equal((await register.post('/sync', { epoch })).restored, true);
  });

  test('the plan for Citus spreads a store’s tables and copies the catalogue, and needs Citus', async (t) => {
    const env = await emptyPostgres();
    const { db } = (await chainOn(t, env)).services;
    const plan = new Map((await planDistribution(db)).map(({ name, byStore }) => [name, byStore]));
    for (const name of ['records', 'stockMoves', 'stockLevels', 'storeCounters']) assert.equal(plan.get(name), true);
    for (const name of ['masters', 'products', 'storePrices', 'counters']) assert.equal(plan.get(name), false);
    assert.ok(!plan.has('totalChunks') && !plan.has('kysely_migration'));
    assert.match((await runCommand(['distribute'], env)).stderr, /has no Citus/);
  });
});
