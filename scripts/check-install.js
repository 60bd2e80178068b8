// Installs the product outside the checkout, from `npm pack` and from a git URL (so as committed), and sells with each.
// Usage: node scripts/check-install.js [pack] [git]
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { openRegister } from '../client/test/support/register.js';
import { PRODUCT } from '../server/src/product.js';
import { caller } from '../server/test/support/caller.js';
import { ACCOUNT, ADMIN_PIN, SETUP } from '../server/test/support/chain.js';
import { scratchFolder, startProcess } from '../server/test/support/command.js';
import { importFile } from '../server/test/support/files.js';

const ROOT = join(import.meta.dirname, '..');
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

const SOURCES = {
  pack(folder) {
    npm(ROOT, 'pack', '--loglevel=error', '--pack-destination', folder);
    return join(folder, `${PRODUCT.name}-${PRODUCT.version}.tgz`);
  },
  git: () => `git+${pathToFileURL(ROOT)}`,
};

function install(sourceOf) {
  const folder = scratchFolder();
  const shop = join(folder, 'shop');
  mkdirSync(shop);
  writeFileSync(join(shop, 'package.json'), JSON.stringify({ private: true, allowScripts: PRODUCT.allowScripts }));
  npm(shop, 'install', '--loglevel=error', sourceOf(folder));
  return join(shop, 'node_modules/.bin', PRODUCT.name);
}

async function checkApp({ address }) {
  const page = await (await fetch(`${address}/register`, { headers: { accept: 'text/html' } })).text();
  const [, script] = page.match(/<script src="([^"]+)"/);
  const worker = await (await fetch(`${address}/sw.js`)).text();
  const assets = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => `/${path}`);
  assert.ok(assets.some((path) => path.endsWith('.wasm')));
  for (const path of [script, ...assets])
    assert.equal((await fetch(address + path, { method: 'HEAD' })).status, 200, path);
}

async function checkSale(t, server) {
  const { device } = await caller(server.app).post('/setup', SETUP);
  const login = await caller(server.app).post('/auth/login', ACCOUNT);
  const enrolled = await caller(server.app, login.token).post('/auth/enrol', { deviceId: device.id });
  const session = await caller(server.app, enrolled.token).post('/auth/pin', { deviceId: device.id, pin: ADMIN_PIN });
  const admin = caller(server.app, session.token);
  const [{ id: taxRateId }] = await admin.list('/masters/tax-rates');
  await admin.post('/masters/departments', { name: '食品', taxRateId });
  await importFile(admin, '/products/import', 'code,name,price,department\n4901234567894,緑茶,220,食品');

  const register = await openRegister(t, { ...server, clock: Date, home: { register: { deviceId: device.id } } });
  await register.sell('4901234567894', '4901234567894');
  await register.sync();
  const [{ bizDate }] = await admin.list('/sales');
  assert.equal((await admin.get(`/reports?from=${bizDate}&to=${bizDate}&groupBy=day`)).totals.total, 440);
}

async function checkDemo({ app, output }) {
  const [, account, password] = output.stdout.match(/Account: (\S+)\s+Password: (\S+)/);
  assert.ok((await caller(app).post('/auth/login', { account, password })).stores.length > 1);
}

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(SOURCES)) {
  test(`installed from ${name}, the command serves the app, completes a sale and opens the demo`, async (t) => {
    const bin = install(SOURCES[name]);
    const server = await startProcess(t, { POS_SETUP_CODE: SETUP.setupCode }, { bin });
    await checkApp(server);
    await checkSale(t, server);
    await checkDemo(await startProcess(t, {}, { bin, args: ['--demo'] }));
  });
}
