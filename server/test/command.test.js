import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { eventually } from '../../client/test/support/register.js';
import { readConfig } from '../src/config.js';
import { caller } from './support/caller.js';
import { ACCOUNT, SETUP } from './support/chain.js';
import { runCommand, scratchFolder, startProcess } from './support/command.js';

const freshEnv = (more) => ({ POS_DATA_DIR: scratchFolder(), POS_SETUP_CODE: SETUP.setupCode, ...more });

async function assertRefused(args, env, reason) {
  const { code, stderr } = await runCommand(args, env);
  assert.match(stderr, reason);
  assert.doesNotMatch(stderr, /\n\s+at /);
  assert.equal(code, 1);
}

test('help lists the commands and settings, and the version is the package’s', async () => {
  assert.match((await runCommand(['--help'])).stdout, /--demo[^]*backup[^]*restore[^]*distribute[^]*POS_TLS_CERT/);
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  assert.equal((await runCommand(['--version'])).stdout.trim(), version);
  await assertRefused(['bakup'], {}, /--help/);
});

test('settings are checked, and the demo reaches neither the real database nor its backups', () => {
  assert.throws(() => readConfig({ PORT: 'eighty' }), /PORT: expected a whole number/);
  assert.throws(() => readConfig({ POS_TLS_CERT: 'cert.pem' }), /needs both/);
  const env = { POS_DATA_DIR: '/srv/pos/', DATABASE_URL: 'postgres://localhost/real', POS_BACKUP_DIR: '/srv/backups' };
  const { databaseUrl, databaseFile, backupDir } = readConfig(env, { demo: true });
  assert.deepEqual(
    [databaseUrl, databaseFile, backupDir],
    [undefined, '/srv/pos-demo/chain.sqlite', '/srv/pos-demo/backups'],
  );
});

test('it serves on loopback, and prints the set-up link until the organisation exists', async (t) => {
  const env = freshEnv({ POS_SETUP_CODE: '' });
  const first = await startProcess(t, env);
  const [, setupCode] = first.output.stdout.match(/http:\/\/127\.0\.0\.1:\d+\/\?setup=(\w{16})/);
  await caller(first.app).post('/setup', { ...SETUP, setupCode });
  assert.equal(await first.stop(), 0);
  assert.doesNotMatch(first.output.stderr, /request/);
  assert.equal(statSync(join(env.POS_DATA_DIR, 'chain.sqlite')).mode & 0o077, 0);

  const second = await startProcess(t, env);
  assert.doesNotMatch(second.output.stdout, /setup=/);
  await eventually(() => assert.match(second.output.stderr, /nightly-.*backup taken/));
});

test('a taken port, busy data, an unwritable folder and a newer database each get a plain reason', async (t) => {
  const env = freshEnv();
  const server = await startProcess(t, env);
  await assertRefused(['--port', new URL(server.address).port], freshEnv(), /Port \d+ is already in use/);
  await assertRefused([], env, /Another multi-store-pos is running/);
  await server.stop('SIGKILL');

  const file = join(env.POS_DATA_DIR, 'chain.sqlite');
  await assertRefused(['--data-dir', join(file, 'inside')], env, /Cannot write to .*POS_DATA_DIR/);
  new Database(file).exec("insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')").close();
  await assertRefused([], env, /newer release/);
});

test('logs are JSON, and even at debug hold no secret or query string', async (t) => {
  const server = await startProcess(t, freshEnv({ POS_LOG_LEVEL: 'debug' }));
  const guest = caller(server.app);
  await guest.post('/setup', SETUP);
  const { token } = await guest.post('/auth/login', ACCOUNT);
  await caller(server.app, token).send('GET', '/products?q=Yamada');
  await fetch(`${server.address}/?setup=${SETUP.setupCode}`);
  await server.stop();
  const lines = server.output.stderr.trim().split('\n').map(JSON.parse);
  assert.ok(lines.some((line) => line.req?.route === '/api/products'));
  for (const secret of [token, SETUP.setupCode, ACCOUNT.password, SETUP.adminPin, 'Yamada'])
    assert.ok(!server.output.stderr.includes(secret), secret);
});

test('stopping lets a request in flight finish', async (t) => {
  const server = await startProcess(t, freshEnv());
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(`${server.address}/api/setup`, { method: 'POST', headers });
  await once(request, 'continue');
  const stopped = server.stop();
  await eventually(() => assert.match(server.output.stderr, /stopping/));
  const [response] = await once(request.end(JSON.stringify(SETUP)), 'response');
  assert.equal(response.resume().statusCode, 201);
  assert.equal(await stopped, 0);
  assert.doesNotMatch(server.output.stderr, /still open/);
});

test('it serves HTTPS from a given certificate, and refuses one that it cannot use', async (t) => {
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(scratchFolder(), name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=pos -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...request, '-out', cert, '-keyout', key], { stdio: 'ignore' });
  const env = freshEnv({ POS_TLS_CERT: cert, POS_TLS_KEY: key });
  const server = await startProcess(t, env);
  const [response] = await once(https.get(`${server.address}/api/health`, { ca: readFileSync(cert) }), 'response');
  assert.equal(response.resume().statusCode, 204);
  writeFileSync(key, 'not a key');
  await assertRefused([], env, /Cannot use POS_TLS_CERT/);
});

test('behind a trusted proxy, one visitor’s wrong passwords do not lock the others out', async (t) => {
  const guest = caller((await startProcess(t, freshEnv({ POS_TRUST_PROXY: '127.0.0.1' }))).app);
  const logIn = async (visitor) =>
    (await guest.send('POST', '/auth/login', ACCOUNT, { 'x-forwarded-for': visitor })).status;
  await eventually(async () => assert.equal(await logIn('192.0.2.1'), 429));
  assert.equal(await logIn('192.0.2.2'), 401);
});

test('the password can be reset while the server runs', async (t) => {
  const env = freshEnv();
  await assertRefused(['reset-password'], env, /no database at/);
  const { app } = await startProcess(t, env);
  const guest = caller(app);
  const { device } = await guest.post('/setup', SETUP);
  const earlier = caller(app, (await guest.post('/auth/login', ACCOUNT)).token);
  const logIn = async (password) => (await guest.send('POST', '/auth/login', { ...ACCOUNT, password })).status;

  const [, made] = (await runCommand(['reset-password'], env)).stdout.match(/New password: (\S+)/);
  assert.deepEqual([await logIn(ACCOUNT.password), await logIn(made)], [401, 200]);
  assert.equal((await earlier.send('POST', '/auth/enrol', { deviceId: device.id })).status, 401);
  assert.equal((await runCommand(['reset-password', '--stdin'], env, 'short\n')).code, 1);
  await runCommand(['reset-password', '--stdin'], env, 'one that I chose\n');
  assert.equal(await logIn('one that I chose'), 200);
});
