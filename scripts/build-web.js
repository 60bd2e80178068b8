import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const ROOT = path.join(import.meta.dirname, '..');
const APP = path.join(ROOT, 'app');
const DIST = path.join(APP, 'dist');
const STAMP = 'inputs.sha256';
const INPUTS = [
  ...['src', 'assets', 'public', 'index.js', 'app.json', 'package.json', 'babel.config.js', 'metro.config.js'].map(
    (name) => `app/${name}`,
  ),
  'client/src',
  'domain/src',
  'package-lock.json',
  'scripts/build-web.js',
];
const requireFromApp = createRequire(path.join(APP, 'package.json'));

async function filesUnder(target) {
  if (!existsSync(target)) return [];
  if ((await stat(target)).isFile()) return [target];
  const entries = await readdir(target, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

async function hashInputs() {
  const files = await Promise.all(INPUTS.map((input) => filesUnder(path.join(ROOT, input))));
  const hash = createHash('sha256');
  for (const file of files.flat().sort()) hash.update(path.relative(ROOT, file)).update(await readFile(file));
  return hash.digest('hex');
}

async function exportBundle(directory) {
  const args = [requireFromApp.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', directory];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };
  const [exitCode] = await once(spawn(process.execPath, args, { cwd: APP, env, stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) throw new Error('The web app did not build. The reason is printed above.');
}

/** A new worker waits until every page has closed, so an update never interrupts a sale. */
function writeServiceWorker(directory) {
  return requireFromApp('workbox-build').generateSW({
    globDirectory: directory,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}', 'manifest.json'],
    globIgnores: [], // The default skips node_modules, and Metro puts fonts and wasm under that name.
    swDest: path.join(directory, 'sw.js'),
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: false,
    clientsClaim: false,
  });
}

/** The server sends these in place of the originals. */
async function precompress(directory) {
  const large = (await filesUnder(directory)).filter((file) => /\.(js|ttf|wasm)$/.test(file));
  await Promise.all(large.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))));
}

/** Builds the web app into app/dist, unless that was built from the same sources. Returns the folder. */
export async function buildWebIfStale() {
  const inputsHash = await hashInputs();
  const stamp = path.join(DIST, STAMP);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === inputsHash) return DIST;

  console.log('Building the web app. The first build takes a few minutes.');
  const staging = path.join(APP, '.expo', `web-${process.pid}`);
  try {
    await exportBundle(staging);
    await copyFile(path.join(APP, 'assets/icon.png'), path.join(staging, 'icon.png'));
    await writeServiceWorker(staging);
    await precompress(staging);
    await writeFile(path.join(staging, STAMP), inputsHash);
    await rm(DIST, { recursive: true, force: true });
    await rename(staging, DIST);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
  console.log('The web app is built.');
  return DIST;
}

if (process.argv[1] === import.meta.filename) await buildWebIfStale();
